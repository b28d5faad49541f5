import type { z } from 'zod';
import type { Position } from '../geodesy/position';
import type { Receiver } from '../location/observedFix';
import { getEvidenceKey, type Evidence } from './evidence';
import type { interferenceEntrySchema } from './interferenceLogSchema';

export const MAX_ENTRY_COUNT = 200;

export type InterferenceEntry = z.infer<typeof interferenceEntrySchema>;

export interface Observation {
  evidence: Evidence[];
  timeMs: number;
  position: Position | null;
}

export function listCurrentEvidence(log: readonly InterferenceEntry[]): Evidence[] {
  return log.filter(entry => entry.endMs === null).map(entry => entry.evidence);
}

/** Returns null for an open or interrupted entry, and for a jump, which has no duration. */
export function getMeasuredEndMs({ evidence, startMs, endMs }: InterferenceEntry): number | null {
  return evidence.kind === 'jump' || endMs === startMs ? null : endMs;
}

export function findLatestJumpMs(
  log: readonly InterferenceEntry[],
  receiver: Receiver,
): number | undefined {
  return log.find(({ evidence }) => evidence.kind === 'jump' && evidence.receiver === receiver)
    ?.startMs;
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
