const NO_BREAK_SPACE = '\u00a0';
const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:[ckm]?m|kn|NM|hPa|[kMG]Hz|UTC|°C|[ts]|م)(?!\p{L}))/gu;

/** Curls quotation marks and keeps a unit on its number's line. The length does not change. */
export function applyTypography(text: string): string {
  return text
    .replace(/"([^"]*)"/g, '“$1”')
    .replace(/(?<=[a-z])'/gi, '’')
    .replace(SPACE_BEFORE_UNIT, NO_BREAK_SPACE);
}
