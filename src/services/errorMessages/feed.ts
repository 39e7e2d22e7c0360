export const FEED_ERROR_MESSAGES = {};
