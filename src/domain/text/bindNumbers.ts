/** Joins each number in `text` to the next word, such as its unit, with a no-break space. */
export function bindNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** Joins the first word of `citation`, such as "Rule", to its number with a no-break space. */
export function bindCitation(citation: string): string {
  return citation.replace(' ', '\u00a0');
}
