// The layouts are from "AIVDM/AIVDO protocol decoding" of the GPSD project. ggencoder cannot be used
// here: inside a bundle it runs its self-test on import, and throws.
import { padNumber } from '../text/formatNumbers';
import type { AisBits } from './AisBits';
import type { AisMessage, AisMotion, Particulars } from './aisMessage';

const MMSI_DIGIT_COUNT = 9;
const NAME_LENGTH = 20;
const NAME_EXTENSION_LENGTH = 14;
const CALL_SIGN_LENGTH = 7;
const SAFETY_TEXT_LENGTH = 161;
const UNITS_PER_DEGREE = 600_000;
/** In the time stamp field: 61 is manual input, 62 dead reckoning and 63 a failed receiver. */
const MIN_ESTIMATED_SECOND = 61;
const AID_TYPE = 21;
const LONG_RANGE_TYPE = 27;

/** By message type. From the speed onwards, classes A and B have the same layout. */
const SPEED_START_BITS: Record<number, number> = { 1: 50, 2: 50, 3: 50, 18: 46, 19: 46 };

/** "Not available" is sent as a value at or above `limit`. */
function removeSentinel(value: number, limit: number): number | null {
  return value < limit ? value : null;
}

function readStandardMotion(bits: AisBits, startBit: number): AisMotion {
  return {
    lat: bits.readSigned(startBit + 39, 27) / UNITS_PER_DEGREE,
    lon: bits.readSigned(startBit + 11, 28) / UNITS_PER_DEGREE,
    sogKn: removeSentinel(bits.readUnsigned(startBit, 10) / 10, 102.3),
    cogDeg: removeSentinel(bits.readUnsigned(startBit + 66, 12) / 10, 360),
    headingDeg: removeSentinel(bits.readUnsigned(startBit + 78, 9), 360),
  };
}

function readLongRangeMotion(bits: AisBits): AisMotion {
  return {
    lat: bits.readSigned(62, 17) / 600,
    lon: bits.readSigned(44, 18) / 600,
    sogKn: removeSentinel(bits.readUnsigned(79, 6), 63),
    cogDeg: removeSentinel(bits.readUnsigned(85, 9), 360),
    headingDeg: null,
  };
}

function readAidPosition(bits: AisBits): AisMotion {
  return {
    lat: bits.readSigned(192, 27) / UNITS_PER_DEGREE,
    lon: bits.readSigned(164, 28) / UNITS_PER_DEGREE,
    sogKn: null,
    cogDeg: null,
    headingDeg: null,
  };
}

function readMotion(bits: AisBits, messageType: number): AisMotion | null {
  if (messageType === LONG_RANGE_TYPE) return readLongRangeMotion(bits);
  if (messageType === AID_TYPE) return readAidPosition(bits);
  const startBit = SPEED_START_BITS[messageType];
  return startBit === undefined ? null : readStandardMotion(bits, startBit);
}

function readTrimmedText(bits: AisBits, startBit: number, maxLength: number): string | null {
  return bits.readText(startBit, maxLength).trim() || null;
}

/** The fields are the distances from the antenna to the bow, the stern, port and starboard. */
function readDimensions(bits: AisBits, startBit: number): Particulars {
  return {
    lengthM: bits.readUnsigned(startBit, 9) + bits.readUnsigned(startBit + 9, 9) || null,
    beamM: bits.readUnsigned(startBit + 18, 6) + bits.readUnsigned(startBit + 24, 6) || null,
  };
}

function readVoyageData(bits: AisBits): Particulars {
  return {
    stationKind: 'classA',
    imoNumber: bits.readUnsigned(40, 30) || null,
    callSign: readTrimmedText(bits, 70, CALL_SIGN_LENGTH),
    name: readTrimmedText(bits, 112, NAME_LENGTH),
    shipTypeCode: bits.readUnsigned(232, 8) || null,
    ...readDimensions(bits, 240),
    draughtM: bits.readUnsigned(294, 8) / 10 || null,
    destination: readTrimmedText(bits, 302, NAME_LENGTH),
  };
}

