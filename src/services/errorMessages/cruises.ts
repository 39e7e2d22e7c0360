export const CRUISE_ERROR_MESSAGES = {};
