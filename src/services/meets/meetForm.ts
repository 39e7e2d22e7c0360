import lookUpTimeZone from '@photostructure/tz-lookup';
import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';
import { z } from 'zod';
import type { Coordinates } from '../../utils/geo';
import { HOUR_MS } from '../../utils/time';
import type { Meet, MeetType, MeetVisibility } from '../api/generated/endpoints';
import { LIMITS } from '../api/generated/limits';
import { MEET_ERROR_MESSAGES } from '../errorMessages/meets';
import { createNameRule, longTextRule } from '../formRules';

export function getTimeZoneAt({ lat, lng }: Coordinates): string {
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
  })
  .transform(({ coordinates, startAt, endAt, ...fields }) => ({
    ...fields,
    ...coordinates,
    startAt: fromZonedTime(startAt, getTimeZoneAt(coordinates)).toISOString(),
    endAt: fromZonedTime(endAt, getTimeZoneAt(coordinates)).toISOString(),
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

export function getNewMeetValues(isHostPrivate: boolean, now: Date): Partial<MeetFormValues> {
  const startAt = setHours(startOfDay(addDays(now, 1)), 9);
  return {
    title: '',
    type: 'coffee',
    placeName: '',
    description: '',
    startAt,
    endAt: addHours(startAt, 3),
    visibility: isHostPrivate ? 'followers' : 'public',
  };
}

export function getEditedMeetValues({
  title,
  type,
  lat,
  lng,
  placeName,
  description,
  visibility,
  startAt,
  endAt,
  timeZone,
}: Meet): MeetFormValues {
  return {
    title,
    type,
    placeName,
    description,
    visibility,
    coordinates: { lat, lng },
    startAt: toZonedTime(startAt, timeZone),
    endAt: toZonedTime(endAt, timeZone),
  };
}
