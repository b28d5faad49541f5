import { isReceiverSuspect } from '../interference/evidence';
import {
  findLatestJumpMs,
  listCurrentEvidence,
  type InterferenceEntry,
} from '../interference/interferenceLog';
import { computeReckonedFix, type Reckoning } from './deadReckoning';
import type { Fix } from './fix';
import { RECEIVERS, type ObservedFix, type Receiver } from './observedFix';

export type PositionSource = Receiver | 'deadReckoning';

/** The current fix of each receiver. */
export type ReceiverFixes = Record<Receiver, Fix | null>;

/** The ship's current position and motion, from whichever source is in use. */
export interface OwnFix<Source extends PositionSource = PositionSource> extends Fix {
  source: Source;
  /**
   * The difference between two fixes is the ship's movement only if their `trackId` is equal. It
   * changes with the source, at a jump, and at each fix that is set by hand.
   */
  trackId: string;
  /** True while there is evidence that the receiver is spoofed. */
  isSuspect: boolean;
}

export interface OwnFixInputs {
  receiverFixes: ReceiverFixes;
  preferredReceiver: Receiver;
  reckoning: Reckoning | null;
  interferenceLog: readonly InterferenceEntry[];
}

/** Takes the preferred receiver's fix. The other's replaces one that is missing or alone suspect. */
export function resolveReceiverFix(inputs: OwnFixInputs): OwnFix<Receiver> | null {
  const { receiverFixes, preferredReceiver, interferenceLog } = inputs;
  const evidence = listCurrentEvidence(interferenceLog);
  const sources = [preferredReceiver, ...RECEIVERS].filter(receiver => receiverFixes[receiver]);
  const trustedSource = sources.find(receiver => !isReceiverSuspect(evidence, receiver));
  const source = trustedSource ?? sources[0];
  const fix = source && receiverFixes[source];
  if (!fix) return null;
  const trackId = `${source}:${findLatestJumpMs(interferenceLog, source) ?? 0}`;
  return { ...fix, source, trackId, isSuspect: trustedSource === undefined };
}

export function createObservedFix(fix: OwnFix<Receiver>): ObservedFix {
  const { lat, lon, timeMs, accuracyM, sogKn, cogDeg, source } = fix;
  return { lat, lon, timeMs, accuracyM, sogKn, cogDeg, origin: source };
}

export function resolveReckonedFix(reckoning: Reckoning, nowMs: number): OwnFix {
  const { lat, lon, timeMs } = reckoning.fix;
  return {
    ...computeReckonedFix(reckoning, nowMs),
    source: 'deadReckoning',
    trackId: `deadReckoning:${timeMs}:${lat}:${lon}`,
    isSuspect: false,
  };
}

/** Dead reckoning, while it runs, takes precedence over both receivers. */
export function resolveOwnFix(inputs: OwnFixInputs, nowMs: number): OwnFix | null {
  const { reckoning } = inputs;
  return reckoning ? resolveReckonedFix(reckoning, nowMs) : resolveReceiverFix(inputs);
}
