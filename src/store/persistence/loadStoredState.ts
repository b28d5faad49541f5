import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { isLegacyEntry } from '../preferences/legacySettings';
import {
  assembleSlices,
  decodeStoredValue,
  findKeyFormat,
  TOMBSTONE,
  type StorageEntry,
  type StorageFormat,
} from './storageFormat';
import type { ReadFailure } from './storageStatusSlice';

export interface StoredState {
  /** The slices that loaded, by name. */
  slices: Record<string, unknown>;
  legacyEntries: StorageEntry[];
  readFailures: ReadFailure[];
}

type ReadResult = { value: unknown } | { cause: ReadFailure['cause'] };

/** Returns null for a tombstone. */
async function readValue(
  storage: KeyValueStorage,
  key: string,
  format: StorageFormat,
): Promise<ReadResult | null> {
  if (format.layout === 'archive') return { value: null };
  try {
    const text = (await storage.getItem(key)) ?? '';
    if (text === TOMBSTONE) return null;
    const result = decodeStoredValue(format, text);
    if (result.ok) return { value: result.value };
    if (result.errorCode === 'corrupt') {
      await storage.setMany({ [`recovery/${key}/${Date.now()}`]: text });
      await storage.removeMany([key]);
    }
    return { cause: result.errorCode };
  } catch {
    return { cause: 'unreadable' };
  }
}

/**
 * Reads every stored slice. A corrupt value moves to a recovery key. Any other value that fails
 * stays where it is, and `startPersistence` does not write to its key.
 */
export async function loadStoredState(
  storage: KeyValueStorage,
  formats: readonly StorageFormat[],
): Promise<StoredState> {
  const keys = await storage.getAllKeys().catch(() => null);
  if (!keys) {
    return {
      slices: {},
      legacyEntries: [],
      readFailures: formats.map(({ sliceName, dataKind }) => ({
        key: sliceName,
        dataKind,
        cause: 'unreadable',
      })),
    };
  }

  const entries: StorageEntry[] = [];
  const readFailures: ReadFailure[] = [];
  async function loadKey(key: string): Promise<void> {
    const format = findKeyFormat(formats, key);
    const result = format && (await readValue(storage, key, format));
    if (!result) return;
    if ('cause' in result) readFailures.push({ key, dataKind: format.dataKind, ...result });
    else entries.push({ key, format, data: result.value });
  }

  await Promise.all(keys.map(loadKey));
  return {
    slices: assembleSlices(entries.filter(entry => !isLegacyEntry(entry))),
    legacyEntries: entries.filter(isLegacyEntry),
    readFailures,
  };
}
