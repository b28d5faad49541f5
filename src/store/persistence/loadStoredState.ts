import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { decodeStoredValue, parseStorageKey, type StorageFormat } from './storageFormat';
import type { ReadFailure } from './storageStatusSlice';

export interface StoredState {
  /** The slices that loaded, by name. */
  slices: Record<string, unknown>;
  readFailures: ReadFailure[];
}

type ReadResult = { value: unknown } | { cause: ReadFailure['cause'] };

async function readValue(
  storage: KeyValueStorage,
  key: string,
  format: StorageFormat,
): Promise<ReadResult> {
  if (format.layout === 'archive') return { value: null };
  try {
    const text = (await storage.getItem(key)) ?? '';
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
      readFailures: formats.map(({ sliceName, dataKind }) => ({
        key: sliceName,
        dataKind,
        cause: 'unreadable',
      })),
    };
  }

  const { slices, readFailures }: StoredState = { slices: {}, readFailures: [] };
  async function loadKey(key: string): Promise<void> {
    const { sliceName, shardId } = parseStorageKey(key);
    const format = formats.find(candidate => candidate.sliceName === sliceName);
    if (!format) return;
    const result = await readValue(storage, key, format);
    if ('cause' in result) readFailures.push({ key, dataKind: format.dataKind, ...result });
    else if (format.layout === 'single') slices[sliceName] = result.value;
    else slices[sliceName] = Object.assign(slices[sliceName] ?? {}, { [shardId]: result.value });
  }

  await Promise.all(keys.map(loadKey));
  return { slices, readFailures };
}
