// A value that start-up waits for is validated when it is written, and marked with the schemas that
// it passed. Start-up then loads it without zod.
import { APP_VERSION } from '../../config/appVersion';
import type { ParseResult } from '../../domain/parseResult';
import { decodeStoredValue, encodeStoredValue, type StorageFormat } from './storageFormat';

/** Changes with any stored schema, also within one release. A test gives its expected value. */
export const SCHEMAS_CHECKSUM = 191887253;

function buildMarkedPrefix({ version }: StorageFormat): string {
  return `{"version":${version},"validatedBy":"${APP_VERSION}/${SCHEMAS_CHECKSUM}","data":`;
}

export function isValidatedOnWrite({ layout, startUpValueCount }: StorageFormat): boolean {
  return layout !== 'archive' && startUpValueCount !== 0;
}

/** Returns the text to store. Invalid `data` is left unmarked, so that the next load reports it. */
export function encodeValidatedValue(format: StorageFormat, data: unknown): string {
  const text = encodeStoredValue(format, data);
  if (!isValidatedOnWrite(format)) return text;
  const result = decodeStoredValue(format, text);
  return result.ok ? `${buildMarkedPrefix(format)}${JSON.stringify(result.value)}}` : text;
}

/** Succeeds only if `text` is JSON that passed the current schemas when it was written. */
export function decodeValidatedValue(
  format: StorageFormat,
  text: string,
): ParseResult<unknown, 'unmarked' | 'corrupt'> {
  if (!text.startsWith(buildMarkedPrefix(format))) return { ok: false, errorCode: 'unmarked' };
  try {
    return { ok: true, value: JSON.parse(text).data };
  } catch (error) {
    return { ok: false, errorCode: 'corrupt', cause: error };
  }
}
