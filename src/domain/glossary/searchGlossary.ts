import { getLocalizedText, type Language } from '../language';
import { filterItemsByQuery } from '../text/findTextMatches';
import type { GlossaryTerm } from './glossaryTerm';

/** Sorts as a dictionary does, ignoring the Arabic article. */
export function sortGlossary(terms: readonly GlossaryTerm[], language: Language): GlossaryTerm[] {
  const collator = new Intl.Collator(language);
  return terms
    .map(term => ({ term, key: getLocalizedText(term, 'term', language).replace(/^ال/, '') }))
    .sort((left, right) => collator.compare(left.key, right.key))
    .map(({ term }) => term);
}

export interface GlossaryResult {
  term: GlossaryTerm;
  isNameMatch: boolean;
}

/** Returns the terms that match by name, in either language, then those that match by definition. */
export function searchGlossary(terms: readonly GlossaryTerm[], query: string): GlossaryResult[] {
  const byName = filterItemsByQuery(terms, query, term => [term.termEn, term.termAr]);
  const byDefinition = filterItemsByQuery(terms, query, term => [
    term.definitionEn,
    term.definitionAr,
  ]);
  return [...new Set([...byName, ...byDefinition])].map((term, index) => ({
    term,
    isNameMatch: index < byName.length,
  }));
}
