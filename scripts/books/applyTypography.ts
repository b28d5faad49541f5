const NO_BREAK_SPACE = '\u00a0';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:[ckm]?m|kn|NM|hPa|[kMG]Hz|UTC|°C|[ts]|م)(?!\p{L}))/gu;

/** Curls quotation marks and keeps a unit on its number's line. The length does not change. */
export function applyTypography(text: string): string {
  return text
    .replace(/"([^"]*)"/g, '“$1”')
    .replace(/(?<=[a-z])'/gi, '’')
    .replace(SPACE_BEFORE_UNIT, NO_BREAK_SPACE);
}

/** Replaces each integer exponent with superscript characters: `10^-5` becomes `10⁻⁵`. */
export function formatExponents(text: string): string {
  return text.replace(/\^(-?\d+)/g, (_match, exponent: string) =>
    exponent.replace('-', '⁻').replace(/\d/g, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit))),
  );
}
