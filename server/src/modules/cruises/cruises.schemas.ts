export const cruiseServerEventSchemas = {};
