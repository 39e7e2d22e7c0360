import { v5 as deriveId } from 'uuid';
import type { CsvMod } from '../../utils/modCsv';
import { normalizeSearchText } from '../../utils/text';
import type { Mod } from '../api/generated/endpoints';

const IMPORTED_MOD_NAMESPACE = 'b3d7a9c4-2e61-4f08-8a5d-71c9e0f4b6a3';

export type ImportedMod = Omit<Mod, 'updatedAt'>;

export interface ImportPlan {
  newMods: ImportedMod[];
  /** The rows that are already in the log. */
  knownMods: ImportedMod[];
}

/** Returns a function that identifies a mod by its content. It numbers equal mods, such as four tires. */
function createKeyGenerator(): (mod: CsvMod) => string {
  const counts = new Map<string, number>();
  return ({ date, priceCents, currency, name }) => {
    const content = `${date} ${priceCents} ${currency} ${normalizeSearchText(name)}`;
    const count = (counts.get(content) ?? 0) + 1;
    counts.set(content, count);
    return `${count} ${content}`;
  };
}

/** Ids derive from the content, so that importing a file twice, or on two phones, adds each row once. */
export function planModImport(carId: string, csvMods: CsvMod[], loggedMods: Mod[]): ImportPlan {
  const loggedKeys = new Set(loggedMods.map(createKeyGenerator()));
  const loggedIds = new Set(loggedMods.map(mod => mod.id));
  const generateKey = createKeyGenerator();
  const plan: ImportPlan = { newMods: [], knownMods: [] };
  for (const csvMod of csvMods) {
    const key = generateKey(csvMod);
    const id = deriveId(`${carId} ${key}`, IMPORTED_MOD_NAMESPACE);
    // A mod that was edited after its import matches by id only.
    const isKnown = loggedKeys.has(key) || loggedIds.has(id);
    (isKnown ? plan.knownMods : plan.newMods).push({ ...csvMod, id, carId });
  }
  return plan;
}
