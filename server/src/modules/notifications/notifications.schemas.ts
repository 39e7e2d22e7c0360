import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { userSummarySchema } from '../me/me.schemas.ts';

const kindSchema = z
  .enum(['follows', 'meets', 'messages', 'comments', 'clubs'])
  .meta({ id: 'NotificationKind' });

/** `path` is the subject's hoodpin:// link without the scheme, such as `meets/<id>`. */
const contentSchema = z.object({
  kind: kindSchema,
  title: z.string(),
  body: z.string(),
  path: z.string(),
});

const notificationSchema = contentSchema
  .extend({ id: idSchema, actor: userSummarySchema, isRead: z.boolean(), createdAt: instantSchema })
  .meta({ id: 'InboxNotification' });

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);

export const notificationOptionsSchema = z
  .object({ mutedKinds: z.array(kindSchema).max(kindSchema.options.length) })
  .meta({ id: 'NotificationOptions' });

export const notificationServerEventSchemas = { 'notification:new': contentSchema };

export type NotificationContent = z.output<typeof contentSchema>;
export type InboxNotification = z.output<typeof notificationSchema>;
export type NotificationOptions = z.output<typeof notificationOptionsSchema>;
