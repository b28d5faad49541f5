import { compileQuery, hasAllWords, isNarrowerQuery, type PhrasePatterns } from './compileQuery';

/**
 * Returns a function that lists the items whose texts contain every word of `query`; all of them for
 * a blank query. If `query` narrows the previous one, only that one's matches are searched.
 */
export function createQueryFilter<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): (query: string) => Item[] {
  let allEntries: { item: Item; text: string }[] | undefined;
  let previousWords: PhrasePatterns[] = [];
  let previousEntries: typeof allEntries;

  return query => {
    const { words } = compileQuery(query);
    if (words.length === 0) return [...items];
    allEntries ??= items.map(item => ({ item, text: getTexts(item).join('\n') }));
    const entries = (isNarrowerQuery(words, previousWords) && previousEntries) || allEntries;
    previousWords = words;
    previousEntries = entries.filter(({ text }) => hasAllWords(text, words, 'anywhere'));
    return previousEntries.map(({ item }) => item);
  };
}
