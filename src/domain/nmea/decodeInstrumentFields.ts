import { normalizeBearing } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { convertUnits } from '../units/convertUnits';

const DECIMAL_PATTERN = /^(?:\d+\.?\d*|\.\d+)$/;
const COORDINATE_PATTERN = /^(\d{1,3})([0-5]\d(?:\.\d*)?)$/;
/** Mode indicators without a measured fix: not valid, estimated, manual and simulated. */
const UNMEASURED_MODES = ['N', 'E', 'M', 'S'];
/** GGA qualities with a measured fix. 6 to 8 are estimated, manual and simulated. */
const MEASURED_QUALITIES = ['1', '2', '3', '4', '5', '9'];
/** The greatest speed that AIS can report. */
const MAX_SPEED_KN = 102.2;

/** A sentence's fields. The first is its address, so the indices are the standard's numbers. */
type SentenceFields = readonly (string | undefined)[];

interface Velocity {
  sogKn: number | null;
  cogDeg: number | null;
}

/** An empty or malformed field is null, and so is every value of a sentence flagged as invalid. */
export type InstrumentMessage =
  | ({ type: 'RMC'; position: Position | null } & Velocity)
  | { type: 'GGA'; position: Position | null; hdop: number | null }
  | ({ type: 'VTG' } & Velocity)
  | { type: 'HDT'; headingDeg: number | null }
  /** `headingDeg` is true, and therefore null unless the sentence gives the variation. */
  | { type: 'HDG'; headingDeg: number | null; magneticHeadingDeg: number | null };

const UNKNOWN_VELOCITY: Velocity = { sogKn: null, cogDeg: null };

function parseDecimal(field: string | undefined, max: number): number | null {
  return field && DECIMAL_PATTERN.test(field) && Number(field) <= max ? Number(field) : null;
}

function parseBearing(field: string | undefined): number | null {
  const bearingDeg = parseDecimal(field, 360);
  return bearingDeg === 360 ? 0 : bearingDeg;
}

/** `letters` holds the positive letter and then the negative one. */
function applySign(value: number | null, letter: string | undefined, letters: 'NS' | 'EW') {
  if (value === null || letter === letters[0]) return value;
  return letter === letters[1] ? -value : null;
}

function parseCoordinate(field: string | undefined, maxDeg: number): number | null {
  const [, degrees, minutes] = COORDINATE_PATTERN.exec(field ?? '') ?? [];
  const angleDeg = Number(degrees) + Number(minutes) / 60;
  return angleDeg <= maxDeg ? angleDeg : null;
}

function parsePositionFields(fields: SentenceFields, startIndex: number): Position | null {
  const lat = applySign(parseCoordinate(fields[startIndex], 90), fields[startIndex + 1], 'NS');
  const lon = applySign(parseCoordinate(fields[startIndex + 2], 180), fields[startIndex + 3], 'EW');
  return lat === null || lon === null ? null : { lat, lon };
}

function decodeRmc(fields: SentenceFields): InstrumentMessage {
  if (fields[2] !== 'A' || UNMEASURED_MODES.includes(fields[12] ?? '')) {
    return { type: 'RMC', position: null, ...UNKNOWN_VELOCITY };
  }
  return {
    type: 'RMC',
    position: parsePositionFields(fields, 3),
    sogKn: parseDecimal(fields[7], MAX_SPEED_KN),
    cogDeg: parseBearing(fields[8]),
  };
}

function decodeGga(fields: SentenceFields): InstrumentMessage {
  if (!MEASURED_QUALITIES.includes(fields[6] ?? '')) {
    return { type: 'GGA', position: null, hdop: null };
  }
  const hdop = parseDecimal(fields[8], 50) || null;
  return { type: 'GGA', position: parsePositionFields(fields, 2), hdop };
}

function decodeVtg(fields: SentenceFields): InstrumentMessage {
  if (UNMEASURED_MODES.includes(fields[9] ?? '')) return { type: 'VTG', ...UNKNOWN_VELOCITY };
  const speedKmh = parseDecimal(fields[7], convertUnits('speed', MAX_SPEED_KN, 'kn', 'kmh'));
  const sogKn =
    parseDecimal(fields[5], MAX_SPEED_KN) ??
    (speedKmh === null ? null : convertUnits('speed', speedKmh, 'kmh', 'kn'));
  return { type: 'VTG', sogKn, cogDeg: parseBearing(fields[1]) };
}

function decodeHdg(fields: SentenceFields): InstrumentMessage {
  const sensorDeg = parseBearing(fields[1]);
  if (sensorDeg === null) return { type: 'HDG', headingDeg: null, magneticHeadingDeg: null };
  const deviationDeg = applySign(parseDecimal(fields[2], 180), fields[3], 'EW') ?? 0;
  const variationDeg = applySign(parseDecimal(fields[4], 180), fields[5], 'EW');
  const magneticHeadingDeg = normalizeBearing(sensorDeg + deviationDeg);
  const headingDeg =
    variationDeg === null ? null : normalizeBearing(magneticHeadingDeg + variationDeg);
  return { type: 'HDG', headingDeg, magneticHeadingDeg };
}

/** Returns null for a sentence type that the app does not use. */
export function decodeInstrumentFields(fields: SentenceFields): InstrumentMessage | null {
  switch (fields[0]?.slice(2)) {
    case 'RMC':
      return decodeRmc(fields);
    case 'GGA':
      return decodeGga(fields);
    case 'VTG':
      return decodeVtg(fields);
    case 'HDT':
      return { type: 'HDT', headingDeg: parseBearing(fields[1]) };
    case 'HDG':
      return decodeHdg(fields);
    default:
      return null;
  }
}
