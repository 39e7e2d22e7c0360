export const browserDocuments = {};
