import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { encodeStoredValue, TOMBSTONE, type StorageEntry } from './storageFormat';

/**
 * Writes `textsByKey` and removes `removedKeys` atomically. A transaction of `storage` cannot both
 * write and remove, so it overwrites each removed key with a tombstone.
 */
export async function writeTransaction(
  storage: KeyValueStorage,
  textsByKey: Record<string, string>,
  removedKeys: string[],
): Promise<void> {
  const tombstonesByKey = Object.fromEntries(removedKeys.map(key => [key, TOMBSTONE]));
  const allTextsByKey = { ...textsByKey, ...tombstonesByKey };
  if (Object.keys(allTextsByKey).length > 0) await storage.setMany(allTextsByKey);
  // A tombstone reads as absent, so the transaction is complete even if this fails.
  if (removedKeys.length > 0) await storage.removeMany(removedKeys).catch(() => undefined);
}

/** Replaces every value whose key passes `isReplacedKey` with `entries`, in one transaction. */
export async function replaceStoredValues(
  storage: KeyValueStorage,
  entries: readonly StorageEntry[],
  isReplacedKey: (key: string) => boolean,
): Promise<void> {
  const textsByKey = Object.fromEntries(
    entries.map(({ key, format, data }) => [key, encodeStoredValue(format, data)]),
  );
  const storedKeys = await storage.getAllKeys();
  const surplusKeys = storedKeys.filter(key => isReplacedKey(key) && !(key in textsByKey));
  await writeTransaction(storage, textsByKey, surplusKeys);
}
