export const messageServerEventSchemas = {};
