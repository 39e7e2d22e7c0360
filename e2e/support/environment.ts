import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 3100);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};

export function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}
