import type { LogEntry } from '../../domain/errorLog/logEntry';

/** Such as 'backup.export'. It is stored verbatim, so it must never contain user data. */
export type OperationName = `${string}.${string}`;

/** A bounded error log that stays on the device. No method throws or rejects. */
export interface Logger {
  /** Records a redacted summary of `error`, which may be any thrown value. */
  logError(operation: OperationName, error: unknown): void;
  /** Newest first. Returns the same array until the log changes. */
  getEntries(): readonly LogEntry[];
  /** Calls `listener` after each change. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  clearEntries(): void;
  /** Resolves once the stored entries have loaded and every pending write has settled. */
  flushEntries(): Promise<void>;
}

/** Where a `Logger` keeps its entries between launches. */
export interface LogFile {
  /** Resolves with null if the file does not exist. */
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}
