import type { Term } from '../../components/glossary-term';
import { normalizeSearchText } from '../../database/search-text';
import { t } from '../../i18n/i18n';

const ENTRIES = t('glossary.terms', { returnObjects: true });
const TERMS = (Object.keys(ENTRIES) as Term[]).sort();

/** Drops separators too, since "Sade Sati" is also written "Sadesati" and "Sade-Sati". */
function createSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s-]/g, '');
}

/** Returns the terms whose name contains query, then those whose definition does. */
export function searchTerms(query: string): Term[] {
  const nameMatches = TERMS.filter((term) =>
    createSearchKey(ENTRIES[term].name).includes(createSearchKey(query)),
  );
  const definitionMatches = TERMS.filter((term) => {
    const { meaning, explanation } = ENTRIES[term];
    return `${meaning} ${explanation}`.toLowerCase().includes(normalizeSearchText(query).trim());
  });
  return [...new Set([...nameMatches, ...definitionMatches])];
}
