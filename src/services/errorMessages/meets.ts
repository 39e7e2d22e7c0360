import { LIMITS } from '../api/generated/limits';

export const MEET_ERROR_MESSAGES = {
  car_not_owned: "That car hasn't synced yet. Pick another or try again in a moment.",
  check_in_not_open: `Check-in opens ${LIMITS.checkInLeadMinutes} minutes before the start.`,
  check_in_out_of_range: `You need to be within ${LIMITS.checkInRadiusMeters} m to check in.`,
  meet_cancelled: 'This meet was cancelled.',
  meet_end_before_start: 'The end must be after the start.',
  meet_end_in_past: 'The end must be in the future.',
  meet_ended: 'This meet has ended.',
  meet_too_long: `A meet can last up to ${LIMITS.meetDurationHours} hours.`,
};
