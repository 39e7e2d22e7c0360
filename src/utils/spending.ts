import type { Mod, ModCategory } from '../services/api/generated/endpoints';
import { sumByCurrency, type Money } from './price';

export interface CategorySpend {
  category: ModCategory;
  cents: number;
  /** The category's part of the currency's total, from 0 to 1. */
  share: number;
}

export function getInvestedTotals(mods: Mod[]): Money[] {
  return sumByCurrency(mods.map(mod => ({ cents: mod.priceCents, currency: mod.currency })));
}

/** Returns the spend in `currency` per category, largest first. */
export function getCategorySpend(mods: Mod[], currency: string): CategorySpend[] {
  const centsByCategory = new Map<ModCategory, number>();
  let totalCents = 0;
  for (const mod of mods) {
    if (mod.currency === currency && mod.priceCents > 0) {
      centsByCategory.set(mod.category, (centsByCategory.get(mod.category) ?? 0) + mod.priceCents);
      totalCents += mod.priceCents;
    }
  }
  return [...centsByCategory]
    .map(([category, cents]) => ({ category, cents, share: cents / totalCents }))
    .sort((a, b) => b.cents - a.cents);
}
