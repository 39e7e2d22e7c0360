import { meetServerEventSchemas } from '../modules/meets/meets.schemas.ts';

/** The payload of each event that the server emits. */
export const serverEventSchemas = {
  ...meetServerEventSchemas,
};
