import type { z } from 'zod';
import type { Position } from '../geodesy/position';
import type { Receiver } from '../location/observedFix';
import { memoizeByObject } from '../memoizeByObject';
import { getEvidenceKey, type Evidence } from './evidence';
import type { interferenceEntrySchema } from './interferenceLogSchema';

export const MAX_ENTRY_COUNT = 200;

export type InterferenceEntry = z.infer<typeof interferenceEntrySchema>;

export interface Observation {
  evidence: Evidence[];
  timeMs: number;
  position: Position | null;
}

/** Every fix reads the log several times, and it seldom changes. */
const summarizeLog = memoizeByObject((log: readonly InterferenceEntry[]) => {
  const latestJumpsMs: Partial<Record<Receiver, number>> = {};
  for (const { evidence, startMs } of log) {
    if (evidence.kind === 'jump') latestJumpsMs[evidence.receiver] ??= startMs;
  }
  const currentEvidence = log.filter(entry => entry.endMs === null).map(entry => entry.evidence);
  return { currentEvidence, latestJumpsMs };
});

/** `log` must not be mutated afterwards. */
export function listCurrentEvidence(log: readonly InterferenceEntry[]): Evidence[] {
  return summarizeLog(log).currentEvidence;
}

/** Returns null for an open or interrupted entry, and for a jump, which has no duration. */
export function getMeasuredEndMs({ evidence, startMs, endMs }: InterferenceEntry): number | null {
  return evidence.kind === 'jump' || endMs === startMs ? null : endMs;
}

export function findLatestJumpMs(
  log: readonly InterferenceEntry[],
  receiver: Receiver,
): number | undefined {
  return summarizeLog(log).latestJumpsMs[receiver];
}

/** Tells whether the open entries of `log` are exactly the conditions in `evidence`. */
export function isLogCurrent(log: readonly InterferenceEntry[], evidence: Evidence[]): boolean {
  const openKeys = listCurrentEvidence(log).map(getEvidenceKey);
  return (
    openKeys.length === evidence.length &&
    evidence.every(item => openKeys.includes(getEvidenceKey(item)))
  );
}

/** Opens an entry for each new condition and closes those that have ended. The newest is first. */
export function applyObservation(
  log: readonly InterferenceEntry[],
  { evidence, timeMs, position }: Observation,
): InterferenceEntry[] {
  const observedKeys = evidence.map(getEvidenceKey);
  const openKeys = listCurrentEvidence(log).map(getEvidenceKey);
  const newEntries = evidence
    .filter(item => !openKeys.includes(getEvidenceKey(item)))
    .map(item => ({ evidence: item, startMs: timeMs, endMs: null, position }));
  const earlierEntries = log.map(entry => {
    const hasEnded = entry.endMs === null && !observedKeys.includes(getEvidenceKey(entry.evidence));
    return hasEnded ? { ...entry, endMs: Math.max(entry.startMs, timeMs) } : entry;
  });
  return [...newEntries, ...earlierEntries].slice(0, MAX_ENTRY_COUNT);
}
