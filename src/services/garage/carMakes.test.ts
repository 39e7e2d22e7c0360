import { suggestMakes } from './carMakes';

it.each([
  ['sub', ['Subaru']],
  ['skoda', ['Škoda']],
  ['rover', ['Land Rover']],
  ['Subaru', []],
  ['Factory Five', []],
])('for %j suggests %j', (text, expectedMakes) => {
  expect(suggestMakes(text)).toEqual(expectedMakes);
});
