import { completeTask, scaleProgress, type Task } from '../task';
import { extractRouteText } from './extractRouteText';
import { parseCsvRoute } from './parseCsvRoute';
import { parseXmlRoute } from './parseXmlRoute';
import { MAX_ROUTE_FILE_BYTES, type RouteFileResult } from './routeFile';

/** What remains of another encoding, or of a binary file, after decoding as UTF-8. */
const UNDECODED_CHARACTERS = ['\ufffd', '\0'];
const EXTRACTION_PROGRESS_FRACTION = 0.2;

/** `parseRouteFile` in steps. */
export function* parseRouteText(text: string): Task<RouteFileResult> {
  if (text.length > MAX_ROUTE_FILE_BYTES) return { ok: false, errorCode: 'too_large' };
  if (UNDECODED_CHARACTERS.some(character => text.includes(character))) {
    return { ok: false, errorCode: 'not_utf8' };
  }
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, errorCode: 'no_waypoints' };
  return yield* trimmedText.startsWith('<') ? parseXmlRoute(trimmedText) : parseCsvRoute(text);
}

/** Reads RTZP or KMZ. */
export function* parseRouteArchive(bytes: Uint8Array): Task<RouteFileResult> {
  const text = yield* scaleProgress(extractRouteText(bytes), 0, EXTRACTION_PROGRESS_FRACTION);
  if (!text.ok) return text;
  return yield* scaleProgress(parseRouteText(text.value), EXTRACTION_PROGRESS_FRACTION, 1);
}

/**
 * Reads GPX, RTZ, KML or delimited text, recognized by content. It returns the whole route, the
 * first error, or `multiple_routes` with the routes to choose from.
 */
export function parseRouteFile(text: string): RouteFileResult {
  return completeTask(parseRouteText(text));
}
