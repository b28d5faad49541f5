import { addLogEntry, logEntrySchema, type LogEntry } from '../../domain/errorLog/logEntry';
import { summarizeError } from '../../domain/errorLog/summarizeError';
import { createObservable } from '../../domain/observable';
import type { LogFile, Logger } from './Logger';

export function createLogger(file: LogFile): Logger {
  const entries = createObservable<readonly LogEntry[]>([]);
  let wasCleared = false;
  let isWriteQueued = false;
  let lastFileTask = loadEntries();

  function addError(operation: string, error: unknown): void {
    const occurrence = { operation, lastOccurredAtMs: Date.now(), occurrenceCount: 1 };
    entries.set(addLogEntry(entries.get(), { ...occurrence, ...summarizeError(error) }));
  }

  async function loadEntries(): Promise<void> {
    try {
      const text = await file.readText();
      if (text === null || wasCleared) return;
      const storedEntries: readonly LogEntry[] = logEntrySchema.array().parse(JSON.parse(text));
      // `entries` holds what was logged during the read.
      entries.set(entries.get().reduceRight(addLogEntry, storedEntries));
    } catch (error) {
      addError('log.read', error);
    }
  }

  async function writeEntries(): Promise<void> {
    isWriteQueued = false;
    try {
      await file.writeText(JSON.stringify(entries.get()));
    } catch (error) {
      // Not followed by `queueWrite`, which would loop while the device is full.
      addError('log.write', error);
    }
  }

  function queueWrite(): void {
    if (isWriteQueued) return;
    isWriteQueued = true;
    lastFileTask = lastFileTask.then(writeEntries);
  }

  return {
    logError(operation, error) {
      addError(operation, error);
      queueWrite();
    },
    getEntries: entries.get,
    subscribe: entries.subscribe,
    clearEntries() {
      wasCleared = true;
      entries.set([]);
      queueWrite();
    },
    flushEntries: () => lastFileTask,
  };
}
