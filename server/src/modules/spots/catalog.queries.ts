import type { Queryable } from '../../db/pool.ts';
import type { CatalogModel } from './spots.schemas.ts';

export type CatalogRow = Omit<CatalogModel, 'points'>;

const CATALOG_SQL = `
  SELECT id, make, model, year_from AS "yearFrom", year_to AS "yearTo",
         body_style AS "bodyStyle", rarity
  FROM catalog_models`;

export async function selectCatalog(db: Queryable): Promise<CatalogRow[]> {
  const { rows } = await db.query<CatalogRow>(`${CATALOG_SQL} ORDER BY id COLLATE "C"`);
  return rows;
}

export async function selectCatalogModel(
  db: Queryable,
  modelId: string,
): Promise<CatalogRow | undefined> {
  const { rows } = await db.query<CatalogRow>(`${CATALOG_SQL} WHERE id = $1`, [modelId]);
  return rows[0];
}
