import { buildCatalogModel } from '../../../dev/testing/fixtures';
import { createSpotFormSchema } from './spotForm';

const NOW = new Date('2027-01-09T14:00:00Z');

it.each(['1986', '1993', '', '19x0'])('rejects the year "%s" and names the range', year => {
  const { error } = createSpotFormSchema(buildCatalogModel(), NOW).safeParse({ year });

  expect(error?.issues[0]?.message).toBe('Enter a year from 1987 to 1992.');
});

it('accepts the next model year of a model in production', () => {
  const schema = createSpotFormSchema(buildCatalogModel({ yearTo: null }), NOW);

  expect(schema.parse({ year: '2028' })).toEqual({ year: 2028 });
});
