// ggencoder cannot be used here: inside a bundle it runs its self-test on import, and throws.
import type { VesselReport } from '../../protocol/feeds/vessels';
import { formatCoordinate } from '../../src/domain/geodesy/formatPosition';
import type { Position } from '../../src/domain/geodesy/position';
import type { AisMessage, AisMotion } from '../../src/domain/nmea/aisMessage';
import { computeChecksum } from '../../src/domain/nmea/createNmeaDecoder';

const UNITS_PER_DEGREE = 600_000;

export type Station = Omit<VesselReport, 'ts'>;

/** `text` is a sentence up to its asterisk. Returns the whole line. */
export function completeSentence(text: string): string {
  const checksum = computeChecksum(text.slice(1)).toString(16).toUpperCase().padStart(2, '0');
  return `${text}*${checksum}\r\n`;
}

function encodePositionFields({ lat, lon }: Position): string {
  const text = `${formatCoordinate(lat, 'lat', 4)},${formatCoordinate(lon, 'lon', 4)}`;
  return text.replace(/°/g, '').replace(/′/g, ',');
}

/** With null, reports that the receiver has no fix. */
export function encodeRmc(motion: Omit<AisMotion, 'headingDeg'> | null): string {
  if (!motion) return completeSentence('$GPRMC,,V,,,,,,,,,,N');
  const velocityFields = `${motion.sogKn ?? ''},${motion.cogDeg ?? ''}`;
  return completeSentence(`$GPRMC,,A,${encodePositionFields(motion)},${velocityFields},,,,A`);
}

export function encodeGga(position: Position): string {
  return completeSentence(`$GPGGA,,${encodePositionFields(position)},1,12,0.8,28.0,M,,M,,`);
}

function packNumber(value: number, bitCount: number): string {
  return (Math.round(value) >>> 0).toString(2).padStart(bitCount, '0').slice(-bitCount);
}

function packText(text: string | null | undefined, length: number): string {
  const paddedText = (text ?? '').padEnd(length, '@');
  return Array.from(paddedText, character => packNumber(character.charCodeAt(0), 6)).join('');
}

function packPosition({ lat, lon }: Position): string {
  return packNumber(lon * UNITS_PER_DEGREE, 28) + packNumber(lat * UNITS_PER_DEGREE, 27);
}

/** Puts the antenna at the stern, on the starboard side. */
function packDimensions({ lengthM, beamM }: Station): string {
  return packNumber((lengthM ?? 0) << 9, 18) + packNumber((beamM ?? 0) << 6, 12);
}

/** `fields` are the bits after the MMSI. Returns the lines of every fragment. */
function encodeAisMessage(
  type: AisMessage['type'],
  messageType: number,
  mmsi: string,
  fields: string[],
): string {
  const bits = [packNumber(messageType, 6), packNumber(Number(mmsi), 32), ...fields].join('');
  const payload = bits.replace(/.{1,6}/g, sextet => {
    const value = parseInt(sextet.padEnd(6, '0'), 2);
    return String.fromCharCode(value + (value < 40 ? 48 : 56));
  });
  const fragments = payload.match(/.{1,60}/g) ?? [];
  const sequenceId = fragments.length > 1 ? '1' : '';
  const lines = fragments.map((fragment, index) => {
    const fillBitCount = index === fragments.length - 1 ? 6 * payload.length - bits.length : 0;
    const header = `!AI${type},${fragments.length},${index + 1},${sequenceId},A`;
    return completeSentence(`${header},${fragment},${fillBitCount}`);
  });
  return lines.join('');
}

export function encodePositionReport(station: Station, type: AisMessage['type'] = 'VDM'): string {
  return encodeAisMessage(type, 1, station.mmsi, [
    packNumber(station.statusCode ?? 15, 4),
    packNumber(-128, 8), // Rate of turn: not available.
    packNumber(10 * (station.sogKn ?? 102.3), 10),
    '0',
    packPosition(station),
    packNumber(10 * (station.cogDeg ?? 360), 12),
    packNumber(station.headingDeg ?? 511, 9),
    packNumber(0, 31),
  ]);
}

export function encodeVoyageData(station: Station): string {
  return encodeAisMessage('VDM', 5, station.mmsi, [
    packNumber(station.imoNumber ?? 0, 32),
    packText(station.callSign, 7),
    packText(station.name, 20),
    packNumber(station.shipTypeCode ?? 0, 8),
    packDimensions(station),
    packNumber(0, 24), // The type of receiver and the ETA.
    packNumber(10 * (station.draughtM ?? 0), 8),
    packText(station.destination, 20),
    '00',
  ]);
}

export function encodeAidReport(station: Station): string {
  return encodeAisMessage('VDM', 21, station.mmsi, [
    packNumber(station.aidTypeCode ?? 0, 5),
    packText(station.name, 20),
    '0',
    packPosition(station),
    packDimensions(station),
    packNumber(0, 20), // The type of receiver, the time stamp and the flags.
    station.isVirtual ? '100' : '000',
  ]);
}

export function encodeSafetyBroadcast(mmsi: string, text: string): string {
  return encodeAisMessage('VDM', 14, mmsi, ['00', packText(text, text.length)]);
}
