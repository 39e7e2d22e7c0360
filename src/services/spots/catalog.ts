import type { CatalogModel, Rarity } from '../api/generated/endpoints';

/** From the most common to the rarest. Each is also the name of its theme color. */
export const RARITIES: Rarity[] = ['uncommon', 'rare', 'epic', 'legendary'];

export const RARITY_LABELS: Record<Rarity, string> = {
  uncommon: 'Uncommon',
  rare: 'Rare',
  epic: 'Epic',
  legendary: 'Legendary',
};

export function formatModelName({ make, model }: CatalogModel): string {
  return `${make} ${model}`;
}

export function formatProductionYears({ yearFrom, yearTo }: CatalogModel): string {
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo ?? 'present'}`;
}
