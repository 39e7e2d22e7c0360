export const PREMIUM_ERROR_MESSAGES = {};
