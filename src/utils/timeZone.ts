import { fromZonedTime, toZonedTime } from 'date-fns-tz';

const supportedTimeZones = new Map<string, string>();

function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

/** Returns the phone's zone if its database lacks `timeZone`, as older Android lacks Europe/Kyiv. */
export function getSupportedTimeZone(timeZone: string): string {
  const supportedTimeZone = supportedTimeZones.get(timeZone) ?? resolveTimeZone(timeZone);
  supportedTimeZones.set(timeZone, supportedTimeZone);
  return supportedTimeZone;
}

/** Returns a Date whose local fields read as a clock in `timeZone` does at `instant`. */
export function convertToWallClock(instant: Date | string | number, timeZone: string): Date {
  return toZonedTime(instant, getSupportedTimeZone(timeZone));
}

export function convertFromWallClock(wallClock: Date, timeZone: string): Date {
  return fromZonedTime(wallClock, getSupportedTimeZone(timeZone));
}
