import type { CatalogModel, CollectedModel, Rarity } from '../api/generated/endpoints';
import { RARITIES } from './catalog';

export interface CollectionItem {
  model: CatalogModel;
  /** Undefined while the model is missing from the collection. */
  collected?: CollectedModel;
}

export interface CollectionFilter {
  status: 'all' | 'spotted' | 'missing';
  rarity?: Rarity;
}

export interface TierProgress {
  rarity: Rarity;
  spottedCount: number;
  totalCount: number;
}

/** Returns the spotted models in the order of `collectedModels`, then the missing ones, rarest first. */
export function buildCollectionItems(
  catalog: CatalogModel[],
  collectedModels: CollectedModel[],
): CollectionItem[] {
  const missingModels = new Map(catalog.map(model => [model.id, model]));
  const spottedItems: CollectionItem[] = [];
  for (const collected of collectedModels) {
    const model = missingModels.get(collected.catalogModelId);
    if (model) {
      spottedItems.push({ model, collected });
      missingModels.delete(model.id);
    }
  }
  const missingItems = [...missingModels.values()]
    .sort((a, b) => RARITIES.indexOf(b.rarity) - RARITIES.indexOf(a.rarity))
    .map(model => ({ model }));
  return [...spottedItems, ...missingItems];
}

export function filterCollectionItems(
  items: CollectionItem[],
  { status, rarity }: CollectionFilter,
): CollectionItem[] {
  return items
    .filter(({ model }) => !rarity || model.rarity === rarity)
    .filter(({ collected }) => status === 'all' || status === (collected ? 'spotted' : 'missing'));
}

export function getTierProgress(items: CollectionItem[]): TierProgress[] {
  return RARITIES.map(rarity => ({
    rarity,
    spottedCount: filterCollectionItems(items, { status: 'spotted', rarity }).length,
    totalCount: filterCollectionItems(items, { status: 'all', rarity }).length,
  }));
}
