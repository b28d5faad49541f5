import type { ParseResult } from '../parseResult';

type LinkResult = ParseResult<string, 'unrecognized' | 'ambiguous'>;

const UNRECOGNIZED = { ok: false, errorCode: 'unrecognized' } as const;
const AMBIGUOUS = { ok: false, errorCode: 'ambiguous' } as const;

const LINK_PATTERN = /\bgeo:|[?&](?:q|query|ll)=/i;
/** RFC 5870: the coordinates, then `;name=value` parameters, then Android's query. */
const GEO_URI_PATTERN = /\bgeo:([^;?]*)(?:;[^?\s]*)?(\?|\s*$)/i;
const OTHER_DATUM_PATTERN = /;crs=(?!wgs84\b)/i;
/** These maps write the longitude first, in parameters of the same names. */
const LONGITUDE_FIRST_HOST_PATTERN = /\b(?:yandex|2gis)\./i;
/** Android's `(label)` suffix and Google's `loc:` prefix. */
const PIN_DECORATION_PATTERN = /^loc:|(?<=\S) ?\([^()]*\)$/gi;
/** A whole coordinate in the notation that Java uses below 0.001, such as -5.0E-4. */
const EXPONENT_PATTERN = /(?<=^|,) ?-?\d+(?:\.\d+)?e[+-]?\d+(?=,|$)/gi;
const EXPONENT_FRACTION_DIGIT_COUNT = 10;
const TWO_NUMBERS_PATTERN = /\d\D+\d/;

export function isMapLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/** Returns the distinct decoded values. Throws a URIError for a malformed percent-encoding. */
function listParameterValues(link: string, names: string[]): string[] {
  const values = [...link.matchAll(/[?&](?:amp;)?(\w+)=([^&#?]*)/g)]
    .filter(([, name = '']) => names.includes(name.toLowerCase()))
    .map(([, , value = '']) => decodeURIComponent(value.replaceAll('+', ' ')).trim());
  return [...new Set(values)];
}

function selectOnlyValue([value, otherValue]: string[]): LinkResult {
  if (otherValue !== undefined) return AMBIGUOUS;
  return value ? { ok: true, value: value.replace(PIN_DECORATION_PATTERN, '') } : UNRECOGNIZED;
}

function readGeoCoordinates(link: string): LinkResult {
  const [, path, terminator] = GEO_URI_PATTERN.exec(link) ?? [];
  if (!path) return UNRECOGNIZED;
  const fields = decodeURIComponent(path).trim().split(',');
  // Before a query, 0,0 is Android's placeholder for no position.
  if (terminator === '?' && fields.every(field => Number(field) === 0)) return UNRECOGNIZED;
  if (fields.length !== 3) return { ok: true, value: fields.join(',') };

  // A third field is an altitude, unless one of the commas could be a decimal separator.
  const value = fields.slice(0, 2).join(',');
  return value.includes('.') && Number.isFinite(Number(fields[2]))
    ? { ok: true, value }
    : AMBIGUOUS;
}

function selectPositionText(link: string): LinkResult {
  const queries = listParameterValues(link, ['q', 'query']);
  const centers = listParameterValues(link, ['ll']);
  // A query is the pin. Beside `ll`, Apple Maps uses it for the name of a pin at `ll`.
  const hasQueryPosition = queries.some(query => TWO_NUMBERS_PATTERN.test(query));
  if (centers.length > 0 && !hasQueryPosition) return selectOnlyValue(centers);
  return queries.length > 0 ? selectOnlyValue(queries) : readGeoCoordinates(link);
}

/** Returns the whole text of the position in a geo: URI or a map's address, not yet validated. */
export function extractLinkPosition(link: string): LinkResult {
  if (OTHER_DATUM_PATTERN.test(link) || LONGITUDE_FIRST_HOST_PATTERN.test(link))
    return UNRECOGNIZED;
  try {
    const result = selectPositionText(link);
    if (!result.ok) return result;
    const value = result.value.replace(EXPONENT_PATTERN, numberText =>
      Number(numberText).toFixed(EXPONENT_FRACTION_DIGIT_COUNT),
    );
    return { ok: true, value };
  } catch (error) {
    return { ...UNRECOGNIZED, cause: error };
  }
}
