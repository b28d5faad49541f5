import type { LogEntry } from './logEntry';
import { formatErrorSummary } from './summarizeError';

function formatEntry(entry: LogEntry): string {
  // UTC, because a local offset would reveal the user's region.
  const time = new Date(entry.lastOccurredAtMs).toISOString();
  return `${time} ${entry.operation} (${entry.occurrenceCount}x)\n${formatErrorSummary(entry)}`;
}

/** Returns the text of the file that the user shares. */
export function formatErrorLog(heading: string, entries: readonly LogEntry[]): string {
  return `${[heading, ...entries.map(formatEntry)].join('\n\n')}\n`;
}
