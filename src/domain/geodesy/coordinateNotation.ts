import type { ParseResult } from '../parseResult';
import type { Position } from './position';

export type CoordinateErrorCode =
  'conflicting_hemisphere' | 'minutes_range' | 'latitude_range' | 'longitude_range';

/** One coordinate as it was written, before any range check. */
export interface CoordinateNotation {
  /** The axes that its label and its hemisphere letter name. */
  namedAxes: (keyof Position)[];
  hemisphere: string | undefined;
  hasMinusSign: boolean;
  hasDegreeSymbol: boolean;
  /** Degrees, then minutes and seconds if given. */
  components: number[];
}

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const SECONDS = `(?: ?' ?|[ :-])${NUMBER}(?: ?")?`;
const MINUTES = `(?: ?° ?|[ :-])${NUMBER}(?:${SECONDS}| ?')?`;
const COORDINATE_PATTERN = new RegExp(
  `^([XY])? ?([NSEW])? ?([+-])?${NUMBER}(?:${MINUTES}| ?°)?(?:[ ,]?([NSEW]))?$`,
);
/** DDMM.m or DDMMSS.s without separators, as in NMEA sentences and ship reports. */
const PACKED_PATTERN = /^(\d{2,3})(\d\d)?(\d\d(?:[.,]\d+)?)$/;
/** In 26°34'5N the last digit is seconds to some writers and tenths of a minute to others. */
const UNMARKED_DIGIT_PATTERN = /'\d ?[NSEW]?$/;

const AXES_BY_LETTER: Record<string, keyof Position> = {
  Y: 'lat',
  N: 'lat',
  S: 'lat',
  X: 'lon',
  E: 'lon',
  W: 'lon',
};

const AXIS_LIMITS = {
  lat: { maxDeg: 90, errorCode: 'latitude_range' },
  lon: { maxDeg: 180, errorCode: 'longitude_range' },
} as const;

/** Returns null unless `text`, an output of `normalizePositionText`, is exactly one coordinate. */
export function matchCoordinate(text: string): CoordinateNotation | null {
  const match = COORDINATE_PATTERN.exec(text);
  if (!match || UNMARKED_DIGIT_PATTERN.test(text)) return null;
  const [, label, prefix, sign, degrees = '', minutes, seconds, suffix] = match;
  if (prefix && suffix) return null;

  const hemisphere = prefix ?? suffix;
  const hasDegreeSymbol = text.includes('°');
  const packedMatch = hemisphere && !minutes && !hasDegreeSymbol && PACKED_PATTERN.exec(degrees);
  const numberTexts = (packedMatch ? packedMatch.slice(1) : [degrees, minutes, seconds]).flatMap(
    numberText => numberText?.replace(',', '.') ?? [],
  );
  if (numberTexts.slice(0, -1).some(numberText => numberText.includes('.'))) return null;

  return {
    namedAxes: [label, hemisphere].flatMap(letter => AXES_BY_LETTER[letter ?? ''] ?? []),
    hemisphere,
    hasMinusSign: sign === '-',
    hasDegreeSymbol,
    components: numberTexts.map(Number),
  };
}

/** Returns the signed degrees of `notation` on `axis`. */
export function evaluateCoordinate(
  { namedAxes, hemisphere, hasMinusSign, components }: CoordinateNotation,
  axis: keyof Position,
): ParseResult<number, CoordinateErrorCode> {
  if (namedAxes.some(namedAxis => namedAxis !== axis) || (hemisphere && hasMinusSign)) {
    return { ok: false, errorCode: 'conflicting_hemisphere' };
  }
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  if (minutes >= 60 || seconds >= 60) return { ok: false, errorCode: 'minutes_range' };

  const magnitudeDeg = degrees + (minutes + seconds / 60) / 60;
  const { maxDeg, errorCode } = AXIS_LIMITS[axis];
  if (magnitudeDeg > maxDeg) return { ok: false, errorCode };

  const isNegative = hasMinusSign || hemisphere === 'S' || hemisphere === 'W';
  return { ok: true, value: isNegative && magnitudeDeg > 0 ? -magnitudeDeg : magnitudeDeg };
}
