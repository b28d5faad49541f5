import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import type { ParseResult } from '../parseResult';
import type { Task } from '../task';
import { MAX_ROUTE_FILE_BYTES } from './routeFile';

/** macOS adds a metadata file `._<name>` for each file that it compresses. */
const ROUTE_ENTRY_NAME = /(?:^|\/)(?!\._)[^/]*\.(?:rtz|kml)$/i;
/** Deflate expands up to 1,000 times, so this bounds one step's output at 0.5 MB. */
const CHUNK_SIZE_BYTES = 500;

type ExtractionResult = ParseResult<
  string,
  'too_large' | 'malformed' | 'not_utf8' | 'no_route_in_archive'
>;

/** Hermes has no `TextDecoder`, and fflate's substitute accepts bytes that are not UTF-8. */
function decodeUtf8(percentEncodedBytes: string): ExtractionResult {
  try {
    return { ok: true, value: decodeURIComponent(percentEncodedBytes) };
  } catch (error) {
    return { ok: false, errorCode: 'not_utf8', cause: error };
  }
}

/** Returns the first RTZ or KML file of an RTZP or KMZ archive. Attachments are not decompressed. */
export function* extractRouteText(bytes: Uint8Array): Task<ExtractionResult> {
  const entry = { isFound: false, isComplete: false, sizeBytes: 0, chunks: [] as string[] };
  const archive = new Unzip(file => {
    if (entry.isFound || !ROUTE_ENTRY_NAME.test(file.name)) return;
    entry.isFound = true;
    file.ondata = (error, data, isFinal) => {
      if (error) throw error;
      entry.sizeBytes += data.length;
      entry.chunks.push(escape(strFromU8(data, true)));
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
  if (entry.isComplete) return decodeUtf8(entry.chunks.join(''));
  return { ok: false, errorCode: entry.isFound ? 'malformed' : 'no_route_in_archive' };
}
