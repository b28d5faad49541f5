import { z } from 'zod';
import { positionSchema } from '../../geodesy/position';
import { motionSchema, type Motion } from '../../location/deadReckoning';
import { HOUR_MS } from '../../time';
import { sextantReadingSchema } from '../correctAltitude';
import { MERIDIAN_BEARINGS } from '../meridianAltitude';

/** At about 350 bytes a sight, a full log fits in one stored value. */
export const MAX_SIGHT_COUNT = 1000;
/** The longest run over which a sight or a fix is transferred. It covers Sun-run-noon. */
export const MAX_RUN_MS = 6 * HOUR_MS;
/** After a longer interval between sights, the stored course and speed may no longer hold. */
const MAX_MOTION_AGE_MS = HOUR_MS;

const storedSightSchema = z.object({
  id: z.string(),
  bodyId: z.string(),
  timeMs: z.number(),
  /** The DR position at `timeMs`. */
  position: positionSchema,
  reading: sextantReadingSchema,
  /** Null unless the reading is a meridian altitude. */
  meridianBearing: z.enum(MERIDIAN_BEARINGS).nullable(),
  isExcluded: z.boolean(),
});

export const sightLogSchema = z.object({
  /** In order of entry. */
  sights: z.array(storedSightSchema),
  /** The run between the sights. Null while it is unknown. */
  motion: motionSchema.nullable(),
});

export type StoredSight = z.infer<typeof storedSightSchema>;
export type SightLog = z.infer<typeof sightLogSchema>;

/** Returns the log's motion if it still holds at the time of `sight`. */
function getMotionAt(log: SightLog, sight: StoredSight | undefined): Motion | null {
  const lastSight = log.sights.at(-1);
  if (!lastSight || !sight) return null;
  return Math.abs(sight.timeMs - lastSight.timeMs) <= MAX_MOTION_AGE_MS ? log.motion : null;
}

export function isSightLogFull({ sights }: SightLog): boolean {
  return sights.length >= MAX_SIGHT_COUNT;
}

/** Appends `sight`, or replaces the one with its id. `ownMotion` is the ship's, if it is known. */
export function upsertSight(log: SightLog, sight: StoredSight, ownMotion: Motion | null): SightLog {
  if (log.sights.some(({ id }) => id === sight.id)) {
    return { ...log, sights: log.sights.map(item => (item.id === sight.id ? sight : item)) };
  }
  return { sights: [...log.sights, sight], motion: getMotionAt(log, sight) ?? ownMotion };
}

/** An earlier round that becomes current does not inherit the motion of the removed one. */
export function removeSights(log: SightLog, sightIds: readonly string[]): SightLog {
  const sights = log.sights.filter(({ id }) => !sightIds.includes(id));
  return { sights, motion: getMotionAt(log, sights.at(-1)) };
}

/** The current round is the sights within `MAX_RUN_MS` of the one entered last. Both are sorted by time. */
export function splitCurrentRound(sights: readonly StoredSight[]) {
  const anchorMs = sights.at(-1)?.timeMs ?? 0;
  const isCurrent = ({ timeMs }: StoredSight) => Math.abs(timeMs - anchorMs) <= MAX_RUN_MS;
  const sortedSights = [...sights].sort((left, right) => left.timeMs - right.timeMs);
  return {
    currentSights: sortedSights.filter(isCurrent),
    otherSights: sortedSights.filter(sight => !isCurrent(sight)),
  };
}
