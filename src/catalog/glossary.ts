import { createTermFinder, type TermRange } from '../domain/glossary/createTermFinder';
import type { GlossaryTerm } from '../domain/glossary/glossaryTerm';
import type { Language } from '../domain/language';
import { createCatalog } from './createCatalog';

export const glossaryCatalog = createCatalog<GlossaryTerm>('glossary term', () =>
  require('../../generated/glossary.json'),
);

const termFinders: Partial<Record<Language, (text: string) => TermRange[]>> = {};

export function findGlossaryTerms(text: string, language: Language): TermRange[] {
  termFinders[language] ??= createTermFinder(glossaryCatalog.listAll(), language);
  return termFinders[language](text);
}
