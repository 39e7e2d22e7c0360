import { getSupportedTimeZone } from './timeZone';

export const DEVICE_LOCALE = new Intl.DateTimeFormat().resolvedOptions().locale;

// Constructing an Intl formatter is far slower than using one, so each is built once.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatNumber(value: number, fractionDigits = 0, locale = DEVICE_LOCALE): string {
  const key = `${locale} ${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

export function formatDate(
  instant: Date | string | number,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify(options);
  const timeZone = options.timeZone && getSupportedTimeZone(options.timeZone);
  const dateFormat =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(DEVICE_LOCALE, { ...options, timeZone });
  dateFormats.set(key, dateFormat);
  return dateFormat.format(new Date(instant));
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  return formatNumber(1.5, 1, locale).includes(',') ? ',' : '.';
}
