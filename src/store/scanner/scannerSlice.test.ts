import type { UnknownAction } from '@reduxjs/toolkit';
import { recordsSynced } from '../garage/garageSlice';
import { codesRead, scannerSlice, type CarScan } from './scannerSlice';

const READ_AT = '2027-01-09T14:00:00.000Z';

function buildRead(codes: string[], carId = 'car-1'): UnknownAction {
  return codesRead({ carId, codes, readAt: READ_AT });
}

function reduceActions(...actions: UnknownAction[]): Record<string, CarScan> {
  return actions.reduce(scannerSlice.reducer, scannerSlice.getInitialState()).scansByCarId;
}

it("keeps each car's readings apart", () => {
  expect(reduceActions(buildRead(['P0301']), buildRead([], 'car-2'))).toMatchObject({
    'car-1': { readings: [{ code: 'P0301', description: 'Cylinder 1 misfire', readAt: READ_AT }] },
    'car-2': { readings: [], pastReadings: [] },
  });
});

it('moves a code that has gone to the past readings', () => {
  expect(reduceActions(buildRead(['P0301']), buildRead([]))['car-1']).toMatchObject({
    readings: [],
    pastReadings: [{ code: 'P0301' }],
  });
});

it('removes a code that has returned from the past readings', () => {
  const scans = reduceActions(buildRead(['P0301']), buildRead([]), buildRead(['P0301']));

  expect(scans['car-1']?.pastReadings).toEqual([]);
});

it('keeps at most 50 past readings', () => {
  const codes = Array.from({ length: 51 }, (_, index) => `P${1000 + index}`);

  expect(reduceActions(buildRead(codes), buildRead([]))['car-1']?.pastReadings).toHaveLength(50);
});

it("deletes a car's readings with the car", () => {
  const deletion = recordsSynced([{ collection: 'cars', id: 'car-1', record: null }]);

  expect(reduceActions(buildRead(['P0301']), deletion)).toEqual({});
});
