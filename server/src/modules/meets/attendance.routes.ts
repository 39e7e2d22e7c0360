import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  changeCar,
  checkInUser,
  checkOutUser,
  listCheckIns,
  listRsvps,
  saveRsvp,
  withdrawRsvp,
} from './attendance.service.ts';
import {
  attendeePageSchema,
  checkInInputSchema,
  meetParamsSchema,
  meetSchema,
  rsvpInputSchema,
} from './meets.schemas.ts';

const tags = ['Meets'];

export const attendanceRoutes = [
  defineRoute({
    operationId: 'saveRsvp',
    summary: 'RSVP to a meet, optionally with a car',
    tags,
    method: 'put',
    path: '/meets/{meetId}/rsvp',
    params: meetParamsSchema,
    body: rsvpInputSchema,
    response: meetSchema,
    handle: ({ userId, params, body }, context) => saveRsvp(context, userId, params.meetId, body),
  }),
  defineRoute({
    operationId: 'deleteRsvp',
    summary: 'Withdraw an RSVP',
    tags,
    method: 'delete',
    path: '/meets/{meetId}/rsvp',
    params: meetParamsSchema,
    response: meetSchema,
    handle: ({ userId, params }, context) => withdrawRsvp(context, userId, params.meetId),
  }),
  defineRoute({
    operationId: 'listRsvps',
    summary: 'List who is going, newest first',
    tags,
    method: 'get',
    path: '/meets/{meetId}/rsvps',
    params: meetParamsSchema,
    query: pageQuerySchema,
    response: attendeePageSchema,
    handle: ({ userId, params, query }, context) =>
      listRsvps(context, userId, params.meetId, query),
  }),
  defineRoute({
    operationId: 'checkIn',
    summary: 'Check in at a meet; the coordinates are checked and not stored',
    tags,
    method: 'post',
    path: '/meets/{meetId}/check-in',
    params: meetParamsSchema,
    body: checkInInputSchema,
    response: meetSchema,
    handle: ({ userId, params, body }, context) =>
      checkInUser(context, userId, params.meetId, body),
  }),
  defineRoute({
    operationId: 'checkOut',
    summary: 'Check out of a meet',
    tags,
    method: 'delete',
    path: '/meets/{meetId}/check-in',
    params: meetParamsSchema,
    response: meetSchema,
    handle: ({ userId, params }, context) => checkOutUser(context, userId, params.meetId),
  }),
  defineRoute({
    operationId: 'listCheckIns',
    summary: 'List who is here now, or after the end everyone who came, newest first',
    tags,
    method: 'get',
    path: '/meets/{meetId}/check-ins',
    params: meetParamsSchema,
    query: pageQuerySchema,
    response: attendeePageSchema,
    handle: ({ userId, params, query }, context) =>
      listCheckIns(context, userId, params.meetId, query),
  }),
  defineRoute({
    operationId: 'changeMeetCar',
    summary: "Change the car of the caller's RSVP and check-in",
    tags,
    method: 'put',
    path: '/meets/{meetId}/car',
    params: meetParamsSchema,
    body: rsvpInputSchema,
    response: meetSchema,
    handle: ({ userId, params, body }, context) => changeCar(context, userId, params.meetId, body),
  }),
];
