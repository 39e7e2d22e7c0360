import { LIMITS } from '../api/generated/limits';

export const CRUISE_ERROR_MESSAGES = {
  already_in_cruise: "You're already in a cruise. Leave it first.",
  cruise_full: `This cruise is full. It takes up to ${LIMITS.cruiseMemberCount} cars.`,
  cruise_member_not_found: 'That driver is no longer in this cruise.',
  cruise_not_found: 'Only the drivers in a cruise can see it.',
  invite_not_found: 'No cruise has that code. It may have ended.',
  not_cruise_lead: 'Only the lead can do that.',
  removed_from_cruise: "The lead removed you from this cruise, so you can't rejoin.",
  route_too_short: 'Put the destination somewhere other than the start.',
  sweep_not_eligible: 'That driver is no longer in this cruise.',
  too_many_invite_codes: 'Too many wrong codes. Try again in 15 minutes.',
};
