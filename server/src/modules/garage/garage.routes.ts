import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { userParamsSchema } from '../people/people.schemas.ts';
import { deleteCar, selectOwnCar } from './cars.queries.ts';
import {
  carDetailSchema,
  carInputSchema,
  carParamsSchema,
  carSchema,
  carSummaryPageSchema,
  deletionQuerySchema,
  garageSchema,
  tombstoneSchema,
} from './garage.schemas.ts';
import { getCarDetail, getGarage, listUserCars, saveCar } from './garage.service.ts';
import { applyDeletion } from './lastWriteWins.ts';

const tags = ['Garage'];

export const garageRoutes = [
  defineRoute({
    operationId: 'getGarage',
    summary: "Get all of the signed-in user's cars, mods and wishlist items",
    tags,
    method: 'get',
    path: '/me/garage',
    response: garageSchema,
    handle: ({ userId }, context) => getGarage(context, userId),
  }),
  defineRoute({
    operationId: 'listUserCars',
    summary: "List a user's cars; the list of a private user is empty for non-followers",
    tags: [...tags, 'People'],
    method: 'get',
    path: '/users/{userId}/cars',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: carSummaryPageSchema,
    handle: ({ userId, params, query }, context) =>
      listUserCars(context, userId, params.userId, query),
  }),
  defineRoute({
    operationId: 'getCar',
    summary: 'Get a car with its log and wishlist, as the signed-in user may see them',
    tags: [...tags, 'People'],
    method: 'get',
    path: '/cars/{carId}',
    params: carParamsSchema,
    response: carDetailSchema,
    handle: ({ userId, params }, context) => getCarDetail(context, userId, params.carId),
  }),
  defineRoute({
    operationId: 'saveCar',
    summary: 'Create or replace a car, unless a newer write is stored',
    tags,
    method: 'put',
    path: '/cars/{carId}',
    params: carParamsSchema,
    body: carInputSchema,
    response: z.union([carSchema, tombstoneSchema]),
    handle: ({ userId, params, body }, context) =>
      saveCar(context, userId, { ...body, id: params.carId }),
  }),
  defineRoute({
    operationId: 'deleteCar',
    summary: 'Delete a car with its parts, unless a newer write is stored',
    tags,
    method: 'delete',
    path: '/cars/{carId}',
    params: carParamsSchema,
    query: deletionQuerySchema,
    response: z.union([carSchema, tombstoneSchema]),
    handle: ({ userId, params, query }, context) =>
      applyDeletion(context, {
        ownerId: userId,
        tombstone: { id: params.carId, ...query },
        selectRecord: selectOwnCar,
        deleteRecord: deleteCar,
      }),
  }),
];
