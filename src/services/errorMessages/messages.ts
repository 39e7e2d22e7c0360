export const MESSAGE_ERROR_MESSAGES = {};
