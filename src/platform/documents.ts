export type DocumentsService = object;
