import { z } from 'zod';
import {
  coordinatesSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { carSummarySchema } from '../garage/garage.schemas.ts';
import { userSummarySchema } from '../me/me.schemas.ts';

const cruiseStatusSchema = z.enum(['forming', 'active', 'ended']).meta({ id: 'CruiseStatus' });
const cruiseRoleSchema = z.enum(['lead', 'sweep', 'member']).meta({ id: 'CruiseRole' });
const routeSchema = z.array(coordinatesSchema).min(2).max(LIMITS.routePointCount);

export const cruiseParamsSchema = z.object({ cruiseId: idSchema });
export const memberParamsSchema = cruiseParamsSchema.extend({ userId: idSchema });

export const cruiseInputSchema = z.object({
  /** Chosen by the client, so that a retry after a lost response returns the same cruise. */
  id: idSchema.optional(),
  name: nameSchema,
  route: routeSchema,
});

export const inviteInputSchema = z.object({
  inviteCode: createTextSchema(LIMITS.nameLength)
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .toUpperCase(),
});
export const sweepInputSchema = z.object({ userId: idSchema.nullable() });
export const sharingInputSchema = z.object({ isPaused: z.boolean() });

const cruiseFields = {
  id: idSchema,
  name: z.string(),
  route: routeSchema,
  lengthMeters: z.int(),
};

const rolesSchema = z.object({
  /** Null in a past cruise whose lead has deleted their account. */
  leadId: idSchema.nullable(),
  sweepId: idSchema.nullable(),
});

/** It has no position, because the app stores responses on the device. Positions use the socket. */
const cruiseMemberSchema = z
  .object({
    userId: idSchema,
    role: cruiseRoleSchema,
    isPaused: z.boolean(),
    user: userSummarySchema,
    car: carSummarySchema.nullable(),
  })
  .meta({ id: 'CruiseMember' });

export const cruiseSchema = z
  .object({
    ...cruiseFields,
    ...rolesSchema.shape,
    inviteCode: z.string(),
    status: cruiseStatusSchema,
    expiresAt: instantSchema,
    startedAt: instantSchema.nullable(),
    endedAt: instantSchema.nullable(),
    members: z.array(cruiseMemberSchema),
  })
  .meta({ id: 'Cruise' });

export const currentCruiseSchema = z.object({ cruise: cruiseSchema.nullable() });

export const cruiseInviteSchema = z
  .object({
    ...cruiseFields,
    inviteCode: z.string(),
    status: cruiseStatusSchema,
    lead: userSummarySchema,
    memberCount: z.int(),
  })
  .meta({ id: 'CruiseInvite' });

const pastCruiseSchema = z
  .object({
    ...cruiseFields,
    startedAt: instantSchema,
    endedAt: instantSchema,
    /** When the viewer's membership ended. It is the list's sort key. */
    leftAt: instantSchema,
    memberCount: z.int(),
    firstMembers: z.array(userSummarySchema),
  })
  .meta({ id: 'PastCruise' });
export const pastCruisePageSchema = createPageSchema('PastCruisePage', pastCruiseSchema);

export const positionInputSchema = cruiseParamsSchema.extend({
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** Meters per second. Phones report a negative value if the speed is unknown. */
  speed: z.number().overwrite(speed => Math.max(0, speed)),
  /** The phone's time. It is never trusted: `lastAt` is the server's receive time. */
  at: instantSchema,
});

/** The position fields are null before the first position and while sharing is paused. */
const memberPositionSchema = z
  .object({
    userId: idSchema,
    role: cruiseRoleSchema,
    lastLat: latitudeSchema.nullable(),
    lastLng: longitudeSchema.nullable(),
    lastSpeed: z.number().nullable(),
    lastAt: instantSchema.nullable(),
    progressMeters: z.int().nullable(),
    /** Along the route to the car ahead. Null for the first car and next to a lost signal. */
    gapMeters: z.int().nullable(),
    isOffRoute: z.boolean(),
  })
  .meta({ id: 'MemberPosition' });

/** `members` is in convoy order. `at` is the server's time, from which a client derives each age. */
export const convoySnapshotSchema = z
  .object({ cruiseId: idSchema, at: instantSchema, members: z.array(memberPositionSchema) })
  .meta({ id: 'ConvoySnapshot' });

export const cruiseServerEventSchemas = {
  'cruise:members': convoySnapshotSchema,
  'cruise:role': cruiseParamsSchema.extend(rolesSchema.shape),
  'cruise:status': cruiseParamsSchema.extend({ status: cruiseStatusSchema }),
  /** A member joined, left, paused or resumed. */
  'cruise:updated': cruiseParamsSchema,
  /** Sent only to the member whom the lead removed. */
  'cruise:removed': cruiseParamsSchema,
};

export type CruiseInput = z.output<typeof cruiseInputSchema>;
export type CruiseRoles = z.output<typeof rolesSchema>;
export type Cruise = z.output<typeof cruiseSchema>;
export type CruiseInvite = z.output<typeof cruiseInviteSchema>;
export type PastCruise = z.output<typeof pastCruiseSchema>;
export type PositionInput = z.output<typeof positionInputSchema>;
export type MemberPosition = z.output<typeof memberPositionSchema>;
export type ConvoySnapshot = z.output<typeof convoySnapshotSchema>;