function readExtendedClassBData(bits: AisBits): Particulars {
  return {
    stationKind: 'classB',
    name: readTrimmedText(bits, 143, NAME_LENGTH),
    shipTypeCode: bits.readUnsigned(263, 8) || null,
    ...readDimensions(bits, 271),
  };
}

function readStaticData(bits: AisBits, mmsi: string): Particulars | null {
  const partNumber = bits.readUnsigned(38, 2);
  if (partNumber === 0) return { name: readTrimmedText(bits, 40, NAME_LENGTH) };
  if (partNumber !== 1) return null;
  // An auxiliary craft sends its parent ship's MMSI in place of dimensions.
  const isAuxiliaryCraft = mmsi.startsWith('98');
  return {
    shipTypeCode: bits.readUnsigned(40, 8) || null,
    callSign: readTrimmedText(bits, 90, CALL_SIGN_LENGTH),
    ...(!isAuxiliaryCraft && readDimensions(bits, 132)),
  };
}

function readAidData(bits: AisBits): Particulars {
  const name = bits.readText(43, NAME_LENGTH) + bits.readText(272, NAME_EXTENSION_LENGTH);
  const hasTimeStamp = bits.readUnsigned(253, 6) < 60;
  return {
    stationKind: 'aid',
    aidTypeCode: bits.readUnsigned(38, 5) || null,
    name: name.trim() || null,
    ...readDimensions(bits, 219),
    // The flag is valid only with a time stamp.
    isOffPosition: hasTimeStamp && bits.readUnsigned(259, 1) === 1,
    isVirtual: bits.readUnsigned(269, 1) === 1,
  };
}

/** Returns null for an unsupported type, and for a position report without a position. */
function readParticulars(
  bits: AisBits,
  messageType: number,
  mmsi: string,
  hasPosition: boolean,
): Particulars | null {
  if (messageType === 5) return readVoyageData(bits);
  if (messageType === 14) return { safetyText: readTrimmedText(bits, 40, SAFETY_TEXT_LENGTH) };
  if (messageType === 19) return readExtendedClassBData(bits);
  if (messageType === 24) return readStaticData(bits, mmsi);
  // A distress beacon transmits before it has a fix, and its status is then all that it reports.
  if (!hasPosition && !mmsi.startsWith('97')) return null;
  if (messageType === 18) return { stationKind: 'classB' };
  if (messageType === AID_TYPE) return readAidData(bits);
  if (messageType === LONG_RANGE_TYPE) return { statusCode: bits.readUnsigned(40, 4) };
  if (messageType < 1 || messageType > 3) return null;
  return { stationKind: 'classA', statusCode: bits.readUnsigned(38, 4) };
}

/** Returns null unless `bits` is a report of a vessel, a distress beacon or an aid to navigation. */
export function decodeAisPayload(
  bits: AisBits,
  type: AisMessage['type'],
  timeMs: number | null,
): AisMessage | null {
  // The shortest message that has content: a safety broadcast of one character.
  if (bits.bitCount < 46) return null;
  const messageType = bits.readUnsigned(0, 6);
  const mmsi = padNumber(bits.readUnsigned(8, 30), MMSI_DIGIT_COUNT);
  const motion = readMotion(bits, messageType);
  const hasPosition = motion !== null && Math.abs(motion.lat) <= 90 && Math.abs(motion.lon) <= 180;
  const particulars = readParticulars(bits, messageType, mmsi, hasPosition);
  if (!particulars) return null;
  const speedStartBit = SPEED_START_BITS[messageType];
  return {
    type,
    mmsi,
    timeMs,
    motion: hasPosition ? motion : null,
    isCoarse: messageType === LONG_RANGE_TYPE,
    isEstimated:
      speedStartBit !== undefined &&
      bits.readUnsigned(speedStartBit + 87, 6) >= MIN_ESTIMATED_SECOND,
    particulars,
  };
}
