import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  textSchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { carSummarySchema } from '../garage/garage.schemas.ts';
import { userSummarySchema } from '../me/me.schemas.ts';

const meetTypeSchema = z.enum(['coffee', 'night', 'track', 'other']).meta({ id: 'MeetType' });
const meetVisibilitySchema = z.enum(['public', 'followers']).meta({ id: 'MeetVisibility' });

const meetFields = {
  title: nameSchema,
  type: meetTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeName: nameSchema,
  startAt: instantSchema,
  endAt: instantSchema,
};

export const meetParamsSchema = z.object({ meetId: idSchema });

export const meetInputSchema = z.object({
  /** Chosen by the client, so that a retry after a lost response creates no second meet. */
  id: idSchema.optional(),
  ...meetFields,
  description: textSchema.optional(),
  visibility: meetVisibilitySchema.optional(),
  repeatsWeekly: z.boolean().optional(),
});
export const meetChangesSchema = meetInputSchema.omit({ id: true }).partial();

export const cancellationSchema = z.object({
  /** For a weekly meet, `occurrence` skips this week and `series` also stops the repetition. */
  scope: z.enum(['occurrence', 'series']).default('occurrence'),
});

export const meetSummarySchema = z
  .object({
    id: idSchema,
    hostId: idSchema,
    ...meetFields,
    timeZone: z.string(),
    status: z.enum(['upcoming', 'live', 'ended']),
    isCancelled: z.boolean(),
    rsvpCount: z.int(),
    presentCount: z.int(),
  })
  .meta({ id: 'MeetSummary' });
export const meetPageSchema = createPageSchema('MeetPage', meetSummarySchema);

export const meetSchema = z
  .object({
    ...meetSummarySchema.shape,
    description: z.string(),
    visibility: meetVisibilitySchema,
    repeatsWeekly: z.boolean(),
    /** The following occurrence of a weekly meet, once this one has ended. */
    nextMeetId: idSchema.nullable(),
    host: userSummarySchema,
    /** Includes the people who have checked out. */
    checkInCount: z.int(),
    isGoing: z.boolean(),
    isCheckedIn: z.boolean(),
    /** The car of the viewer's check-in or RSVP. */
    myCarId: idSchema.nullable(),
  })
  .meta({ id: 'Meet' });

export const viewportQuerySchema = z.object({
  west: z.coerce.number().min(-180).max(180),
  south: z.coerce.number().min(-90).max(90),
  east: z.coerce.number().min(-180).max(180),
  north: z.coerce.number().min(-90).max(90),
  type: meetTypeSchema.optional(),
  endsAfter: instantSchema.optional(),
  startsBefore: instantSchema.optional(),
});

export const myMeetsQuerySchema = pageQuerySchema.extend({
  list: z.enum(['going', 'hosting', 'history']),
});

export const viewportMeetsSchema = z
  .object({ items: z.array(meetSummarySchema), isTruncated: z.boolean() })
  .meta({ id: 'ViewportMeets' });

export const rsvpInputSchema = z.object({ carId: idSchema.nullish() });
export const checkInInputSchema = rsvpInputSchema.extend({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

/** `user` and `car` are null for a private member whom the viewer does not follow. */
const attendeeSchema = z
  .object({
    id: idSchema,
    at: instantSchema,
    user: userSummarySchema.nullable(),
    car: carSummarySchema.nullable(),
  })
  .meta({ id: 'Attendee' });
export const attendeePageSchema = createPageSchema('AttendeePage', attendeeSchema);

export const presenceSchema = z.object({
  meetId: idSchema,
  presentCount: z.int(),
  rsvpCount: z.int(),
});

export const meetServerEventSchemas = {
  'meet:presence': presenceSchema,
  'meet:checkin': meetParamsSchema,
  'meet:updated': meetParamsSchema,
};

export type MeetInput = z.output<typeof meetInputSchema>;
export type MeetChanges = z.output<typeof meetChangesSchema>;
export type Cancellation = z.output<typeof cancellationSchema>;
export type MyMeetsQuery = z.output<typeof myMeetsQuerySchema>;
export type MeetSummary = z.output<typeof meetSummarySchema>;
export type Meet = z.output<typeof meetSchema>;
export type ViewportQuery = z.output<typeof viewportQuerySchema>;
export type ViewportMeets = z.output<typeof viewportMeetsSchema>;
export type RsvpInput = z.output<typeof rsvpInputSchema>;
export type CheckInInput = z.output<typeof checkInInputSchema>;
export type Attendee = z.output<typeof attendeeSchema>;
export type Presence = z.output<typeof presenceSchema>;
