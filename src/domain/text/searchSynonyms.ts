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
