import { WISH_PRIORITIES } from '../../theme/garage';
import type { Money } from '../../utils/price';
import { getInvestedTotals, getPlannedTotals } from '../../utils/spending';
import { normalizeSearchText } from '../../utils/text';
import { formatCalendarDate } from '../../utils/time';
import type { ModCategory, VisibleMod, VisibleWishItem } from '../api/generated/endpoints';

/** What a mod of the user's own car and a mod of someone else's have in common. */
export type LoggedMod = Omit<VisibleMod, 'photoUrls'>;

export interface PartFilter {
  text: string;
  category: ModCategory | null;
}

export type BuildRow = { key: string } & (
  | { type: 'heading'; title: string; totals: Money[] }
  | { type: 'mod'; mod: LoggedMod; isFirst: boolean; isLast: boolean }
  | { type: 'wishItem'; item: VisibleWishItem }
);

/** Keeps the parts of the filter's category whose name or notes contain each of its words. */
export function filterParts<Part extends LoggedMod | VisibleWishItem>(
  parts: Part[],
  filter: PartFilter | null,
): Part[] {
  if (!filter) {
    return parts;
  }
  const words = normalizeSearchText(filter.text).split(' ');
  return parts
    .filter(part => filter.category === null || part.category === filter.category)
    .filter(part => {
      const text = normalizeSearchText(`${part.name} ${part.notes ?? ''}`);
      return words.every(word => text.includes(word));
    });
}

/** Groups `mods`, which are sorted by date, under a heading for each month. */
export function buildLogRows(mods: LoggedMod[]): BuildRow[] {
  const modsByMonth: Record<string, LoggedMod[]> = {};
  for (const mod of mods) {
    (modsByMonth[mod.date.slice(0, 7)] ??= []).push(mod);
  }
  return Object.entries(modsByMonth).flatMap(([month, monthMods]): BuildRow[] => [
    {
      type: 'heading',
      key: month,
      title: formatCalendarDate(`${month}-01`, { month: 'long', year: 'numeric' }),
      totals: getInvestedTotals(monthMods),
    },
    ...monthMods.map((mod, index): BuildRow => ({
      type: 'mod',
      key: mod.id,
      mod,
      isFirst: index === 0,
      isLast: index === monthMods.length - 1,
    })),
  ]);
}

export function buildWishlistRows(wishItems: VisibleWishItem[]): BuildRow[] {
  return WISH_PRIORITIES.flatMap(({ value, label }): BuildRow[] => {
    const items = wishItems.filter(item => item.priority === value);
    if (items.length === 0) {
      return [];
    }
    return [
      { type: 'heading', key: value, title: label, totals: getPlannedTotals(items) },
      ...items.map((item): BuildRow => ({ type: 'wishItem', key: item.id, item })),
    ];
  });
}
