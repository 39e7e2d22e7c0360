import type { Mod } from '../services/api/generated/endpoints';
import { LIMITS } from '../services/api/generated/limits';
import { detectDateOrder, parseCsvDate, type DateOrder } from './csvDates';
import { decodeText } from './decodeText';
import type { UnitSystem } from './distance';
import { formatNumber } from './locale';
import { inferModCategory } from './modCategory';
import { parseCsvTable, type CsvField, type CsvRow, type CsvTable } from './modCsvTable';
import { detectUnits, parseOdometer } from './odometer';
import { detectCurrency, parsePrice, type PriceFormat } from './price';
import { getCalendarDate } from './time';

export type CsvMod = Omit<Mod, 'id' | 'carId' | 'updatedAt'>;

export interface CsvError {
  /** Null if the whole file is unreadable. */
  row: number | null;
  /** The header's text. Null if the whole row is unreadable. */
  column: string | null;
  message: string;
}

export interface ModCsvOptions extends PriceFormat {
  /** For odometer readings that name no unit. Defaults to metric. */
  units?: UnitSystem;
  /** Overrides the detected order of day and month. */
  dateOrder?: DateOrder;
}

export interface ModCsvResult {
  mods: CsvMod[];
  errors: CsvError[];
  /** The order that was used, if the dates fit both. */
  ambiguousDateOrder?: DateOrder;
}

type RowContext = Required<ModCsvOptions> & Pick<CsvTable, 'headers'> & { today: string };

export const CSV_SIZE_MESSAGE = `Files can be up to ${LIMITS.csvBytes / 1024 / 1024} MB.`;

const REQUIRED_COLUMNS = [
  ['name', 'Name'],
  ['price', 'Price'],
  ['date', 'Date'],
] as const;
const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum)\b/i;
const MAX_QUOTED_LENGTH = 40;

const DEFECT_MESSAGES = {
  quote: "A quotation mark isn't closed, so the rows after it may be missing too.",
  extraCells: 'It has more cells than the header. Put quotes around values with a comma.',
};

function quoteCell(cell: string): string {
  return `“${cell.slice(0, MAX_QUOTED_LENGTH)}${cell.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

function findRowCurrency({ cells }: CsvRow, { headers, currency }: RowContext): string | undefined {
  if (cells.currency) {
    return detectCurrency(cells.currency.toUpperCase(), currency);
  }
  const columnCurrency = detectCurrency(headers.price, currency) ?? currency;
  return detectCurrency(cells.price, columnCurrency) ?? columnCurrency;
}

function parseRow(row: CsvRow, context: RowContext): CsvMod | CsvError {
  const { number, cells, defect } = row;
  const { headers, locale, dateOrder, today } = context;
  const createError = (field: CsvField, reason: string): CsvError => ({
    row: number,
    column: headers[field],
    message: cells[field] ? `${quoteCell(cells[field])} ${reason}.` : 'This cell is empty.',
  });

  if (defect) {
    return { row: number, column: null, message: DEFECT_MESSAGES[defect] };
  }
  if (!cells.name || cells.name.length > LIMITS.nameLength) {
    return createError('name', `is over ${LIMITS.nameLength} characters`);
  }
  if (cells.notes.length > LIMITS.textLength) {
    return createError('notes', `is over ${formatNumber(LIMITS.textLength)} characters`);
  }
  const currency = findRowCurrency(row, context);
  if (!currency) {
    return createError('currency', "isn't a currency code like USD");
  }
  const priceCents = parsePrice(cells.price || '0', { currency, locale });
  if (priceCents === null || priceCents > LIMITS.priceCents) {
    return createError('price', priceCents === null ? "isn't a price" : 'is too high');
  }
  const date = parseCsvDate(cells.date, dateOrder);
  if (!date || date < String(LIMITS.carMinYear)) {
    return createError('date', `isn't a date like ${today}`);
  }
  if (date > today) {
    return createError('date', 'is in the future');
  }
  const odometerMeters = parseOdometer(cells.odometer || '0', context.units);
  if (odometerMeters === null) {
    return createError('odometer', "isn't an odometer reading");
  }

  return {
    name: cells.name,
    category: inferModCategory(cells.category),
    priceCents,
    currency,
    date,
    odometerMeters: cells.odometer ? odometerMeters : null,
    notes: cells.notes || null,
  };
}

/** A total has no date, and either says "Total" or is a lone amount in the last row. */
function isTotalRow({ cells }: CsvRow, isLastRow: boolean): boolean {
  const hasLabel = Object.values(cells).some(cell => TOTAL_LABEL.test(cell));
  return !/\d/.test(cells.date) && (hasLabel || (isLastRow && !cells.name));
}

function createFileError(message: string): ModCsvResult {
  return { mods: [], errors: [{ row: null, column: null, message }] };
}

/** Reads a modification log from a spreadsheet's or LubeLogger's CSV file. */
export function parseModCsv(bytes: Uint8Array, options: ModCsvOptions): ModCsvResult {
  if (bytes.length > LIMITS.csvBytes) {
    return createFileError(CSV_SIZE_MESSAGE);
  }
  const text = decodeText(bytes);
  if (!text.trim()) {
    return createFileError('This file is empty.');
  }
  if (text.includes('\0')) {
    return createFileError("This isn't CSV text. In your spreadsheet, save it as “CSV UTF-8”.");
  }
  const { headers, rows } = parseCsvTable(text);
  const missingColumns = REQUIRED_COLUMNS.filter(([field]) => !headers[field]).map(
    ([, label]) => label,
  );
  if (missingColumns.length > 0) {
    return createFileError(
      `No ${missingColumns.join(' or ')} column was found. The header row needs Name, Price and Date.`,
    );
  }
  if (rows.length === 0) {
    return createFileError('This file has no rows under its header.');
  }

  const { order, isAmbiguous } = detectDateOrder(
    rows.map(row => row.cells.date),
    options.locale,
  );
  const context: RowContext = {
    ...options,
    headers,
    dateOrder: options.dateOrder ?? order,
    units: detectUnits(headers.odometer) ?? options.units ?? 'metric',
    today: getCalendarDate(new Date()),
  };
  const results = rows
    .filter((row, index) => row.defect || !isTotalRow(row, index === rows.length - 1))
    .map(row => parseRow(row, context));
  return {
    mods: results.filter(result => 'name' in result),
    errors: results.filter(result => 'message' in result),
    ambiguousDateOrder: isAmbiguous ? context.dateOrder : undefined,
  };
}
