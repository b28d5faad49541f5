import { z } from 'zod';
import { positionSchema, type Position } from '../geodesy/position';
import type { Evidence } from '../interference/evidence';
import type { Reckoning, ReckoningError } from './deadReckoning';
import { isLocationUnavailable, type LocationSnapshot } from './locationStatus';
import type { ObservedFix, Receiver } from './observedFix';
import type { OwnFix } from './ownFix';

/** A port's position, or without `portId` a typed one. */
const manualPositionSchema = positionSchema.extend({ portId: z.string().optional() });

export const positionChoiceSchema = z.object({
  /** `gps` is the ship's own position. `fallback` is `manual` until the ship has a fix. */
  source: z.enum(['gps', 'manual', 'fallback']).catch('gps'),
  /** Kept while `source` is `gps`. */
  manualPosition: manualPositionSchema.nullable().catch(null),
});

export type ManualPosition = z.infer<typeof manualPositionSchema>;
export type PositionChoice = z.infer<typeof positionChoiceSchema>;

/** All that is known of the ship's own position. */
export interface OwnPositionState {
  /** The current position. Null if no source has one. */
  fix: OwnFix | null;
  /** What `fix` would be without dead reckoning. */
  receiverFix: OwnFix<Receiver> | null;
  /** The latest fix that no evidence put in doubt, of any age. */
  lastGoodFix: ObservedFix | null;
  reckoning: Reckoning | null;
  reckoningError: ReckoningError | null;
  /** The current evidence of jamming or spoofing. */
  evidence: Evidence[];
  /** The phone's receiver alone. */
  location: Pick<LocationSnapshot, 'status'>;
}

export interface ResolvedPosition extends OwnPositionState {
  /** Whether `position` is the ship's own or `manualPosition`. */
  source: 'gps' | 'manual';
  manualPosition: ManualPosition | null;
  /** Null until `source` gives one. */
  position: Position | null;
}

/** Follows the user's choice. While the receiver is searching, the last good fix stays in use. */
export function resolveChosenPosition(
  { source, manualPosition }: PositionChoice,
  own: OwnPositionState,
): ResolvedPosition {
  if (source === 'manual' || (source === 'fallback' && !own.fix)) {
    return { ...own, source: 'manual', manualPosition, position: manualPosition };
  }
  const lastGoodFix = isLocationUnavailable(own.location.status) ? null : own.lastGoodFix;
  return { ...own, source: 'gps', manualPosition, position: own.fix ?? lastGoodFix };
}

/** Takes the current fix, never an old one. The manual position applies only without location. */
export function resolveOwnPosition(
  choice: PositionChoice,
  own: OwnPositionState,
): ResolvedPosition {
  return !own.fix && isLocationUnavailable(own.location.status)
    ? resolveChosenPosition(choice, own)
    : { ...own, source: 'gps', manualPosition: choice.manualPosition, position: own.fix };
}
