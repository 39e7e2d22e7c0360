import type { Queryable } from '../../db/pool.ts';
import { FieldError } from '../../http/errors.ts';
import { selectCatalog, selectCatalogModel, type CatalogRow } from './catalog.queries.ts';
import type { Catalog, CatalogModel, Rarity } from './spots.schemas.ts';

const POINTS_BY_RARITY: Record<Rarity, number> = {
  uncommon: 10,
  rare: 25,
  epic: 50,
  legendary: 100,
};

function buildCatalogModel(row: CatalogRow): CatalogModel {
  return { ...row, points: POINTS_BY_RARITY[row.rarity] };
}

export async function getCatalog(db: Queryable): Promise<Catalog> {
  return { items: (await selectCatalog(db)).map(buildCatalogModel) };
}

export async function getCatalogModel(db: Queryable, modelId: string): Promise<CatalogModel> {
  const row = await selectCatalogModel(db, modelId);
  if (!row) {
    throw new FieldError(
      'catalogModelId',
      'catalog_model_unknown',
      `catalogModelId ${modelId} is not in the catalog`,
    );
  }
  return buildCatalogModel(row);
}

export function assertProductionYear(model: CatalogModel, year: number, now: Date): void {
  // Cars of the next model year go on sale during the current calendar year.
  const maxYear = model.yearTo ?? now.getUTCFullYear() + 1;
  if (year < model.yearFrom || year > maxYear) {
    throw new FieldError(
      'year',
      'spot_year_out_of_range',
      `year ${year} is outside the range ${model.yearFrom} to ${maxYear} of ${model.id}`,
    );
  }
}
