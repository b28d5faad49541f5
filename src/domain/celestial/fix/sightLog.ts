import { z } from 'zod';
import { positionSchema } from '../../geodesy/position';
import { motionSchema, type Motion } from '../../location/deadReckoning';
import { HOUR_MS } from '../../time';
import { sextantReadingSchema } from '../correctAltitude';
import { MERIDIAN_BEARINGS } from '../meridianAltitude';

export const MAX_SIGHT_COUNT = 100;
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

/** Appends `sight`, or replaces the one with its id. `ownMotion` is the ship's, if it is known. */
export function upsertSight(log: SightLog, sight: StoredSight, ownMotion: Motion | null): SightLog {
  if (log.sights.some(({ id }) => id === sight.id)) {
    return { ...log, sights: log.sights.map(item => (item.id === sight.id ? sight : item)) };
  }
  const previous = log.sights.at(-1);
  const isMotionCurrent = previous && Math.abs(sight.timeMs - previous.timeMs) <= MAX_MOTION_AGE_MS;
  return {
    sights: [...log.sights, sight].slice(-MAX_SIGHT_COUNT),
    motion: isMotionCurrent ? (log.motion ?? ownMotion) : ownMotion,
  };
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
