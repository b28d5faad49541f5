import { z } from 'zod';

const MAX_LOG_ENTRY_COUNT = 100;

const errorSummarySchema = z.object({
  /** The name, code and redacted message of the error and of its causes. */
  description: z.string(),
  stackFrames: z.array(z.string()),
});

export const logEntrySchema = errorSummarySchema.extend({
  operation: z.string(),
  lastOccurredAtMs: z.number(),
  occurrenceCount: z.int().positive(),
});

export type ErrorSummary = z.infer<typeof errorSummarySchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;

/** Equal for the occurrences of one error, and therefore unique within a log. */
export function getErrorKey({ operation, description, stackFrames }: LogEntry): string {
  return [operation, description, stackFrames[0]].join('\n');
}

/**
 * Returns `entries`, which are newest first, with `entry` in front. A repeated error increments its
 * `occurrenceCount`, so that a retry loop cannot evict the other entries.
 */
export function addLogEntry(entries: readonly LogEntry[], entry: LogEntry): readonly LogEntry[] {
  const duplicate = entries.find(other => getErrorKey(other) === getErrorKey(entry));
  const occurrenceCount = entry.occurrenceCount + (duplicate?.occurrenceCount ?? 0);
  const otherEntries = entries.filter(other => other !== duplicate);
  return [{ ...entry, occurrenceCount }, ...otherEntries].slice(0, MAX_LOG_ENTRY_COUNT);
}
