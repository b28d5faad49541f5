import { TOMBSTONE, type StorageEntry, type StorageServices } from './storageFormat';
import { encodeValidatedValue } from './validatedValue';

/**
 * Writes `textsByKey` and removes `removedKeys` atomically. A transaction of `storage` cannot both
 * write and remove, so it overwrites each removed key with a tombstone.
 */
export async function writeTransaction(
  { storage, logger }: StorageServices,
  textsByKey: Record<string, string>,
  removedKeys: string[],
): Promise<void> {
  const tombstonesByKey = Object.fromEntries(removedKeys.map(key => [key, TOMBSTONE]));
  const allTextsByKey = { ...textsByKey, ...tombstonesByKey };
  if (Object.keys(allTextsByKey).length > 0) await storage.setMany(allTextsByKey);
  if (removedKeys.length === 0) return;
  // A tombstone reads as absent, so the transaction is complete even if this fails.
  await storage.removeMany(removedKeys).catch(error => logger.logError('storage.remove', error));
}

/** Replaces every value whose key passes `isReplacedKey` with `entries`, in one transaction. */
export async function replaceStoredValues(
  services: StorageServices,
  entries: readonly StorageEntry[],
  isReplacedKey: (key: string) => boolean,
): Promise<void> {
  const textsByKey = Object.fromEntries(
    entries.map(({ key, format, data }) => [key, encodeValidatedValue(format, data)]),
  );
  const storedKeys = await services.storage.getAllKeys();
  const surplusKeys = storedKeys.filter(key => isReplacedKey(key) && !(key in textsByKey));
  await writeTransaction(services, textsByKey, surplusKeys);
}
