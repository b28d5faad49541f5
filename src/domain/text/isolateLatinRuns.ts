const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
export const RIGHT_TO_LEFT_MARK = '\u200f';

const ARABIC_LETTER = /[\u0621-\u064a]/;

/** Latin and Greek letters, digits, and the symbols that attach to a number. */
const CHARACTER = '[A-Za-z0-9À-ÖØ-öø-ÿΑ-ω²³¹⁰-⁻ᴰ₀-₉°′″%½¼¾√]';
const PARENTHESIZED = `\\((?:${CHARACTER}|[+−×÷.,/ -])+\\)`;
const TOKEN = `[+−±-]?(?:${CHARACTER}|${PARENTHESIZED})+`;
/** An annex's numeral ends a run, so that it is read before the section: الملحق I 6. */
const SPACE = '[ \\u00a0](?<!ملحق [IV]+.)';
/** A full stop or colon before a space ends a run, unless an English sentence follows. */
const JOINER = `(?:[.,:/'’–×=·^&_]|\\s[=+−×÷/<>≈&]\\s|, |\\. (?=[A-Z][a-z])|${SPACE})?`;
const LATIN_RUN = new RegExp(`${TOKEN}(?:${JOINER}${TOKEN})*`, 'g');
const WHOLE_TEXT = /[^]+/g;

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/**
 * Wraps each number, paragraph label and Latin phrase of right-to-left text in a directional
 * isolate. Without one, "045°" is displayed as "°045" and "17(a)(ii)" as "(ii)(a)17".
 * `pieces` are the consecutive spans of one paragraph, and a run can cross from one to the next.
 */
export function isolateLatinRuns(pieces: readonly string[]): string[] {
  const text = pieces.join('');
  const runs = [...text.matchAll(containsArabic(text) ? LATIN_RUN : WHOLE_TEXT)];
  // Inserting from the end keeps the earlier indexes valid.
  runs.reverse();
  let pieceStartIndex = 0;
  return pieces.map(piece => {
    let result = piece;
    for (const run of runs) {
      const startIndex = run.index - pieceStartIndex;
      const endIndex = startIndex + run[0].length;
      if (endIndex > 0 && endIndex <= piece.length) {
        result = result.slice(0, endIndex) + POP_DIRECTIONAL_ISOLATE + result.slice(endIndex);
      }
      if (startIndex >= 0 && startIndex < piece.length) {
        result = result.slice(0, startIndex) + LEFT_TO_RIGHT_ISOLATE + result.slice(startIndex);
      }
    }
    pieceStartIndex += piece.length;
    return result;
  });
}
