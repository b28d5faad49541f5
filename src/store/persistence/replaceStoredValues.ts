import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { encodeStoredValue, TOMBSTONE, type StorageEntry } from './storageFormat';

/**
 * Replaces every value whose key passes `isReplacedKey` with `entries`, in one transaction. A
 * transaction cannot both write and remove, so it overwrites each surplus key with a tombstone.
 */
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
  for (const key of surplusKeys) textsByKey[key] = TOMBSTONE;
  await storage.setMany(textsByKey);
  // A tombstone reads as absent, so the replacement is complete even if this fails.
  await storage.removeMany(surplusKeys).catch(() => undefined);
}
