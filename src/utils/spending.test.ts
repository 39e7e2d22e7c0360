import { buildMod, buildWishItem } from '../../dev/testing/fixtures';
import {
  getBuildProgress,
  getCategorySpend,
  getCumulativeSpend,
  getMonthlySpend,
} from './spending';

const mods = [
  buildMod({ date: '2026-05-31', category: 'engine', priceCents: 300 }),
  buildMod({ date: '2026-05-01', category: 'wheels', priceCents: 900, currency: 'EUR' }),
  buildMod({ date: '2025-05-01', category: 'wheels', priceCents: 100 }),
];

it("divides one currency's spend by category", () => {
  expect(getCategorySpend(mods, 'USD')).toEqual([
    { category: 'engine', cents: 300, share: 0.75 },
    { category: 'wheels', cents: 100, share: 0.25 },
  ]);
});

it('accumulates the spend from the oldest mod', () => {
  expect(getCumulativeSpend(mods, 'USD')).toEqual([
    { date: '2025-05-01', cents: 100 },
    { date: '2026-05-31', cents: 400 },
  ]);
});

it('starts a second page for a purchase twelve months earlier', () => {
  expect(getMonthlySpend(mods, 'USD').map(page => page.at(-1))).toEqual([
    { date: '2026-05-01', cents: 300 },
    { date: '2025-05-01', cents: 100 },
  ]);
});

it.each([
  ['in money', { estPriceCents: 100 }, 0.75],
  ['in parts if an estimate is missing', { estPriceCents: null }, 0.5],
  ['in parts if the currencies differ', { estPriceCents: 100, currency: 'EUR' }, 0.5],
])("measures the build's progress %s", (_rule, estimate, expectedProgress) => {
  expect(getBuildProgress([buildMod({ priceCents: 300 })], [buildWishItem(estimate)])).toBe(
    expectedProgress,
  );
});
