import { z } from 'zod';
import { computeDistanceNm } from '../geodesy/greatCircle';
import { positionSchema } from '../geodesy/position';
import { computeRhumbDestination } from '../geodesy/rhumbLine';
import type { Reckoning } from '../location/deadReckoning';
import type { Fix } from '../location/fix';
import { RECEIVERS, type ObservedFix } from '../location/observedFix';
import { resolveReckonedFix, type OwnFix } from '../location/ownFix';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

/** A mark from a fix that is further than this from the alarm's time is an estimate. */
const MAX_DIRECT_GAP_MS = 20 * SECOND_MS;
/** An older fix gives no mark. */
const MAX_GAP_MS = 15 * MINUTE_MS;
/** The ship turns after the alarm, so a later fix cannot be run back along its course. */
const MAX_RUN_BACK_MS = 2 * MINUTE_MS;
const REACH_MARGIN_NM = 0.5;

const markSchema = positionSchema.extend({
  source: z.enum([...RECEIVERS, 'deadReckoning', 'lastGoodFix']),
  /** Null for the last good fix. */
  trackId: z.string().nullable(),
  isSuspect: z.boolean(),
  /** The time between the fix and the alarm, in either order. */
  gapMs: z.number().min(0),
});

export const incidentSchema = z.object({
  timeMs: z.number(),
  /** Where the ship was at `timeMs`. Null until a fix gives it. */
  mark: markSchema.nullable(),
});

export type Mark = z.infer<typeof markSchema>;
export type Incident = z.infer<typeof incidentSchema>;

/** Runs `fix` on or back to `timeMs` by its course and speed. */
function createMark(
  fix: Fix & Pick<Mark, 'source' | 'trackId' | 'isSuspect'>,
  timeMs: number,
): Mark | null {
  const { source, trackId, isSuspect, sogKn, cogDeg } = fix;
  const gapMs = Math.abs(timeMs - fix.timeMs);
  if (gapMs > MAX_GAP_MS) return null;
  const runNm = cogDeg === null ? 0 : ((sogKn ?? 0) * (timeMs - fix.timeMs)) / HOUR_MS;
  return { ...computeRhumbDestination(fix, cogDeg ?? 0, runNm), source, trackId, isSuspect, gapMs };
}

function isWithinReach(earlierFix: Fix, fix: Fix): boolean {
  const runNm = ((earlierFix.sogKn ?? 0) * (fix.timeMs - earlierFix.timeMs)) / HOUR_MS;
  return computeDistanceNm(earlierFix, fix) <= runNm + REACH_MARGIN_NM;
}

/** A recent good fix replaces a current one that is missing, or suspect and out of the ship's reach. */
export function createIncident(
  fix: OwnFix | null,
  lastGoodFix: ObservedFix | null,
  timeMs: number,
): Incident {
  const currentMark = fix && createMark(fix, timeMs);
  const isPlausible = fix && (!fix.isSuspect || (lastGoodFix && isWithinReach(lastGoodFix, fix)));
  if (isPlausible) return { timeMs, mark: currentMark };
  const estimatedMark =
    lastGoodFix &&
    createMark({ ...lastGoodFix, source: 'lastGoodFix', trackId: null, isSuspect: false }, timeMs);
  return { timeMs, mark: estimatedMark ?? currentMark };
}

export function isMarkEstimated(mark: Mark): boolean {
  return mark.gapMs > MAX_DIRECT_GAP_MS;
}

/** Returns the time until which a new fix would give `incident` a better mark. */
export function computeMarkDeadlineMs({ timeMs, mark }: Incident): number {
  if (!mark || mark.isSuspect) return timeMs + MAX_RUN_BACK_MS;
  return isMarkEstimated(mark) ? timeMs + Math.min(MAX_RUN_BACK_MS, mark.gapMs) : -Infinity;
}

/** Returns null unless `fix`, which came after the alarm, gives a better mark than the present one. */
export function findBetterMark(incident: Incident, fix: OwnFix): Mark | null {
  const { timeMs, mark } = incident;
  if (fix.timeMs >= computeMarkDeadlineMs(incident) || (fix.isSuspect && mark)) return null;
  // A suspect mark that `fix` confirms is more exact than `fix` run back through the ship's turn.
  const isConfirmed = mark?.isSuspect && isWithinReach({ ...fix, ...mark, timeMs }, fix);
  return isConfirmed ? null : createMark(fix, timeMs);
}

/** Returns the DR position at the alarm's `timeMs`, or null if the current leg began after it. */
export function createReckonedMark(reckoning: Reckoning, timeMs: number): Mark | null {
  if (reckoning.legStart.timeMs > timeMs) return null;
  const { lat, lon, source, trackId, isSuspect } = resolveReckonedFix(reckoning, timeMs);
  return { lat, lon, source, trackId, isSuspect, gapMs: timeMs - reckoning.fix.timeMs };
}

/** Tells whether the line from `fix` to `mark` also contains the difference between two sources. */
export function hasSourceChanged(mark: Mark, fix: OwnFix): boolean {
  return mark.trackId === null ? fix.isSuspect : mark.trackId !== fix.trackId;
}
