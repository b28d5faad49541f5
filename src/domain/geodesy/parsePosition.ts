import type { ParseResult } from '../parseResult';
import { normalizeDigits } from '../text/digits';
import {
  evaluateCoordinate,
  matchCoordinate,
  type CoordinateErrorCode,
  type CoordinateNotation,
} from './coordinateNotation';
import { extractLinkPosition, isMapLink } from './extractLinkPosition';
import { normalizePositionText } from './normalizePositionText';
import type { Position } from './position';

export type PositionErrorCode =
  CoordinateErrorCode | 'empty' | 'unrecognized' | 'ambiguous' | 'missing_hemisphere';

type CoordinatePair = [CoordinateNotation, CoordinateNotation];

const MAX_TEXT_LENGTH = 200;
const MAX_LINK_LENGTH = 2000;
/** A separator, or the empty string on either side of a letter. */
const SPLIT_POINT = /[ ,;]+|(?=[A-Z])|(?<=[A-Z])/g;

/** Returns each way of cutting `text` into two coordinates. A comma can be decimal or a separator. */
function listCoordinatePairs(text: string): CoordinatePair[] {
  return [...text.matchAll(SPLIT_POINT)].flatMap<CoordinatePair>(({ 0: separator, index }) => {
    const first = matchCoordinate(text.slice(0, index));
    const second = first && matchCoordinate(text.slice(index + separator.length));
    return first && second ? [[first, second]] : [];
  });
}

/** Bare numbers must divide equally: "26 34 56 15" is two and two, not one and three. */
function isPairDelimited([first, second]: CoordinatePair): boolean {
  if (first.namedAxes.length + second.namedAxes.length > 0) return true;
  if (first.hasDegreeSymbol !== second.hasDegreeSymbol) return false;
  return first.hasDegreeSymbol || first.components.length === second.components.length;
}

/** Both coordinates have a label or a hemisphere letter, or neither has. */
function hasConsistentHemisphereNotation([first, second]: CoordinatePair): boolean {
  if (first.hemisphere || second.hemisphere) return Boolean(first.hemisphere && second.hemisphere);
  return first.namedAxes.length === second.namedAxes.length;
}

function evaluatePair([first, second]: CoordinatePair): ParseResult<Position, PositionErrorCode> {
  const isLongitudeFirst = first.namedAxes.includes('lon');
  const latitude = evaluateCoordinate(isLongitudeFirst ? second : first, 'lat');
  if (!latitude.ok) return latitude;
  const longitude = evaluateCoordinate(isLongitudeFirst ? first : second, 'lon');
  if (!longitude.ok) return longitude;
  return { ok: true, value: { lat: latitude.value, lon: longitude.value } };
}

function parseCoordinatePair(text: string): ParseResult<Position, PositionErrorCode> {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: 'unrecognized' };
  const normalizedText = normalizePositionText(text);
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };

  const pairs = listCoordinatePairs(normalizedText).filter(isPairDelimited);
  if (pairs.length === 0) return { ok: false, errorCode: 'unrecognized' };
  const [pair, otherPair] = pairs.filter(hasConsistentHemisphereNotation);
  if (!pair) return { ok: false, errorCode: 'missing_hemisphere' };
  return otherPair ? { ok: false, errorCode: 'ambiguous' } : evaluatePair(pair);
}

/** Parses a typed or pasted position. docs/position.md lists the forms. */
export function parsePosition(text: string): ParseResult<Position, PositionErrorCode> {
  if (text.length > MAX_LINK_LENGTH) return { ok: false, errorCode: 'unrecognized' };
  if (!isMapLink(text)) return parseCoordinatePair(text);
  const positionText = extractLinkPosition(normalizeDigits(text));
  return positionText.ok ? parseCoordinatePair(positionText.value) : positionText;
}

/** Parses a latitude or a longitude alone, such as a cell of a route file, into signed degrees. */
export function parseCoordinate(
  text: string,
  axis: keyof Position,
): ParseResult<number, PositionErrorCode> {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: 'unrecognized' };
  const normalizedText = normalizePositionText(text);
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };
  const notation = matchCoordinate(normalizedText);
  return notation ? evaluateCoordinate(notation, axis) : { ok: false, errorCode: 'unrecognized' };
}
