import { beforeAll, expect, it } from 'vitest';
import { catalogSchema, type Catalog } from '../../src/modules/spots/spots.schemas.ts';
import { createUser } from '../support/clients.ts';

let catalog: Catalog;

beforeAll(async () => {
  catalog = (await (await createUser()).get('/catalog').expect(200)).body;
});

it.each([
  ['uncommon', 110],
  ['rare', 90],
  ['epic', 60],
  ['legendary', 40],
])('an unseeded database has %s models: at least %i', (rarity, expectedCount) => {
  const models = catalog.items.filter(model => model.rarity === rarity);

  expect(models.length).toBeGreaterThanOrEqual(expectedCount);
});

it('every model satisfies the API schema', () => {
  expect(catalogSchema.safeParse(catalog).error).toBeUndefined();
});

it('a model has a fixed id, years, a body style, a rarity and points', () => {
  expect(catalog.items).toContainEqual({
    id: 'ferrari-f40',
    make: 'Ferrari',
    model: 'F40',
    yearFrom: 1987,
    yearTo: 1992,
    bodyStyle: 'supercar',
    rarity: 'legendary',
    points: 100,
  });
});
