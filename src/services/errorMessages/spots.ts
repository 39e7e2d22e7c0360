export const SPOT_ERROR_MESSAGES = {};
