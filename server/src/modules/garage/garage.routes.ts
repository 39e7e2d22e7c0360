import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteCar, selectOwnCar } from './cars.queries.ts';
import {
  carInputSchema,
  carSchema,
  carSummaryPageSchema,
  deletionQuerySchema,
  garageSchema,
  modInputSchema,
  modSchema,
  tombstoneSchema,
  wishItemInputSchema,
  wishItemSchema,
} from './garage.schemas.ts';
import { getGarage, listUserCars, saveCar, saveMod, saveWishItem } from './garage.service.ts';
import { applyDeletion } from './lastWriteWins.ts';
import { deleteMod, selectOwnMod } from './mods.queries.ts';
import { deleteWishItem, selectOwnWishItem } from './wishItems.queries.ts';

const tags = ['Garage'];
const carParams = z.object({ carId: idSchema });
const modParams = z.object({ modId: idSchema });
const wishItemParams = z.object({ wishItemId: idSchema });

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
    params: z.object({ userId: idSchema }),
    query: pageQuerySchema,
    response: carSummaryPageSchema,
    handle: ({ userId, params, query }, context) =>
      listUserCars(context, userId, params.userId, query),
  }),
  defineRoute({
    operationId: 'saveCar',
    summary: 'Create or replace a car, unless a newer write is stored',
    tags,
    method: 'put',
    path: '/cars/{carId}',
    params: carParams,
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
    params: carParams,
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
  defineRoute({
    operationId: 'saveMod',
    summary: 'Create or replace a mod, unless a newer write is stored',
    tags,
    method: 'put',
    path: '/mods/{modId}',
    params: modParams,
    body: modInputSchema,
    response: z.union([modSchema, tombstoneSchema]),
    handle: ({ userId, params, body }, context) =>
      saveMod(context, userId, { ...body, id: params.modId }),
  }),
  defineRoute({
    operationId: 'deleteMod',
    summary: 'Delete a mod, unless a newer write is stored',
    tags,
    method: 'delete',
    path: '/mods/{modId}',
    params: modParams,
    query: deletionQuerySchema,
    response: z.union([modSchema, tombstoneSchema]),
    handle: ({ userId, params, query }, context) =>
      applyDeletion(context, {
        ownerId: userId,
        tombstone: { id: params.modId, ...query },
        selectRecord: selectOwnMod,
        deleteRecord: deleteMod,
      }),
  }),
  defineRoute({
    operationId: 'saveWishItem',
    summary: 'Create or replace a wishlist item, unless a newer write is stored',
    tags,
    method: 'put',
    path: '/wish-items/{wishItemId}',
    params: wishItemParams,
    body: wishItemInputSchema,
    response: z.union([wishItemSchema, tombstoneSchema]),
    handle: ({ userId, params, body }, context) =>
      saveWishItem(context, userId, { ...body, id: params.wishItemId }),
  }),
  defineRoute({
    operationId: 'deleteWishItem',
    summary: 'Delete a wishlist item, unless a newer write is stored',
    tags,
    method: 'delete',
    path: '/wish-items/{wishItemId}',
    params: wishItemParams,
    query: deletionQuerySchema,
    response: z.union([wishItemSchema, tombstoneSchema]),
    handle: ({ userId, params, query }, context) =>
      applyDeletion(context, {
        ownerId: userId,
        tombstone: { id: params.wishItemId, ...query },
        selectRecord: selectOwnWishItem,
        deleteRecord: deleteWishItem,
      }),
  }),
];
