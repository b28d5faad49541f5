import { parseCsvRoute } from './parseCsvRoute';
import { parseXmlRoute } from './parseXmlRoute';
import { MAX_ROUTE_FILE_BYTES, type RouteFileResult } from './routeFile';

/** What remains of another encoding, or of a binary file, after decoding as UTF-8. */
const UNDECODED_CHARACTERS = ['\ufffd', '\0'];

/** Reads GPX, RTZ or CSV, recognized by content. It returns the whole route or the first error. */
export function parseRouteFile(text: string): RouteFileResult {
  if (text.length > MAX_ROUTE_FILE_BYTES) return { ok: false, errorCode: 'too_large' };
  if (UNDECODED_CHARACTERS.some(character => text.includes(character))) {
    return { ok: false, errorCode: 'not_utf8' };
  }
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, errorCode: 'no_waypoints' };
  return trimmedText.startsWith('<') ? parseXmlRoute(trimmedText) : parseCsvRoute(text);
}
