import { DAY_MS } from './time';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_PREFIXES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
/** Day 0 of the serial numbers that spreadsheets store for dates. */
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const TIME_SUFFIX = /(T|,?\s+)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.]\s?(\d{1,2})[-/.]\s?(\d{1,2})\.?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.]\s?(\d{1,2})[-/.]\s?(\d{4}|\d{2})\.?$/;
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;

/** A log has no future dates, so a two-digit year beyond the next one is in the 1900s. */
function expandYear(year: number): number {
  if (year >= 100) {
    return year;
  }
  return year + (2000 + year <= new Date().getUTCFullYear() + 1 ? 2000 : 1900);
}

function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

function buildDate(year?: string, month?: string | number, day?: string): string | null {
  const monthIndex = Number(month) - 1;
  const date = new Date(Date.UTC(expandYear(Number(year)), monthIndex, Number(day)));
  // Date.UTC carries an impossible day or month over into the next unit.
  const exists = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(day);
  return exists ? formatUtcDate(date) : null;
}

/** Reads forms such as "May 1, 2026", "Friday, 1st May 2026" and "01-May-26". */
function parseDateWithMonthName(text: string): string | null {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const month = MONTH_PREFIXES.findIndex(prefix => words.some(word => word.startsWith(prefix))) + 1;
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (month === 0 || !first || !second || otherNumbers.length > 0) {
    return null;
  }
  return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** Returns YYYY-MM-DD, or null. A time after the date is ignored, so no time zone shifts the day. */
export function parseCsvDate(cell: string, order: DateOrder): string | null {
  const text = cell.replace(TIME_SUFFIX, '');
  const yearFirstMatch = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return buildDate(year, month, day);
  }
  const yearLastMatch = YEAR_LAST.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    return order === 'dayFirst' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  if (SERIAL_NUMBER.test(text)) {
    return formatUtcDate(new Date(SPREADSHEET_EPOCH_MS + parseInt(text, 10) * DAY_MS));
  }
  return parseDateWithMonthName(text);
}

function getLocaleDateOrder(locale: string): DateOrder {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22') ? 'monthFirst' : 'dayFirst';
}

/** Takes the order that reads more of a column's `cells`, or the locale's if both read as many. */
export function detectDateOrder(
  cells: string[],
  locale: string,
): { order: DateOrder; isAmbiguous: boolean } {
  const readings = [...new Set(cells)]
    .map(cell => ({
      dayFirst: parseCsvDate(cell, 'dayFirst'),
      monthFirst: parseCsvDate(cell, 'monthFirst'),
    }))
    .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const dayFirstCount = readings.filter(({ dayFirst }) => dayFirst).length;
  const monthFirstCount = readings.filter(({ monthFirst }) => monthFirst).length;
  if (dayFirstCount === monthFirstCount) {
    return { order: getLocaleDateOrder(locale), isAmbiguous: readings.length > 0 };
  }
  return { order: dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst', isAmbiguous: false };
}
