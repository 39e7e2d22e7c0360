import lookUpTimeZone from '@photostructure/tz-lookup';
import { addHours, addWeeks, setDay, setHours, startOfDay } from 'date-fns';
import { z } from 'zod';
import type { Coordinates } from '../../utils/geo';
import { formatMeetTime } from '../../utils/meetTime';
import { formatTime, HOUR_MS } from '../../utils/time';
import { convertFromWallClock, convertToWallClock } from '../../utils/timeZone';
import type { Meet, MeetType, MeetVisibility } from '../api/generated/endpoints';
import { LIMITS } from '../api/generated/limits';
import { MEET_ERROR_MESSAGES } from '../errorMessages/meets';
import { createNameRule, longTextRule } from '../formRules';

const SATURDAY = 6;

const USUAL_TIMES: Record<MeetType, { startHour: number; durationHours: number }> = {
  coffee: { startHour: 8, durationHours: 3 },
  night: { startHour: 20, durationHours: 3 },
  track: { startHour: 9, durationHours: 8 },
  other: { startHour: 12, durationHours: 3 },
};

function getTimeZoneAt({ lat, lng }: Coordinates): string {
  return lookUpTimeZone(lat, lng);
}

function getDurationMs({ startAt, endAt }: { startAt: string; endAt: string }): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

/** In the form, `startAt` and `endAt` hold the wall-clock time at the place. */
export const meetFormSchema = z
  .object({
    title: createNameRule('Give the meet a title.'),
    type: z.custom<MeetType>(),
    coordinates: z.object({ lat: z.number(), lng: z.number() }, 'Pick the place on the map.'),
    placeName: createNameRule('Name the place, so people can find it.'),
    startAt: z.date(),
    endAt: z.date(),
    description: longTextRule,
    visibility: z.custom<MeetVisibility>(),
    repeatsWeekly: z.boolean(),
  })
  .transform(({ coordinates, startAt, endAt, ...fields }) => ({
    ...fields,
    ...coordinates,
    startAt: convertFromWallClock(startAt, getTimeZoneAt(coordinates)).toISOString(),
    endAt: convertFromWallClock(endAt, getTimeZoneAt(coordinates)).toISOString(),
  }))
  .refine(meet => getDurationMs(meet) > 0, {
    path: ['endAt'],
    error: MEET_ERROR_MESSAGES.meet_end_before_start,
  })
  .refine(meet => getDurationMs(meet) <= LIMITS.meetDurationHours * HOUR_MS, {
    path: ['endAt'],
    error: MEET_ERROR_MESSAGES.meet_too_long,
  });

export type MeetFormValues = z.input<typeof meetFormSchema>;
export type MeetFormOutput = z.output<typeof meetFormSchema>;

type MeetFormTimes = Pick<MeetFormValues, 'startAt' | 'endAt'>;

/** Keeps the duration. */
export function moveStart(times: MeetFormTimes, startAt: Date): MeetFormTimes {
  const durationMs = times.endAt.getTime() - times.startAt.getTime();
  return { startAt, endAt: new Date(startAt.getTime() + durationMs) };
}

/** The first start after `now` that has the weekday and time of `start` and is not before it. */
function getNextWeeklyStart(start: Date, now: Date): Date {
  let nextStart = start;
  while (nextStart <= now) {
    nextStart = addWeeks(nextStart, 1);
  }
  return nextStart;
}

/** The usual hours of `type`, on the coming Saturday. */
export function getDefaultTimes(type: MeetType, now: Date): MeetFormTimes {
  const { startHour, durationHours } = USUAL_TIMES[type];
  const startAt = getNextWeeklyStart(setHours(startOfDay(setDay(now, SATURDAY)), startHour), now);
  return { startAt, endAt: addHours(startAt, durationHours) };
}

export function getNewMeetValues(isHostPrivate: boolean, now: Date): Partial<MeetFormValues> {
  return {
    title: '',
    type: 'coffee',
    placeName: '',
    description: '',
    ...getDefaultTimes('coffee', now),
    repeatsWeekly: false,
    visibility: isHostPrivate ? 'followers' : 'public',
  };
}

export function getEditedMeetValues(meet: Meet): MeetFormValues {
  const { title, type, lat, lng, placeName, description, visibility, repeatsWeekly } = meet;
  return {
    title,
    type,
    placeName,
    description,
    visibility,
    repeatsWeekly,
    coordinates: { lat, lng },
    startAt: convertToWallClock(meet.startAt, meet.timeZone),
    endAt: convertToWallClock(meet.endAt, meet.timeZone),
  };
}

/** The values of "Host again": the same weekday and local time, in a later week. */
export function getRepeatedMeetValues(meet: Meet, now: Date): MeetFormValues {
  const values = getEditedMeetValues(meet);
  const startAt = getNextWeeklyStart(
    addWeeks(values.startAt, 1),
    convertToWallClock(now, meet.timeZone),
  );
  return { ...values, ...moveStart(values, startAt), repeatsWeekly: false };
}

/** Explains the entered times if the place's clock differs from the phone's. */
export function getTimeZoneHint(startAt: Date, place: Coordinates): string | undefined {
  const timeZone = getTimeZoneAt(place);
  const startMs = convertFromWallClock(startAt, timeZone).getTime();
  return startMs === startAt.getTime()
    ? undefined
    : `Times are local to the place: ${formatMeetTime(startMs, timeZone)} is ${formatTime(startMs)} for you.`;
}
