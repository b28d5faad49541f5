import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import type { ParseResult } from '../parseResult';
import { scaleProgress, type Task } from '../task';
import { MAX_ROUTE_FILE_BYTES } from './routeFile';

/** macOS adds a metadata file `._<name>` for each file that it compresses. */
const ROUTE_ENTRY_NAME = /(?:^|\/)(?!\._)[^/]*\.(?:rtz|kml)$/i;
/** Deflate expands up to 1,000 times, so this bounds one step's output at 0.5 MB. */
const CHUNK_SIZE_BYTES = 500;
const DECODING_STEP_BYTES = 32_768;
const MAX_CONTINUATION_BYTE_COUNT = 3;
const INFLATION_PROGRESS_FRACTION = 0.5;

type ArchiveErrorCode = 'too_large' | 'malformed' | 'no_route_in_archive';

/** Returns the offset of the UTF-8 sequence that contains the byte at `offset`. */
function findSequenceStart(bytes: Uint8Array, offset: number): number {
  const isContinuationByte = (index: number) => ((bytes[index] ?? 0) & 0xc0) === 0x80;
  let startOffset = offset;
  while (offset - startOffset < MAX_CONTINUATION_BYTE_COUNT && isContinuationByte(startOffset))
    startOffset--;
  return startOffset;
}

/** Hermes has no `TextDecoder`, and fflate's substitute accepts bytes that are not UTF-8. */
function* decodeUtf8(bytes: Uint8Array): Task<ParseResult<string, 'not_utf8'>> {
  const parts: string[] = [];
  try {
    for (let offset = 0; offset < bytes.length;) {
      const endOffset = findSequenceStart(bytes, offset + DECODING_STEP_BYTES);
      parts.push(decodeURIComponent(escape(strFromU8(bytes.subarray(offset, endOffset), true))));
      yield offset / bytes.length;
      offset = endOffset;
    }
  } catch (error) {
    return { ok: false, errorCode: 'not_utf8', cause: error };
  }
  return { ok: true, value: parts.join('') };
}

function concatenateBytes(chunks: readonly Uint8Array[], sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function* inflateRouteEntry(bytes: Uint8Array): Task<ParseResult<Uint8Array, ArchiveErrorCode>> {
  const entry = { isFound: false, isComplete: false, sizeBytes: 0, chunks: [] as Uint8Array[] };
  const archive = new Unzip(file => {
    if (entry.isFound || !ROUTE_ENTRY_NAME.test(file.name)) return;
    entry.isFound = true;
    file.ondata = (error, data, isFinal) => {
      if (error) throw error;
      entry.sizeBytes += data.length;
      entry.chunks.push(data);
      entry.isComplete = isFinal;
    };
    file.start();
  });
  archive.register(UnzipInflate);

  try {
    for (let offset = 0; offset < bytes.length && !entry.isComplete; offset += CHUNK_SIZE_BYTES) {
      const endOffset = offset + CHUNK_SIZE_BYTES;
      archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
      if (entry.sizeBytes > MAX_ROUTE_FILE_BYTES) return { ok: false, errorCode: 'too_large' };
      yield offset / bytes.length;
    }
  } catch (error) {
    return { ok: false, errorCode: 'malformed', cause: error };
  }
  if (entry.isComplete) return { ok: true, value: concatenateBytes(entry.chunks, entry.sizeBytes) };
  return { ok: false, errorCode: entry.isFound ? 'malformed' : 'no_route_in_archive' };
}

/** Returns the first RTZ or KML file of an RTZP or KMZ archive. Attachments are not decompressed. */
export function* extractRouteText(
  bytes: Uint8Array,
): Task<ParseResult<string, ArchiveErrorCode | 'not_utf8'>> {
  const entry = yield* scaleProgress(inflateRouteEntry(bytes), 0, INFLATION_PROGRESS_FRACTION);
  if (!entry.ok) return entry;
  return yield* scaleProgress(decodeUtf8(entry.value), INFLATION_PROGRESS_FRACTION, 1);
}
