import { buildMod } from '../../../dev/testing/fixtures';
import { planModImport } from './modImport';

const tire = buildMod({ name: 'Summer tire' });

it('recognizes a logged mod despite case and spacing', () => {
  expect(planModImport('car-1', [{ ...tire, name: 'SUMMER\u00A0tire' }], [tire]).newMods).toEqual(
    [],
  );
});

it('adds three of four equal rows if one is logged', () => {
  const { newMods } = planModImport('car-1', [tire, tire, tire, tire], [tire]);

  expect(new Set(newMods.map(mod => mod.id)).size).toBe(3);
});

it('recognizes an imported mod that was renamed since', () => {
  const [imported] = planModImport('car-1', [tire], []).newMods;

  expect(
    planModImport('car-1', [tire], [buildMod({ ...imported, name: 'Renamed' })]).newMods,
  ).toEqual([]);
});

it('gives the same row different ids in two cars', () => {
  const ids = ['car-1', 'car-2'].map(carId => planModImport(carId, [tire], []).newMods[0]?.id);

  expect(new Set(ids).size).toBe(2);
});
