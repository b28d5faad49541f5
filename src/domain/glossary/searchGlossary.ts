import { getLocalizedText, type Language } from '../language';
import { createQueryFilter } from '../search/createQueryFilter';
import type { ResultSequence } from '../search/resultSequence';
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

/** A search lists the terms that match by name, in either language, then those that match by definition. */
export function createGlossarySearch(
  terms: readonly GlossaryTerm[],
): (query: string) => ResultSequence<GlossaryResult> {
  const filterByName = createQueryFilter(terms, term => [term.termEn, term.termAr]);
  const filterByDefinition = createQueryFilter(terms, term => [
    term.definitionEn,
    term.definitionAr,
  ]);
  return query => {
    const byName = filterByName(query);
    const matches = [...new Set(byName.concat(filterByDefinition(query)))];
    return {
      length: matches.length,
      slice: (startIndex = 0, endIndex = matches.length) =>
        matches
          .slice(startIndex, endIndex)
          .map((term, index) => ({ term, isNameMatch: startIndex + index < byName.length })),
    };
  };
}
