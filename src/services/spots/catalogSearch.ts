import { normalizeSearchText } from '../../utils/text';
import type { CatalogModel } from '../api/generated/endpoints';
import { formatModelName } from './catalog';

const MAKE_ALIASES: Record<string, string> = { Chevrolet: 'Chevy', Volkswagen: 'VW' };

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s\-–./()'’]+/)
    .filter(Boolean);
}

/** True if `term` starts at one of `words`. It may span several, so "gtr" matches "GT-R". */
function matchesTerm(words: string[], term: string): boolean {
  return words.some((_word, index) => words.slice(index).join('').startsWith(term));
}

/** Returns the models that match `searchText` as a phrase, then those that match each of its words. */
export function searchCatalog(models: CatalogModel[], searchText: string): CatalogModel[] {
  const terms = splitWords(searchText);
  const phraseMatches: CatalogModel[] = [];
  const wordMatches: CatalogModel[] = [];
  for (const model of models) {
    const words = splitWords(`${MAKE_ALIASES[model.make] ?? ''} ${formatModelName(model)}`);
    if (matchesTerm(words, terms.join(''))) {
      phraseMatches.push(model);
    } else if (terms.every(term => matchesTerm(words, term))) {
      wordMatches.push(model);
    }
  }
  return [...phraseMatches, ...wordMatches];
}
