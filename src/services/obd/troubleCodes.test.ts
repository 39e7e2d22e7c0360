import { parseTroubleCodes } from './troubleCodes';

const CAN = { protocol: 'can11', hasHeaders: false } as const;

it('lists a code once when two ECUs report it', () => {
  expect(parseTroubleCodes('43 02 03 01 07 00\r43 01 07 00\r\r>', CAN)).toEqual(['P0301', 'P0700']);
});

it('separates the interleaved frames of two ECUs by their headers', () => {
  const response = [
    '7E8 10 08 43 03 03 01 03 02',
    '7E9 10 08 43 03 07 00 07 31',
    '7E9 21 07 41 AA AA AA AA AA',
    '7E8 21 01 71 AA AA AA AA AA',
  ].join('\r');

  expect(parseTroubleCodes(response, { protocol: 'can11', hasHeaders: true })).toEqual([
    'P0171',
    'P0301',
    'P0302',
    'P0700',
    'P0731',
    'P0741',
  ]);
});

it('reads four codes from two messages of an older protocol', () => {
  const response = '43 01 71 01 74 03 00\r43 04 20 00 00 00 00\r\r>';

  expect(parseTroubleCodes(response, { protocol: 'j1850_pwm', hasHeaders: false })).toEqual([
    'P0171',
    'P0174',
    'P0300',
    'P0420',
  ]);
});

it('returns null, not an empty list, for NO DATA', () => {
  expect(parseTroubleCodes('NO DATA\r\r>', CAN)).toBeNull();
});

it('returns null if the count exceeds the codes that follow it', () => {
  expect(parseTroubleCodes('43 02 03 01\r\r>', CAN)).toBeNull();
});
