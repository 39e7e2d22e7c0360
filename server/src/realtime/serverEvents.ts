import { cruiseServerEventSchemas } from '../modules/cruises/cruises.schemas.ts';
import { meetServerEventSchemas } from '../modules/meets/meets.schemas.ts';
import { messageServerEventSchemas } from '../modules/messages/messages.schemas.ts';
import { notificationServerEventSchemas } from '../modules/notifications/notifications.schemas.ts';

/** The payload of each event that the server emits. */
export const serverEventSchemas = {
  ...cruiseServerEventSchemas,
  ...meetServerEventSchemas,
  ...messageServerEventSchemas,
  ...notificationServerEventSchemas,
};
