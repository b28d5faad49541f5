// A value that start-up waits for is validated when it is written, and marked with the schemas that
// it passed. Start-up then loads it without zod.
import { APP_VERSION } from '../../config/appVersion';
import type { ParseResult } from '../../domain/parseResult';
import {
  encodeStoredValue,
  getFormatSchema,
  isValueOversized,
  type StorageFormat,
} from './storageFormat';

/** Changes with any stored schema, also within one release. A test gives its expected value. */
export const SCHEMAS_CHECKSUM = 4051931226;

function buildMarkedPrefix({ version }: StorageFormat): string {
  return `{"version":${version},"validatedBy":"${APP_VERSION}/${SCHEMAS_CHECKSUM}","data":`;
}

export function isValidatedOnWrite({ layout, startUpValueCount }: StorageFormat): boolean {
  return layout !== 'archive' && startUpValueCount !== 0;
}

/** Also fails if a refinement throws, which must not fail the write. */
function buildMarkedText(format: StorageFormat, data: unknown): ParseResult<string, 'invalid'> {
  try {
    const json = JSON.stringify(getFormatSchema(format).parse(data));
    return { ok: true, value: `${buildMarkedPrefix(format)}${json}}` };
  } catch (error) {
    return { ok: false, errorCode: 'invalid', cause: error };
  }
}

/**
 * Returns the text to store. A marked text holds the schema's output, which is what validation would
 * load. Invalid `data` is stored whole and unmarked, so that the next load recovers and reports it.
 */
export function encodeValidatedValue(format: StorageFormat, data: unknown): string {
  const result = isValidatedOnWrite(format) ? buildMarkedText(format, data) : undefined;
  // The mark must not take a value above MAX_VALUE_BYTES.
  if (result?.ok && !isValueOversized(result.value)) return result.value;
  return encodeStoredValue(format, data);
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
