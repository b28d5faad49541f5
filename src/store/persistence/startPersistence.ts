import { SECOND_MS } from '../../domain/time';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import type { AppStore } from '../createAppStore';
import { listChanges, type StorageChange } from './listChanges';
import { encodeStoredValue, MAX_VALUE_BYTES, type StorageFormat } from './storageFormat';
import { setWriteFailure, type ReadFailure, type WriteFailure } from './storageStatusSlice';

export const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Writes each change of the store to `storage`, one batch at a time, and retries failed writes. */
export function startPersistence(
  store: AppStore,
  storage: KeyValueStorage,
  formats: readonly StorageFormat[],
  readFailures: readonly ReadFailure[],
): void {
  // These keys still hold data that did not load. Writing to them would destroy it.
  const lockedKeys = new Set(
    readFailures.filter(failure => failure.cause !== 'corrupt').map(failure => failure.key),
  );
  const pendingChanges = new Map<string, StorageChange>();
  const oversizedKeys = new Set<string>();
  let queuedState = store.getState();
  let isFlushScheduled = false;

  async function writeChanges(changes: StorageChange[]): Promise<void> {
    const entries: Record<string, string> = {};
    const removedKeys: string[] = [];
    for (const { key, format, data } of changes) {
      oversizedKeys.delete(key);
      if (data === undefined) {
        removedKeys.push(key);
        continue;
      }
      const text = encodeStoredValue(format, data);
      if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) oversizedKeys.add(key);
      else entries[key] = text;
    }
    if (Object.keys(entries).length > 0) await storage.setMany(entries);
    if (removedKeys.length > 0) await storage.removeMany(removedKeys);
  }

  function reportWriteFailure(failure: WriteFailure | null): void {
    if (store.getState().storageStatus.writeFailure !== failure) {
      store.dispatch(setWriteFailure(failure));
    }
  }

  async function flushChanges(): Promise<void> {
    try {
      while (pendingChanges.size > 0) {
        const changes = [...pendingChanges.values()];
        await writeChanges(changes);
        for (const change of changes) {
          if (pendingChanges.get(change.key) === change) pendingChanges.delete(change.key);
        }
      }
      isFlushScheduled = false;
      reportWriteFailure(oversizedKeys.size > 0 ? 'too_large' : null);
    } catch {
      setTimeout(flushChanges, WRITE_RETRY_DELAY_MS);
      reportWriteFailure('unwritable');
    }
  }

  store.subscribe(() => {
    for (const change of listChanges(formats, queuedState, store.getState())) {
      const isLocked = lockedKeys.has(change.key) || lockedKeys.has(change.format.sliceName);
      if (!isLocked) pendingChanges.set(change.key, change);
    }
    queuedState = store.getState();
    if (pendingChanges.size > 0 && !isFlushScheduled) {
      isFlushScheduled = true;
      // A microtask puts all the actions of one event into one transaction.
      void Promise.resolve().then(flushChanges);
    }
  });
}
