import { buildMeet } from '../../../dev/testing/fixtures';
import {
  getDefaultTimes,
  getEditedMeetValues,
  getRepeatedMeetValues,
  getTimeZoneHint,
  meetFormSchema,
  moveStart,
} from './meetForm';

const TOKYO = { lat: 35.68, lng: 139.69 };
const values = {
  ...getEditedMeetValues(buildMeet()),
  startAt: new Date('2027-02-06T08:00'),
  endAt: new Date('2027-02-06T11:00'),
};

it("reads the entered times in the place's zone", () => {
  expect(meetFormSchema.parse({ ...values, coordinates: TOKYO }).startAt).toBe(
    '2027-02-05T23:00:00.000Z',
  );
});

it.each([
  ['2027-02-06T08:00', 'The end must be after the start.'],
  ['2027-02-07T08:00', undefined],
  ['2027-02-07T08:01', 'A meet can last up to 24 hours.'],
])('for a start at 08:00 and the end %s, reports %s', (endAt, expectedMessage) => {
  const { error } = meetFormSchema.safeParse({ ...values, endAt: new Date(endAt) });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

it.each([
  ['coffee', '2027-01-16T08:00'],
  ['night', '2027-01-09T20:00'],
] as const)('on a Saturday at noon, defaults a %s meet to %s', (type, expectedStart) => {
  expect(getDefaultTimes(type, new Date('2027-01-09T12:00')).startAt).toEqual(
    new Date(expectedStart),
  );
});

it('keeps the duration when the start moves', () => {
  expect(moveStart(values, new Date('2027-02-06T22:00')).endAt).toEqual(
    new Date('2027-02-07T01:00'),
  );
});

it('repeats a past meet on its next weekday at the same local time', () => {
  expect(getRepeatedMeetValues(buildMeet(), new Date('2027-03-17T12:00')).startAt).toEqual(
    new Date('2027-03-20T07:00'),
  );
});

it('explains the times for a place in another zone', () => {
  expect(getTimeZoneHint(values.startAt, { lat: 39.74, lng: -104.99 })).toMatch(
    /8:00\sAM MST is 9:00\sAM for you/,
  );
});

it("gives no hint for a place in the phone's zone", () => {
  expect(getTimeZoneHint(values.startAt, values.coordinates)).toBeUndefined();
});
