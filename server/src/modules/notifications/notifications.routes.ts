import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  selectNotificationOptions,
  selectNotifications,
  selectUnreadCount,
  updateNotificationOptions,
  updateNotificationsAsRead,
} from './notifications.queries.ts';
import { notificationOptionsSchema, notificationPageSchema } from './notifications.schemas.ts';

const tags = ['Notifications'];

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: 'List the inbox, newest first',
    tags,
    method: 'get',
    path: '/me/notifications',
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ userId, query }, { db }) => selectNotifications(db, userId, query),
  }),
  defineRoute({
    operationId: 'getUnreadNotificationCount',
    summary: 'Count the unread notifications, up to 100',
    tags,
    method: 'get',
    path: '/me/notifications/unread-count',
    response: z.object({ unreadCount: z.int() }),
    handle: ({ userId }, { db }) => selectUnreadCount(db, userId),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark the whole inbox as read',
    tags,
    method: 'post',
    path: '/me/notifications/read',
    handle: ({ userId }, { db }) => updateNotificationsAsRead(db, userId),
  }),
  defineRoute({
    operationId: 'getNotificationOptions',
    summary: 'Get the muted kinds of notification',
    tags,
    method: 'get',
    path: '/me/notification-options',
    response: notificationOptionsSchema,
    handle: ({ userId }, { db }) => selectNotificationOptions(db, userId),
  }),
  defineRoute({
    operationId: 'saveNotificationOptions',
    summary: 'Set the muted kinds of notification',
    tags,
    method: 'put',
    path: '/me/notification-options',
    body: notificationOptionsSchema,
    handle: ({ userId, body }, { db }) => updateNotificationOptions(db, userId, body),
  }),
];
