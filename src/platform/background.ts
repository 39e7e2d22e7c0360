export type BackgroundService = object;
