import fc from 'fast-check';
import { buildMod, buildWishItem } from '../../dev/testing/fixtures';
import { formatModCsv, formatWishlistCsv, getCsvFileName } from './garageCsvExport';
import { parseModCsv, type ModCsvOptions, type ModCsvResult } from './modCsv';

function parseCsv(content: string | Buffer, options: Partial<ModCsvOptions> = {}): ModCsvResult {
  return parseModCsv(Uint8Array.from(Buffer.from(content)), {
    currency: 'USD',
    locale: 'en-US',
    ...options,
  });
}

function parseDates(dates: string[], options?: Partial<ModCsvOptions>): ModCsvResult {
  return parseCsv(
    ['Name,Price,Date', ...dates.map(date => `Part,1,"${date}"`)].join('\n'),
    options,
  );
}

describe('file forms', () => {
  const HEADER = 'Date,Name,Category,Price';
  const ROW = '2026-05-01,Öhlins – R&T,Suspension,1250.00';
  const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

  it.each([
    ['a clean file', CLEAN_FILE],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['a title above the header', `My build; so far\n\n${CLEAN_FILE}`],
    ['empty rows', `${HEADER}\n,,,\n\n${ROW}\n\n`],
    ['a repeated header', `${CLEAN_FILE}${HEADER}`],
    ['a closing total row', `${CLEAN_FILE}Total,,,1250.00`],
    ['an unlabelled total', `${CLEAN_FILE},,,1250.00`],
    [
      'synonyms in another case and order',
      'AMOUNT,type,Item,date\n1250,suspension,Öhlins – R&T,2026-05-01',
    ],
    ['Windows-1252', Buffer.from(CLEAN_FILE.replace('–', '\x96'), 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
  ])('reads %s', (_form, content) => {
    expect(parseCsv(content)).toEqual({
      mods: [
        {
          name: 'Öhlins – R&T',
          category: 'suspension',
          priceCents: 125000,
          currency: 'USD',
          date: '2026-05-01',
          odometerMeters: null,
          notes: null,
        },
      ],
      errors: [],
    });
  });

  it('reads a German LubeLogger export', () => {
    const content =
      'Date,Description,Cost,Notes,Odometer,Tags\n14.03.2026,Fahrwerk,"1.250,00 €",KW V3,48390,';

    expect(parseCsv(content, { locale: 'de-DE' }).mods).toEqual([
      {
        name: 'Fahrwerk',
        category: 'other',
        priceCents: 125000,
        currency: 'EUR',
        date: '2026-03-14',
        odometerMeters: 48_390_000,
        notes: 'KW V3',
      },
    ]);
  });

  it.each([
    ['Price,Currency', '5,gbp', 'GBP'],
    ['Price (EUR)', '5', 'EUR'],
    ['Price', '¥5', 'JPY'],
    ['Price', '$5', 'CAD'],
  ])(
    'with CAD as the default, reads the column %j and the cell %j as %s',
    (header, cells, expectedCurrency) => {
      const { mods } = parseCsv(`Date,Name,${header}\n2026-05-01,Part,${cells}`, {
        currency: 'CAD',
      });

      expect(mods[0]?.currency).toBe(expectedCurrency);
    },
  );

  it('reads an unknown category as other', () => {
    expect(parseCsv(CLEAN_FILE.replace('Suspension', 'Stickers')).mods[0]?.category).toBe('other');
  });
});

describe('dates', () => {
  it.each([
    '2026/5/14',
    '5/14/26',
    '14.05.2026',
    'May 14, 2026',
    '14-May-26',
    '5/14/2026 9:00:00 PM',
    '2026-05-14T23:00:00Z',
    '46156',
  ])('reads %j', date => {
    expect(parseDates([date]).mods[0]?.date).toBe('2026-05-14');
  });

  it('takes the order of day and month from the whole column', () => {
    expect(parseDates(['01/02/2026', '13/02/2026'])).toMatchObject({
      mods: [{ date: '2026-02-01' }, { date: '2026-02-13' }],
      ambiguousDateOrder: undefined,
    });
  });

  it.each([
    [{ locale: 'en-US' }, '2026-01-02', 'monthFirst'],
    [{ locale: 'en-GB' }, '2026-02-01', 'dayFirst'],
    [{ dateOrder: 'dayFirst' }, '2026-02-01', 'dayFirst'],
  ] as const)(
    'with %j, reads 01/02/2026 as %s and reports the choice',
    (options, date, ambiguousDateOrder) => {
      expect(parseDates(['01/02/2026'], options)).toMatchObject({
        mods: [{ date }],
        ambiguousDateOrder,
      });
    },
  );
});

describe('errors', () => {
  it.each([
    ['a price of abc', '2026-05-01,Part,abc', 'Price'],
    ['a price over the limit', '2026-05-01,Part,10000000001', 'Price'],
    ['an impossible date', '2026-02-30,Part,1', 'Date'],
    ['a date in the future', '2027-01-10,Part,1', 'Date'],
    ['an empty name', '2026-05-01,,1', 'Name'],
    ['a name of 121 characters', `2026-05-01,${'a'.repeat(121)},1`, 'Name'],
    ['an unquoted comma', '2026-05-01,Part,1,250.00', null],
    ['an unclosed quote', '2026-05-01,"Part,1', null],
  ])('reports %s in row 3', (_fault, row, column) => {
    expect(parseCsv(`Date,Name,Price\n2026-05-01,Intake,1\n${row}`)).toMatchObject({
      mods: [{ name: 'Intake' }],
      errors: [{ row: 3, column }],
    });
  });

  it.each([
    ['This file is empty', ''],
    ['No Price column', 'Date,Name\n2026-05-01,Part'],
    ["This isn't CSV text", 'PK\x03\x04\0\0'],
    ['Files can be up to 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1)],
  ])('says %j about a whole file', (expectedMessage, content) => {
    expect(parseCsv(content).errors[0]?.message).toContain(expectedMessage);
  });
});

describe('export', () => {
  it('writes a formula as text', () => {
    expect(
      formatModCsv([buildMod({ name: '=1+1' })], { locale: 'en-US', units: 'metric' }),
    ).toContain(`,"'=1+1",`);
  });

  it('writes the wishlist as a German spreadsheet expects it', () => {
    expect(formatWishlistCsv([buildWishItem()], { locale: 'de-DE' })).toBe(
      '\uFEFFName;Category;Priority;Estimate;Currency;Notes\r\nBig brake kit;wheels;next;2400,00;USD;',
    );
  });

  it('keeps a slash out of the file name', () => {
    expect(getCsvFileName('1970 Dodge Challenger R/T', 'mods')).toBe(
      '1970 Dodge Challenger R T mods.csv',
    );
  });

  it('imports any exported log unchanged', () => {
    const text = fc
      .string({
        unit: fc.constantFrom('=1+1', '-', '@', "'", '"', ',', ';', '\t', '\n', 'Total', 'é', '🏁'),
        minLength: 1,
      })
      .filter(value => value === value.trim());
    const mod = fc.record({
      name: text,
      category: fc.constantFrom(
        'engine',
        'suspension',
        'wheels',
        'exterior',
        'interior',
        'electronics',
        'other',
      ),
      priceCents: fc.oneof(fc.nat(99_999), fc.integer({ min: 0, max: 10 ** 12 })),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      date: fc.constantFrom('1999-12-31', '2026-01-02'),
      odometerMeters: fc.option(fc.nat(999_999).map(kilometers => kilometers * 1000)),
      notes: fc.option(text),
    });
    const property = fc.property(
      fc.array(mod, { minLength: 1 }),
      fc.constantFrom('en-US', 'de-DE'),
      (mods, locale) => {
        expect(parseCsv(formatModCsv(mods, { locale, units: 'metric' }), { locale })).toEqual({
          mods,
          errors: [],
        });
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
