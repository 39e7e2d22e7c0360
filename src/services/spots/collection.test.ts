import { buildCatalogModel } from '../../../dev/testing/fixtures';
import {
  buildCollectionItems,
  filterCollectionItems,
  getTierProgress,
  type CollectionFilter,
} from './collection';

const ITEMS = buildCollectionItems(
  [
    buildCatalogModel({ id: 's2000', rarity: 'uncommon' }),
    buildCatalogModel({ id: 'f40', rarity: 'legendary' }),
    buildCatalogModel({ id: 'mr2', rarity: 'uncommon' }),
  ],
  [{ catalogModelId: 'mr2', photoUrl: '/media/mr2.jpg', spotCount: 3 }],
);

it.each<[CollectionFilter, string[]]>([
  [{ status: 'all' }, ['mr2', 'f40', 's2000']],
  [{ status: 'spotted' }, ['mr2']],
  [{ status: 'missing' }, ['f40', 's2000']],
  [{ status: 'missing', rarity: 'uncommon' }, ['s2000']],
])('the filter %j lists %j', (filter, expectedIds) => {
  expect(filterCollectionItems(ITEMS, filter).map(item => item.model.id)).toEqual(expectedIds);
});

it("counts a model with several spots once in its tier's progress", () => {
  expect(getTierProgress(ITEMS)).toContainEqual({
    rarity: 'uncommon',
    spottedCount: 1,
    totalCount: 2,
  });
});
