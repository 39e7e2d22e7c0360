import { meetServerEventSchemas } from '../modules/meets/meets.schemas.ts';
import { notificationServerEventSchemas } from '../modules/notifications/notifications.schemas.ts';
import { messageServerEventSchemas } from '../modules/messages/messages.schemas.ts';
import { cruiseServerEventSchemas } from '../modules/cruises/cruises.schemas.ts';

/** The payload of each event that the server emits. */
export const serverEventSchemas = {
  ...messageServerEventSchemas,
  ...cruiseServerEventSchemas,
  ...meetServerEventSchemas,
  ...notificationServerEventSchemas,
};
