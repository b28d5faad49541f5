/** The content's word for each Arabic classroom word, without the article and in normalized form. */
const CONTENT_WORDS_BY_SYNONYM = new Map([
  ['نوبه', 'مناوبه'],
  ['نوبات', 'مناوبات'],
  ['ورديه', 'مناوبه'],
  ['ورديات', 'مناوبات'],
  ['نور', 'ضوء'],
  ['انوار', 'اضواء'],
  ['قبطان', 'ربان'],
  ['مرساه', 'مخطاف'],
  ['شمندوره', 'عوامه'],
  ['شمندورات', 'عوامات'],
  ['فنار', 'مناره'],
]);

/** Returns the word that the content uses for `normalizedWord`, keeping its article. */
export function findContentWord(normalizedWord: string): string | undefined {
  const article = normalizedWord.startsWith('ال') ? 'ال' : '';
  const contentWord = CONTENT_WORDS_BY_SYNONYM.get(normalizedWord.slice(article.length));
  return contentWord && `${article}${contentWord}`;
}

/** Applied in order, they convert an American spelling to the content's British one. */
const BRITISH_SPELLINGS: [RegExp, string][] = [
  [/^man(?:eu|ou|œu)(?=v|$)/, 'manoeu'],
  [/^manoeuver(?=[aei])/, 'manoeuvr'],
  [/^manoeuver?/, 'manoeuvre'],
  [/draft/, 'draught'],
  [/^(col|harb|vap|lab|behavi|neighb)or/, '$1our'],
  [/(met|cent|lit)er(?=s?$|line)/, '$1re'],
  [/^gray/, 'grey'],
  [/^license/, 'licence'],
  [/(...[iy])z(?=e|ing|ation)/, '$1s'],
];

const POSSESSIVES = ['her ', 'their ', ''];
const PHRASES_BY_ABBREVIATION = new Map([
  ['cbd', POSSESSIVES.map(possessive => `constrained by ${possessive}draught`)],
  ['cog', ['course over the ground', 'course over ground']],
  ['cpa', ['closest point of approach']],
  ['dr', ['dead reckoning']],
  ['ep', ['estimated position']],
  ['itz', ['inshore traffic zones', 'inshore traffic zone']],
  ['mob', ['man overboard']],
  ['nuc', ['not under command']],
  ['oow', ['officer of the watch']],
  ['pdv', ['power driven vessel']],
  ['ram', POSSESSIVES.map(possessive => `restricted in ${possessive}ability to manoeuvre`)],
  ['sar', ['search and rescue']],
  ['sog', ['speed over the ground', 'speed over ground']],
  ['tss', ['traffic separation schemes', 'traffic separation scheme']],
  ['ukc', ['under keel clearance']],
  ['vts', ['vessel traffic services', 'vessel traffic service']],
]);

/** An indefinite noun that replaces its final ya with a vowel mark. Without the mark, صار is a verb. */
const INDEFINITE_FORMS_BY_NOUN = new Map([['صاري', 'صارٍ']]);

/** Returns the other phrases in which the content may write `normalizedWord`. */
export function listEquivalentPhrases(normalizedWord: string): string[] {
  const britishWord = BRITISH_SPELLINGS.reduce(
    (word, [pattern, replacement]) => word.replace(pattern, replacement),
    normalizedWord,
  );
  const phrases = PHRASES_BY_ABBREVIATION.get(normalizedWord) ?? [
    findContentWord(normalizedWord) ?? INDEFINITE_FORMS_BY_NOUN.get(normalizedWord) ?? britishWord,
  ];
  return phrases.filter(phrase => phrase !== normalizedWord);
}
