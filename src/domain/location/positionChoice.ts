import { z } from 'zod';
import { positionSchema, type Position } from '../geodesy/position';
import { isLocationUnavailable, type LocationSnapshot } from './locationStatus';

/** A port's position, or without `portId` a typed one. */
const manualPositionSchema = positionSchema.extend({ portId: z.string().optional() });

export const positionChoiceSchema = z.object({
  source: z.enum(['gps', 'manual']).catch('gps'),
  /** Kept while `source` is `gps`. */
  manualPosition: manualPositionSchema.nullable().catch(null),
});

export type ManualPosition = z.infer<typeof manualPositionSchema>;
export type PositionChoice = z.infer<typeof positionChoiceSchema>;

export interface ResolvedPosition extends PositionChoice {
  /** Null until `source` gives one. */
  position: Position | null;
  location: LocationSnapshot;
}

/** Follows the user's choice. While the receiver is searching, its last fix stays in use. */
export function resolveChosenPosition(
  choice: PositionChoice,
  location: LocationSnapshot,
): ResolvedPosition {
  const gpsPosition = isLocationUnavailable(location.status) ? null : location.lastFix;
  const position = choice.source === 'gps' ? gpsPosition : choice.manualPosition;
  return { ...choice, position, location };
}

/** Takes the current fix, never an old one. The manual position applies only without location. */
export function resolveOwnPosition(
  choice: PositionChoice,
  location: LocationSnapshot,
): ResolvedPosition {
  return isLocationUnavailable(location.status)
    ? resolveChosenPosition(choice, location)
    : { ...choice, source: 'gps', position: location.fix, location };
}
