/// <reference path="./papaparse.d.ts" />
import Papa from 'papaparse';

/** Each field's header names, the preferred one first. */
const HEADER_NAMES = {
  name: [
    'name',
    'part',
    'part name',
    'item',
    'item name',
    'mod',
    'mod name',
    'modification',
    'upgrade',
    'product',
    'title',
    'description',
  ],
  price: [
    'price',
    'cost',
    'amount',
    'total cost',
    'total price',
    'price paid',
    'paid',
    'spent',
    'total',
  ],
  date: [
    'date',
    'installed',
    'installed on',
    'install date',
    'date installed',
    'purchase date',
    'date purchased',
    'purchased',
  ],
  category: ['category', 'type', 'system', 'group', 'tags'],
  currency: ['currency'],
  odometer: ['odometer', 'mileage', 'odo', 'miles', 'km'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'details', 'description'],
};

export type CsvField = keyof typeof HEADER_NAMES;

const FIELDS = Object.keys(HEADER_NAMES) as CsvField[];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
/** The apostrophe that keeps a spreadsheet from running a cell as a formula. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  /** Trimmed. Empty for a column that the file lacks. */
  cells: Record<CsvField, string>;
  /** Set if the cells may not line up with the header. */
  defect?: 'quote' | 'extraCells';
}

export interface CsvTable {
  /** The header's text for each field. Empty for a column that the file lacks. */
  headers: Record<CsvField, string>;
  rows: CsvRow[];
}

/** Reduces "Part_Name", "Cost ($)" and "Price EUR" to the form of HEADER_NAMES. */
function normalizeHeader(header: string): string {
  return header
    .replace(/[([].*/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z#]+/g, ' ')
    .trim()
    .replace(/^(price|cost|amount|odometer|mileage) ([a-z]{2,3}|miles)$/, '$1');
}

function findColumnIndexes(cells: string[]): Map<CsvField, number> {
  const names = cells.map(normalizeHeader);
  const indexes = new Map<CsvField, number>();
  for (const field of FIELDS) {
    // "Description" is the name where no better column exists, and otherwise the notes.
    const index = HEADER_NAMES[field]
      .map(name => names.indexOf(name))
      .find(candidate => candidate !== -1 && candidate !== indexes.get('name'));
    if (index !== undefined) {
      indexes.set(field, index);
    }
  }
  return indexes;
}

/** The header is the row that names the most fields. A title above it would mislead Papa's own guess. */
function findHeader(text: string): {
  delimiter: string;
  rowIndex: number;
  indexes: Map<CsvField, number>;
} {
  // Papa's own preview option still scans the whole text, which takes a second on Hermes.
  const firstLines = text.split('\n', MAX_HEADER_ROW_NUMBER).join('\n');
  let header = { delimiter: ',', rowIndex: 0, indexes: new Map<CsvField, number>() };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(firstLines, { delimiter });
    for (const [rowIndex, indexes] of data.map(findColumnIndexes).entries()) {
      if (indexes.size > header.indexes.size) {
        header = { delimiter, rowIndex, indexes };
      }
    }
  }
  return header;
}

/** Splits a log into its header and the rows below it, without empty rows and repeated headers. */
export function parseCsvTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r*\n|\r/g, '\n');
  const { delimiter, rowIndex, indexes } = findHeader(text);
  const { data, errors } = Papa.parse(text, { delimiter });
  const quoteErrorIndexes = new Set(errors.map(error => error.row));
  const headerCells = data[rowIndex] ?? [];

  function pickCells(cells: string[]): Record<CsvField, string> {
    const entries = FIELDS.map(field => [
      field,
      (cells[indexes.get(field) ?? -1] ?? '').trim().replace(FORMULA_ESCAPE, ''),
    ]);
    return Object.fromEntries(entries);
  }

  function findDefect(cells: string[], index: number): CsvRow['defect'] {
    if (quoteErrorIndexes.has(index)) {
      return 'quote';
    }
    return cells.slice(headerCells.length).some(cell => cell.trim()) ? 'extraCells' : undefined;
  }

  const headers = pickCells(headerCells);
  const rows = data
    .map((cells, index) => ({
      number: index + 1,
      cells: pickCells(cells),
      defect: findDefect(cells, index),
    }))
    .slice(rowIndex + 1)
    .filter(
      ({ cells, defect }) =>
        defect || FIELDS.some(field => cells[field] && cells[field] !== headers[field]),
    );
  return { headers, rows };
}
