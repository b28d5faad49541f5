import type { ParseResult } from '../../domain/parseResult';
import {
  decodeStoredValue,
  encodeStoredValue,
  TOMBSTONE,
  type StorageFormat,
  type StorageServices,
} from './storageFormat';
import type { ReadFailure } from './storageStatusSlice';
import { decodeValidatedValue } from './validatedValue';
import { writeTransaction } from './writeTransaction';

const READ_ATTEMPT_COUNT = 3;

interface StoredValue {
  /** Undefined if the key is absent, or if nothing of its value loaded. */
  data?: unknown;
  failure?: ReadFailure;
  /** True if the value is valid, but had to be validated. */
  isUnmarked?: boolean;
}

/** Calls `read` up to `READ_ATTEMPT_COUNT` times, without a delay, because start-up waits for it. */
export async function retryRead<Value>(
  { logger }: StorageServices,
  read: () => Promise<Value>,
): Promise<ParseResult<Value, 'unreadable'>> {
  for (let attemptIndex = 0; attemptIndex < READ_ATTEMPT_COUNT; attemptIndex++) {
    try {
      return { ok: true, value: await read() };
    } catch (error) {
      logger.logError('storage.read', error);
    }
  }
  return { ok: false, errorCode: 'unreadable' };
}

/**
 * Reads and decodes one value. A corrupt value is copied to a recovery key and replaced by its valid
 * items. Any other value that fails stays as it is.
 */
export async function readStoredValue(
  services: StorageServices,
  key: string,
  format: StorageFormat,
): Promise<StoredValue> {
  const { dataKind } = format;
  const readResult = await retryRead(services, () => services.storage.getItem(key));
  if (!readResult.ok) return { failure: { key, dataKind, cause: 'unreadable' } };
  const text = readResult.value;
  if (text === null || text === TOMBSTONE) return {};

  const markedResult = decodeValidatedValue(format, text);
  if (markedResult.ok) return { data: markedResult.value };

  const result = decodeStoredValue(format, text);
  if (result.ok) return { data: result.value, isUnmarked: true };
  if (result.errorCode !== 'corrupt')
    return { failure: { key, dataKind, cause: result.errorCode } };

  services.logger.logError('storage.decode', result.cause);
  const { validItems: data } = result;
  const textsByKey = { [`recovery/${key}/${Date.now()}`]: text };
  if (data !== undefined) textsByKey[key] = encodeStoredValue(format, data);
  try {
    await writeTransaction(services, textsByKey, data === undefined ? [key] : []);
    return { data, failure: { key, dataKind, cause: 'corrupt' } };
  } catch (error) {
    services.logger.logError('storage.writeRecoveryCopy', error);
    return { failure: { key, dataKind, cause: 'unreadable' } };
  }
}
