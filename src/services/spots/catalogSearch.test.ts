import { buildCatalogModel } from '../../../dev/testing/fixtures';
import { searchCatalog } from './catalogSearch';

const CATALOG = [
  ['Chevrolet', 'Camaro Z/28'],
  ['Citroën', 'DS'],
  ['Lamborghini', 'Huracán'],
  ['Porsche', '911 GT2 RS'],
  ['Nissan', 'Skyline GT-R (R34)'],
].map(([make, model]) => buildCatalogModel({ make, model }));

it.each([
  ['huracan', ['Huracán']],
  ['CITROEN', ['DS']],
  ['gtr', ['Skyline GT-R (R34)']],
  ['z28', ['Camaro Z/28']],
  ['chevy', ['Camaro Z/28']],
  ['r34 nissan', ['Skyline GT-R (R34)']],
  [' lambo  hur ', ['Huracán']],
  ['camry', []],
  ['🚗', []],
])('"%s" finds %j', (searchText, expectedModels) => {
  expect(searchCatalog(CATALOG, searchText).map(item => item.model)).toEqual(expectedModels);
});

it('ranks a phrase match before a match of separate words', () => {
  expect(searchCatalog(CATALOG, 'gt-r').map(item => item.make)).toEqual(['Nissan', 'Porsche']);
});

it('returns every model for empty text', () => {
  expect(searchCatalog(CATALOG, '')).toHaveLength(5);
});
