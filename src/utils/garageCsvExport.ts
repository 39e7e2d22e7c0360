import Papa from 'papaparse';
import type { VisibleWishItem } from '../services/api/generated/endpoints';
import type { UnitSystem } from './distance';
import { getDecimalSeparator } from './locale';
import type { CsvMod } from './modCsv';
import { convertOdometer, ODOMETER_UNITS } from './odometer';
import { getMinorUnitDigits, type Money } from './price';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches text that already looks escaped, so that the import can remove exactly one apostrophe. */
const FORMULA_START = /^'*[=+\-@]/;
const MAX_FILE_TITLE_LENGTH = 50;

function formatCsvAmount({ cents, currency }: Money, locale: string): string {
  const digitCount = getMinorUnitDigits(currency);
  return (cents / 10 ** digitCount).toFixed(digitCount).replace('.', getDecimalSeparator(locale));
}

/** Spreadsheets expect semicolons wherever the comma is the decimal separator. */
function formatCsv(rows: (string | number | null)[][], locale: string): string {
  const delimiter = getDecimalSeparator(locale) === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_START });
}

export function formatModCsv(
  mods: CsvMod[],
  { locale, units }: { locale: string; units: UnitSystem },
): string {
  const header = [
    'Date',
    'Name',
    'Category',
    'Price',
    'Currency',
    `Odometer (${ODOMETER_UNITS[units].symbol})`,
    'Notes',
  ];
  const rows = mods.map(({ date, name, category, priceCents, currency, odometerMeters, notes }) => [
    date,
    name,
    category,
    formatCsvAmount({ cents: priceCents, currency }, locale),
    currency,
    odometerMeters === null ? null : convertOdometer(odometerMeters, units),
    notes,
  ]);
  return formatCsv([header, ...rows], locale);
}

export function formatWishlistCsv(
  items: VisibleWishItem[],
  { locale }: { locale: string },
): string {
  const header = ['Name', 'Category', 'Priority', 'Estimate', 'Currency', 'Notes'];
  const rows = items.map(({ name, category, priority, estPriceCents, currency, notes }) => [
    name,
    category,
    priority,
    estPriceCents === null ? null : formatCsvAmount({ cents: estPriceCents, currency }, locale),
    currency,
    notes,
  ]);
  return formatCsv([header, ...rows], locale);
}

/** Drops the characters that a file system refuses, and stays within its 255 bytes. */
export function getCsvFileName(carTitle: string, content: 'mods' | 'wishlist'): string {
  const characters = [...carTitle.replace(/[\s/\\:*?"<>|]+/g, ' ')].slice(0, MAX_FILE_TITLE_LENGTH);
  return `${characters.join('').trim()} ${content}.csv`;
}
