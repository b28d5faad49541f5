import { SECOND_MS } from '../../domain/time';
import { isValueOversized, type StorageEntry, type StorageServices } from './storageFormat';
import type { WriteFailure } from './storageStatusSlice';
import { encodeValidatedValue } from './validatedValue';
import { writeTransaction } from './writeTransaction';

export const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Writes queued changes to storage, one batch at a time, and retries failed writes. */
export function createWriteQueue(
  services: StorageServices,
  reportFailure: (failure: WriteFailure | null) => void,
) {
  const pendingChanges = new Map<string, StorageEntry>();
  const oversizedKeys = new Set<string>();
  let isFlushScheduled = false;
  let lastTask: Promise<unknown> = Promise.resolve();
  let writeBarrier: Promise<void> | undefined;

  /** Runs `task` after the write in progress, and delays later writes until it settles. */
  function runExclusiveTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    // The caller handles a rejection of `result`.
    lastTask = Promise.allSettled([result]);
    return result;
  }

  async function writeChanges(changes: StorageEntry[]): Promise<void> {
    const textsByKey: Record<string, string> = {};
    const removedKeys: string[] = [];
    for (const { key, format, data } of changes) {
      oversizedKeys.delete(key);
      if (data === undefined) {
        removedKeys.push(key);
        continue;
      }
      const text = encodeValidatedValue(format, data);
      if (isValueOversized(text)) oversizedKeys.add(key);
      else textsByKey[key] = text;
    }
    await writeTransaction(services, textsByKey, removedKeys);
  }

  async function flushChanges(): Promise<void> {
    try {
      while (pendingChanges.size > 0) {
        if (writeBarrier) await writeBarrier;
        const changes = [...pendingChanges.values()];
        await writeChanges(changes);
        for (const change of changes) {
          if (pendingChanges.get(change.key) === change) pendingChanges.delete(change.key);
        }
      }
      isFlushScheduled = false;
      reportFailure(oversizedKeys.size > 0 ? 'too_large' : null);
    } catch (error) {
      services.logger.logError('storage.write', error);
      setTimeout(() => runExclusiveTask(flushChanges), WRITE_RETRY_DELAY_MS);
      reportFailure('unwritable');
    }
  }

  /** A change whose `data` is undefined removes its key. */
  function enqueueChange(change: StorageEntry): void {
    pendingChanges.set(change.key, change);
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    // The task starts in a microtask, which puts all the actions of one event into one transaction.
    void runExclusiveTask(flushChanges);
  }

  function discardChanges(isDiscardedKey: (key: string) => boolean): void {
    for (const key of [...pendingChanges.keys(), ...oversizedKeys].filter(isDiscardedKey)) {
      pendingChanges.delete(key);
      oversizedKeys.delete(key);
    }
  }

  /** Starts no further batch until `barrier` resolves. */
  function blockWrites(barrier: Promise<void>): void {
    writeBarrier = barrier;
  }

  return { enqueueChange, discardChanges, blockWrites, runExclusiveTask };
}
