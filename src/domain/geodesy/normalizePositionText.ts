import { normalizeDigits } from '../text/digits';

/** Applied in order, to upper-case text. */
const REPLACEMENTS: [RegExp, string][] = [
  // Arabic vowel marks and the tatweel.
  [/[\u064b-\u065f\u0640]/g, ''],
  [/(?:LAT(?:ITUDE)?|(?:خط |دائرة )?(?:ال)?عرض)[\s.:=]*/g, 'Y'],
  [/(?:LON(?:GITUDE|G)?|LNG|(?:خط )?(?:ال)?طول)[\s.:=]*/g, 'X'],
  // East precedes north, because شرق starts with ش, the abbreviation of north. Ø and V are Danish.
  [/EAST|شرقا?|ق|Ø/g, 'E'],
  [/WEST|غربا?|غ|V/g, 'W'],
  [/NORTH|شمالا?|ش/g, 'N'],
  [/SOUTH|جنوبا?|ج/g, 'S'],
  [/[−–—‐‑]/g, '-'],
  [/،/g, ','],
  [/[؛/|]/g, ';'],
  [/·/g, '.'],
  // Admiralty publications put the unit before the decimals: 34'.5.
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  [/[\s()[\]]+/g, ' '],
  [/([NSEW])\.(?!\d)/g, '$1'],
  [/[ .,;]+$/, ''],
];

function normalizeUnitSymbols(text: string): string {
  return text
    .replace(/(\d)D ?([\d.]+)M ?([\d.]+)S/g, `$1°$2'$3"`)
    .replace(/DEG(?:REES?)?|درجة|درجات|[º˚⁰*]/g, '°')
    .replace(/MIN(?:UTES?)?|دقيقة|دقائق|[′’‘´`ʹ]/g, "'")
    .replace(/SEC(?:ONDS?)?|ثانية|[″”“]|''/g, '"');
}

/**
 * Rewrites a position with ASCII digits, the symbols ° ' ", the hemisphere letters N S E W, and Y
 * and X for the labels "latitude" and "longitude".
 */
export function normalizePositionText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeUnitSymbols(normalizeDigits(text).toUpperCase()),
  ).trim();
}
