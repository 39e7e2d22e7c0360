import { CODE_TABLE, getCodeTitle, sortByUrgency } from '.';

it('explains at least 400 codes', () => {
  expect(Object.keys(CODE_TABLE).length).toBeGreaterThanOrEqual(400);
});

it('holds only generic codes', () => {
  expect(Object.keys(CODE_TABLE).filter(code => !/^(P0|P2|U0)[0-9A-F]{3}$/.test(code))).toEqual([]);
});

it('gives every code at least two distinct causes', () => {
  expect(Object.values(CODE_TABLE).filter(({ causes }) => new Set(causes).size < 2)).toEqual([]);
});

it.each([
  ['P0102', 'Mass airflow sensor signal low'],
  ['P0158', 'Oxygen sensor signal high (bank 2, sensor 2)'],
  ['P0283', 'Cylinder 8 injector signal high'],
  ['P0310', 'Cylinder 10 misfire'],
  ['P0757', 'Shift solenoid B stuck on'],
])('numbers a series so that %s is "%s"', (code, expected) => {
  expect(getCodeTitle(code)).toBe(expected);
});

it('names the system of a code outside the table', () => {
  expect(getCodeTitle('C1234')).toBe('Chassis code');
});

it('sorts the most urgent code first', () => {
  expect(sortByUrgency(['P0128', 'P0301', 'P0524', 'P1443'])).toEqual([
    'P0524',
    'P0301',
    'P1443',
    'P0128',
  ]);
});
