import { defineRoute } from '../../http/route.ts';
import { meSchema } from '../me/me.schemas.ts';
import {
  entitlementInputSchema,
  liveryChoiceSchema,
  storeNotificationSchema,
  subscriptionSchema,
} from './premium.schemas.ts';
import {
  getSubscription,
  receiveStoreNotification,
  setLivery,
  submitEntitlement,
} from './premium.service.ts';

/** Premium and the livery also show on the user's profile. */
const profileTags = ['Me', 'People'];

export const premiumRoutes = [
  defineRoute({
    operationId: 'getSubscription',
    summary: 'Get whether purchases are possible and the trial has been used',
    tags: ['Me'],
    method: 'get',
    path: '/me/subscription',
    response: subscriptionSchema,
    handle: ({ userId }, context) => getSubscription(context, userId),
  }),
  defineRoute({
    operationId: 'submitEntitlement',
    summary: "Verify the store's signed transaction and update premiumUntil",
    tags: profileTags,
    method: 'put',
    path: '/me/entitlement',
    body: entitlementInputSchema,
    response: meSchema,
    handle: ({ userId, body }, context) =>
      submitEntitlement(context, userId, body.signedTransaction),
  }),
  defineRoute({
    operationId: 'setLivery',
    summary: 'Choose a profile livery (premium), or remove it',
    tags: profileTags,
    method: 'put',
    path: '/me/livery',
    body: liveryChoiceSchema,
    response: meSchema,
    handle: ({ userId, body }, context) => setLivery(context, userId, body.liveryId),
  }),
  defineRoute({
    operationId: 'receiveStoreNotification',
    summary: 'Receive an App Store server notification (version 2)',
    tags: ['AppStore'],
    method: 'post',
    path: '/app-store/notifications',
    access: 'public',
    body: storeNotificationSchema,
    handle: ({ body }, context) => receiveStoreNotification(context, body.signedPayload),
  }),
];
