import { SECOND_MS } from '../../../src/domain/time';
import { decodeAisPayload, type AisPayload } from './decodeAisPayload';

/** Leaves out a tag block and any fields after the checksum. VDO is the station's own vessel. */
const SENTENCE_PATTERN =
  /!([A-Z]{2}VDM,([1-9]),([1-9]),(\d?,[AB12]?),([0-W`-w]+),\d)\*([\dA-Fa-f]{2})/;
const TAG_TIME_PATTERN = /^\\(?:[^\\]*,)?c:(\d+)/;
/** A larger tag time is in milliseconds, because in seconds it would be after the year 5000. */
const MAX_TAG_TIME_S = 1e11;

export interface AisMessage extends AisPayload {
  /** From the tag block, if there is one. */
  timeMs: number | null;
}

function parseTagTimeMs(line: string): number | null {
  const time = Number(TAG_TIME_PATTERN.exec(line)?.[1]);
  if (!time) return null;
  return time > MAX_TAG_TIME_S ? time : time * SECOND_MS;
}

function computeChecksum(body: string): number {
  return [...body].reduce((checksum, character) => checksum ^ character.charCodeAt(0), 0);
}

/** Returns a decoder of one stream's NMEA 0183 lines, which gives each vessel message once. */
export function createAisDecoder(): (line: string) => AisMessage | null {
  // Fragments of different messages interleave. The pattern bounds the number of keys.
  const fragmentsByKey = new Map<string, string[]>();

  return line => {
    const match = SENTENCE_PATTERN.exec(line);
    if (!match) return null;
    const [
      ,
      body = '',
      fragmentCount,
      fragmentNumber,
      sequenceAndChannel,
      fragment = '',
      checksum = '',
    ] = match;
    if (computeChecksum(body) !== parseInt(checksum, 16)) return null;

    const key = `${fragmentCount},${sequenceAndChannel}`;
    const earlierFragments = fragmentNumber === '1' ? [] : (fragmentsByKey.get(key) ?? []);
    const fragments = [...earlierFragments, fragment];
    if (fragments.length !== Number(fragmentNumber)) return null;
    fragmentsByKey.set(key, fragments);
    if (fragmentNumber !== fragmentCount) return null;

    const payload = decodeAisPayload(fragments.join(''));
    return payload && { ...payload, timeMs: parseTagTimeMs(line) };
  };
}
