import { defineRoute } from '../../http/route.ts';
import { cancelMeet, createMeet, editMeet } from './hosting.service.ts';
import {
  cancellationSchema,
  meetChangesSchema,
  meetInputSchema,
  meetParamsSchema,
  meetSchema,
  viewportMeetsSchema,
  viewportQuerySchema,
} from './meets.schemas.ts';
import { getMeet } from './meets.service.ts';
import { selectViewportMeets } from './viewport.queries.ts';

const tags = ['Meets'];

export const meetRoutes = [
  defineRoute({
    operationId: 'listMeets',
    summary: 'List the soonest meets in a viewport that have not ended',
    tags,
    method: 'get',
    path: '/meets',
    query: viewportQuerySchema,
    response: viewportMeetsSchema,
    handle: ({ userId, query }, { db, clock }) =>
      selectViewportMeets(db, userId, query, clock.now()),
  }),
  defineRoute({
    operationId: 'createMeet',
    summary: 'Host a meet',
    tags,
    method: 'post',
    path: '/meets',
    body: meetInputSchema,
    response: meetSchema,
    status: 201,
    handle: ({ userId, body }, context) => createMeet(context, userId, body),
  }),
  defineRoute({
    operationId: 'getMeet',
    summary: 'Get a meet',
    tags,
    method: 'get',
    path: '/meets/{meetId}',
    params: meetParamsSchema,
    response: meetSchema,
    handle: ({ userId, params }, context) => getMeet(context, userId, params.meetId),
  }),
  defineRoute({
    operationId: 'updateMeet',
    summary: 'Edit a meet, as its host',
    tags,
    method: 'patch',
    path: '/meets/{meetId}',
    params: meetParamsSchema,
    body: meetChangesSchema,
    response: meetSchema,
    handle: ({ userId, params, body }, context) => editMeet(context, userId, params.meetId, body),
  }),
  defineRoute({
    operationId: 'cancelMeet',
    summary: 'Cancel a meet or its weekly series, as its host',
    tags,
    method: 'post',
    path: '/meets/{meetId}/cancel',
    params: meetParamsSchema,
    body: cancellationSchema,
    response: meetSchema,
    handle: ({ userId, params, body }, context) => cancelMeet(context, userId, params.meetId, body),
  }),
];
