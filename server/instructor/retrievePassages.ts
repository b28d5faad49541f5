import type { AskMessage } from '../../protocol/instructor';
import { getItemAt } from '../../src/domain/arrays';
import type { Language } from '../../src/domain/language';
import { createRetriever, MAX_PASSAGE_COUNT } from '../../src/domain/retrieval/createRetriever';
import type { Passage } from '../../src/domain/retrieval/passage';

const PASSAGE_LOADERS: Record<Language, () => Passage[]> = {
  en: () => require('../../generated/retrieval/passages.en.json'),
  ar: () => require('../../generated/retrieval/passages.ar.json'),
};

const findBestPassages = createRetriever({
  en: () => require('../../generated/retrieval/index.en.json'),
  ar: () => require('../../generated/retrieval/index.ar.json'),
});

/** A question that matches nothing, such as "Explain this", gets the opening of its chapter. */
export function retrievePassages(message: AskMessage): Passage[] {
  const { language, results } = findBestPassages(message);
  const passages = PASSAGE_LOADERS[language]();
  if (results.length > 0) return results.map(result => getItemAt(passages, result.passageIndex));
  return passages.filter(({ ref }) => ref.id === message.chapterId).slice(0, MAX_PASSAGE_COUNT);
}
