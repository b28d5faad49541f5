// The layouts are from "AIVDM/AIVDO protocol decoding" of the GPSD project. ggencoder cannot be used
// here: inside a bundle it runs its self-test on import, and throws.
import type { VesselReport } from '../../../protocol/feeds/vessels';
import { createRange } from '../../../src/domain/arrays';
import { positionSchema } from '../../../src/domain/geodesy/position';
import { padNumber } from '../../../src/domain/text/formatNumbers';

const BITS_PER_CHARACTER = 6;
const NAME_LENGTH = 20;
const MMSI_DIGIT_COUNT = 9;
const STATIC_DATA_TYPE = 24;
const LONG_RANGE_TYPE = 27;

/** By message type. From the speed onwards, classes A and B have the same layout. */
const SPEED_START_BITS: Record<number, number> = { 1: 50, 2: 50, 3: 50, 18: 46, 19: 46 };
const NAME_START_BITS: Record<number, number> = { 5: 112, 19: 143, 24: 40 };

type Motion = Omit<VesselReport, 'mmsi' | 'name' | 'ts'>;

export interface AisPayload {
  mmsi: string;
  name: string | null;
  motion: Motion | null;
  /** A long-range report gives only tenths of a minute, whole knots and whole degrees. */
  isCoarse: boolean;
}

function unpackCharacter(character: string): string {
  const value = character.charCodeAt(0) - 48;
  return (value > 40 ? value - 8 : value).toString(2).padStart(BITS_PER_CHARACTER, '0');
}

/** Returns NaN if `bits` ends before the field does. */
function readUnsigned(bits: string, startBit: number, bitCount: number): number {
  const endBit = startBit + bitCount;
  return endBit > bits.length ? NaN : parseInt(bits.slice(startBit, endBit), 2);
}

function readSigned(bits: string, startBit: number, bitCount: number): number {
  const value = readUnsigned(bits, startBit, bitCount);
  return bits[startBit] === '1' ? value - 2 ** bitCount : value;
}

/** "Not available" is sent as a value at or above `limit`. */
function removeSentinel(value: number, limit: number): number | null {
  return value < limit ? value : null;
}

/** `bits` starts at the speed field. */
function readStandardMotion(bits: string): Motion {
  return {
    sogKn: removeSentinel(readUnsigned(bits, 0, 10) / 10, 102.3),
    lon: readSigned(bits, 11, 28) / 600_000,
    lat: readSigned(bits, 39, 27) / 600_000,
    cogDeg: removeSentinel(readUnsigned(bits, 66, 12) / 10, 360),
    headingDeg: removeSentinel(readUnsigned(bits, 78, 9), 360),
  };
}

function readLongRangeMotion(bits: string): Motion {
  return {
    lon: readSigned(bits, 44, 18) / 600,
    lat: readSigned(bits, 62, 17) / 600,
    sogKn: removeSentinel(readUnsigned(bits, 79, 6), 63),
    cogDeg: removeSentinel(readUnsigned(bits, 85, 9), 360),
    headingDeg: null,
  };
}

function readMotion(bits: string, type: number): Motion | null {
  if (type === LONG_RANGE_TYPE) return readLongRangeMotion(bits);
  const startBit = SPEED_START_BITS[type];
  return startBit === undefined ? null : readStandardMotion(bits.slice(startBit));
}

/** A name is 6-bit ASCII, padded with `@`, which is 0. */
function readName(bits: string, type: number): string | null {
  const startBit = NAME_START_BITS[type];
  const isPartB = type === STATIC_DATA_TYPE && readUnsigned(bits, 38, 2) !== 0;
  if (startBit === undefined || isPartB) return null;
  const characterCodes = createRange(NAME_LENGTH)
    .map(
      index => readUnsigned(bits, startBit + index * BITS_PER_CHARACTER, BITS_PER_CHARACTER) || 0,
    )
    .map(value => (value < 32 ? value + 64 : value));
  return (
    String.fromCharCode(...characterCodes)
      .replace(/@.*/, '')
      .trim() || null
  );
}

/** Returns null unless `payload` has a vessel's name or valid position. */
export function decodeAisPayload(payload: string): AisPayload | null {
  const bits = Array.from(payload, unpackCharacter).join('');
  const type = readUnsigned(bits, 0, 6);
  const name = readName(bits, type);
  const motion = readMotion(bits, type);
  const hasPosition = positionSchema.safeParse(motion).success;
  if (name === null && !hasPosition) return null;
  return {
    mmsi: padNumber(readUnsigned(bits, 8, 30), MMSI_DIGIT_COUNT),
    name,
    motion: hasPosition ? motion : null,
    isCoarse: type === LONG_RANGE_TYPE,
  };
}
