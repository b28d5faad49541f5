import { SECOND_MS } from '../time';
import { AisBits } from './AisBits';
import type { AisMessage } from './aisMessage';
import { MAX_LINE_LENGTH } from './createLineSplitter';
import { decodeAisPayload } from './decodeAisPayload';
import { decodeInstrumentFields, type InstrumentMessage } from './decodeInstrumentFields';

// Both patterns leave out a tag block, any fields after the checksum, and a preceding sentence that
// was cut short. Navico GoFree adds a field after the fill bits.
const AIS_PATTERN =
  /!([A-Z]{2}VD[MO],[1-9],[1-9],(\d?,[AB12]?),([0-W`-w]+),([0-5])(?:,\d)?)\*([\dA-Fa-f]{2})/;
/** A talker that starts with P is proprietary: PGRMC is not an RMC. */
const INSTRUMENT_PATTERN = /\$([A-OQ-Z][A-Z\d][A-Z]{3},[^$!*]*)\*([\dA-Fa-f]{2})/;
const TAG_TIME_PATTERN = /^\\(?:[^\\]*,)?c:(\d+)/;
/** A larger tag time is in milliseconds, because in seconds it would be after the year 5000. */
const MAX_TAG_TIME_S = 1e11;
/** Sequence numbers repeat, so a fragment that comes later than this belongs to another message. */
const MAX_FRAGMENT_GAP_LINE_COUNT = 100;

export type NmeaMessage = AisMessage | InstrumentMessage;

interface PartialMessage {
  payload: string;
  fragmentCount: number;
  lineNumber: number;
}

/** Returns the XOR of `body`, the text between a sentence's first character and its asterisk. */
export function computeChecksum(body: string): number {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) checksum ^= body.charCodeAt(index);
  return checksum;
}

function parseTagTimeMs(line: string): number | null {
  const time = line[0] === '\\' && Number(TAG_TIME_PATTERN.exec(line)?.[1]);
  if (!time) return null;
  return time > MAX_TAG_TIME_S ? time : time * SECOND_MS;
}

function decodeInstrumentLine(line: string): InstrumentMessage | null {
  const [, body, checksum = ''] = INSTRUMENT_PATTERN.exec(line) ?? [];
  if (!body || computeChecksum(body) !== parseInt(checksum, 16)) return null;
  return decodeInstrumentFields(body.split(','));
}

/**
 * Returns a decoder of one stream's NMEA 0183 lines. It gives each message once, and null for a
 * fragment and for a line that is corrupt, has no checksum or is of another type.
 */
export function createNmeaDecoder(): (line: string) => NmeaMessage | null {
  // Fragments of different messages interleave. The pattern bounds the number of keys.
  const partialMessages = new Map<string, PartialMessage>();
  let lineNumber = 0;

  /** Returns the payload so far, or null if the fragment before `fragmentNumber` is missing. */
  function appendFragment(key: string, fragmentNumber: number, fragment: string): string | null {
    const earlier = partialMessages.get(key);
    partialMessages.delete(key);
    const isContinuation =
      earlier?.fragmentCount === fragmentNumber - 1 &&
      lineNumber - earlier.lineNumber <= MAX_FRAGMENT_GAP_LINE_COUNT;
    if (fragmentNumber > 1 && !isContinuation) return null;
    const payload = isContinuation ? earlier.payload + fragment : fragment;
    partialMessages.set(key, { payload, fragmentCount: fragmentNumber, lineNumber });
    return payload;
  }

  return line => {
    if (line.length > MAX_LINE_LENGTH) return null;
    lineNumber++;
    const match = AIS_PATTERN.exec(line);
    if (!match) return decodeInstrumentLine(line);
    const {
      1: body = '',
      2: sequenceAndChannel,
      3: fragment = '',
      4: fillBitCount,
      5: checksum = '',
    } = match;
    if (computeChecksum(body) !== parseInt(checksum, 16)) return null;

    // The body starts as "AIVDM,2,1,".
    const type = body[4] === 'O' ? 'VDO' : 'VDM';
    const fragmentCount = body[6];
    const fragmentNumber = body[8];
    const payload =
      fragmentCount === '1'
        ? fragment
        : appendFragment(
            `${type},${fragmentCount},${sequenceAndChannel}`,
            Number(fragmentNumber),
            fragment,
          );
    if (payload === null || fragmentNumber !== fragmentCount) return null;
    const bits = new AisBits(payload, Number(fillBitCount));
    return decodeAisPayload(bits, type, parseTagTimeMs(line));
  };
}
