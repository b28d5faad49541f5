/** Joins each number in `text` to the next word, such as its unit, with a no-break space. */
export function bindNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
