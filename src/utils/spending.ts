import { eachMonthOfInterval, parseISO, subMonths } from 'date-fns';
import type { ModCategory, VisibleMod, WishItem } from '../services/api/generated/endpoints';
import { sumByCurrency, type Money } from './price';
import { getCalendarDate } from './time';

/** The price is null where the car's owner hides it. */
export type Purchase = Pick<VisibleMod, 'priceCents' | 'currency' | 'category' | 'date'>;
type Estimate = Pick<WishItem, 'estPriceCents' | 'currency'>;

export interface CategorySpend {
  category: ModCategory;
  cents: number;
  /** The category's part of the currency's total, from 0 to 1. */
  share: number;
}

export interface SpendPoint {
  date: string;
  cents: number;
}

export function getInvestedTotals(mods: Purchase[]): Money[] {
  return sumByCurrency(
    mods.flatMap(({ priceCents: cents, currency }) => (cents === null ? [] : { cents, currency })),
  );
}

export function getPlannedTotals(wishItems: Estimate[]): Money[] {
  return sumByCurrency(
    wishItems.flatMap(({ estPriceCents: cents, currency }) =>
      cents === null ? [] : { cents, currency },
    ),
  );
}

export function getInvestedCents(mods: Purchase[], currency: string): number {
  return getInvestedTotals(mods).find(total => total.currency === currency)?.cents ?? 0;
}

/** Returns the currency that all `parts` share, or undefined if they have several. */
export function getOnlyCurrency(parts: { currency: string }[]): string | undefined {
  const currency = parts[0]?.currency;
  return parts.every(part => part.currency === currency) ? currency : undefined;
}

function sumSpendByKey<Key>(
  mods: Purchase[],
  currency: string,
  getKey: (mod: Purchase) => Key,
): Map<Key, number> {
  const centsByKey = new Map<Key, number>();
  for (const mod of mods) {
    if (mod.currency === currency && mod.priceCents) {
      centsByKey.set(getKey(mod), (centsByKey.get(getKey(mod)) ?? 0) + mod.priceCents);
    }
  }
  return centsByKey;
}

/** Returns the spend in `currency` per category, largest first. */
export function getCategorySpend(mods: Purchase[], currency: string): CategorySpend[] {
  const totalCents = getInvestedCents(mods, currency);
  return [...sumSpendByKey(mods, currency, mod => mod.category)]
    .map(([category, cents]) => ({ category, cents, share: cents / totalCents }))
    .sort((a, b) => b.cents - a.cents);
}

/** Returns the running total in `currency` after each day with a purchase, oldest first. */
export function getCumulativeSpend(mods: Purchase[], currency: string): SpendPoint[] {
  let totalCents = 0;
  return [...sumSpendByKey(mods, currency, mod => mod.date)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([date, cents]) => {
      totalCents += cents;
      return { date, cents: totalCents };
    });
}

/**
 * Returns the spend in `currency` per month, in pages of twelve months. The pages are newest first,
 * and each ends with a month that has a purchase.
 */
export function getMonthlySpend(mods: Purchase[], currency: string): SpendPoint[][] {
  const centsByMonth = sumSpendByKey(mods, currency, mod => `${mod.date.slice(0, 7)}-01`);
  const pages: SpendPoint[][] = [];
  for (const month of [...centsByMonth.keys()].sort().reverse()) {
    if (!pages.at(-1)?.some(({ date }) => date === month)) {
      const dates = eachMonthOfInterval({
        start: subMonths(parseISO(month), 11),
        end: parseISO(month),
      });
      pages.push(
        dates.map(getCalendarDate).map(date => ({ date, cents: centsByMonth.get(date) ?? 0 })),
      );
    }
  }
  return pages;
}

/**
 * Returns the finished part of the build, from 0 to 1. It is measured in money if every planned part
 * has an estimate and all amounts share one currency, and otherwise in parts.
 */
export function getBuildProgress(mods: Purchase[], wishItems: Estimate[]): number {
  const [planned] = getPlannedTotals(wishItems);
  const isComparable =
    wishItems.every(item => item.estPriceCents !== null) &&
    getOnlyCurrency([...mods, ...wishItems]) !== undefined;
  if (!planned?.cents || !isComparable) {
    return mods.length / Math.max(1, mods.length + wishItems.length);
  }
  const investedCents = getInvestedCents(mods, planned.currency);
  return investedCents / (investedCents + planned.cents);
}
