import type { AskMessage } from '../../protocol/instructor';
import { getItemAt } from '../../src/domain/arrays';
import type { Language } from '../../src/domain/language';
import { createRetriever, MAX_EXCERPT_COUNT } from '../../src/domain/retrieval/createRetriever';
import type { Excerpt } from '../../src/domain/retrieval/excerpt';

const EXCERPT_LOADERS: Record<Language, () => Excerpt[]> = {
  en: () => require('../../generated/retrieval/excerpts.en.json'),
  ar: () => require('../../generated/retrieval/excerpts.ar.json'),
};

const findBestExcerpts = createRetriever({
  en: () => require('../../generated/retrieval/index.en.json'),
  ar: () => require('../../generated/retrieval/index.ar.json'),
});

/** A question that matches nothing, such as "Explain this", gets the opening of its chapter. */
export function retrieveExcerpts(message: AskMessage): Excerpt[] {
  const { language, results } = findBestExcerpts(message);
  const excerpts = EXCERPT_LOADERS[language]();
  if (results.length > 0) return results.map(result => getItemAt(excerpts, result.excerptIndex));
  return excerpts.filter(({ ref }) => ref.id === message.chapterId).slice(0, MAX_EXCERPT_COUNT);
}
