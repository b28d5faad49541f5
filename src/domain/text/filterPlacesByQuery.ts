import { filterItemsByQuery, splitQuery } from './findTextMatches';

/** People add these to a port's name, which may not contain them. */
const GENERIC_WORDS = new Set(
  splitQuery(
    'port of the mina harbour harbor station control pilot pilots radio vts vhf channel ch tide tides al el ميناء مرفأ محطة قناة القناة',
  ),
);
/** Other romanizations of the Arabic words in port names, with the spelling of the content. */
const ROMANIZATIONS: [RegExp, string][] = [
  [/^[jg][ae]b[ae]l$/, 'jebel'],
  [/^kh[ao]w?r$/, 'khor'],
  [/^ra's$/, 'ras'],
  [/^(?:meena|mena)$/, 'mina'],
  [/^(?:dh|z)annah?$/, 'dhanna'],
  [/^ruwa[iy]s$/, 'ruwais'],
  [/^fuj[ae][iy]rah?$/, 'fujairah'],
  [/^j[ei]ddah?$/, 'jeddah'],
  [/^abudhabi$/, 'abu dhabi'],
  [/^khorfakk?an$/, 'khor fakkan'],
];

/**
 * Like `filterItemsByQuery`, for port names as people write them. If nothing has every word, it
 * tries the content's romanization, and then also omits generic words such as "port".
 */
export function filterPlacesByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => string[],
): Item[] {
  const typedWords = splitQuery(query.replace(/[(),،]/g, ' '));
  const respelledWords = typedWords.map(
    word => ROMANIZATIONS.find(([pattern]) => pattern.test(word))?.[1] ?? word,
  );
  const specificWords = respelledWords.filter(word => !GENERIC_WORDS.has(word));
  const attempts = [
    typedWords,
    respelledWords,
    ...(specificWords.length > 0 ? [specificWords] : []),
  ];
  for (const words of attempts) {
    const matches = filterItemsByQuery(items, words.join(' '), getTexts);
    if (matches.length > 0) return matches;
  }
  return [];
}
