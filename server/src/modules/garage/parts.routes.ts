import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import {
  carParamsSchema,
  deletionQuerySchema,
  modBatchResultSchema,
  modBatchSchema,
  modInputSchema,
  modSchema,
  photoInputSchema,
  photoSchema,
  tombstoneSchema,
  wishItemInputSchema,
  wishItemSchema,
} from './garage.schemas.ts';
import { applyDeletion } from './lastWriteWins.ts';
import { deleteMod, selectOwnMod } from './mods.queries.ts';
import { saveMod, saveModBatch } from './mods.service.ts';
import { savePhoto, saveWishItem } from './parts.service.ts';
import { deletePhoto, selectOwnPhoto } from './photos.queries.ts';
import { deleteWishItem, selectOwnWishItem } from './wishItems.queries.ts';

const tags = ['Garage'];
const modParamsSchema = z.object({ modId: idSchema });
const wishItemParamsSchema = z.object({ wishItemId: idSchema });
const photoParamsSchema = z.object({ photoId: idSchema });

/** The records that belong to a car. */
export const partRoutes = [
  defineRoute({
    operationId: 'saveMod',
    summary: 'Create or replace a mod, unless a newer write is stored',
    tags,
    method: 'put',
    path: '/mods/{modId}',
    params: modParamsSchema,
    body: modInputSchema,
    response: z.union([modSchema, tombstoneSchema]),
    handle: ({ userId, params, body }, context) =>
      saveMod(context, userId, { ...body, id: params.modId }),
  }),
  defineRoute({
    operationId: 'saveModBatch',
    summary: "Create or replace several of a car's mods; each is stored or refused on its own",
    tags,
    method: 'patch',
    path: '/cars/{carId}/mods',
    params: carParamsSchema,
    body: modBatchSchema,
    response: modBatchResultSchema,
    handle: ({ userId, params, body }, context) =>
      saveModBatch(context, userId, params.carId, body.mods),
  }),
  defineRoute({
    operationId: 'deleteMod',
    summary: 'Delete a mod, unless a newer write is stored',
    tags,
    method: 'delete',
    path: '/mods/{modId}',
    params: modParamsSchema,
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
    params: wishItemParamsSchema,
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
    params: wishItemParamsSchema,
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
  defineRoute({
    operationId: 'saveGaragePhoto',
    summary: 'Attach an uploaded photo to a car or a mod, or change its position',
    tags,
    method: 'put',
    path: '/garage-photos/{photoId}',
    params: photoParamsSchema,
    body: photoInputSchema,
    response: z.union([photoSchema, tombstoneSchema]),
    handle: ({ userId, params, body }, context) =>
      savePhoto(context, userId, { ...body, id: params.photoId }),
  }),
  defineRoute({
    operationId: 'deleteGaragePhoto',
    summary: 'Delete a photo with its file, unless a newer write is stored',
    tags,
    method: 'delete',
    path: '/garage-photos/{photoId}',
    params: photoParamsSchema,
    query: deletionQuerySchema,
    response: z.union([photoSchema, tombstoneSchema]),
    handle: ({ userId, params, query }, context) =>
      applyDeletion(context, {
        ownerId: userId,
        tombstone: { id: params.photoId, ...query },
        selectRecord: selectOwnPhoto,
        deleteRecord: deletePhoto,
      }),
  }),
];
