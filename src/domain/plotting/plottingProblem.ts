import { z } from 'zod';
import { formatClockTime } from '../clockZone';
import { HOUR_MS, MINUTE_MS } from '../time';

export const PLOT_INTERVAL_MINUTES = 6;
/** From the first observation to the last. */
export const PLOT_DURATION_MINUTES = 2 * PLOT_INTERVAL_MINUTES;
/** From the last observation to the alteration of course. */
export const ACTION_DELAY_MINUTES = 3;

const observationSchema = z.object({ bearingDeg: z.number(), rangeNm: z.number().positive() });

export const plottingProblemSchema = z.object({
  ownCourseDeg: z.number(),
  ownSpeedKn: z.number().positive(),
  /** The first observation is on this hour. */
  startHour: z.int().min(0).max(23),
  observations: z.tuple([observationSchema, observationSchema, observationSchema]),
  requiredCpaNm: z.number().positive(),
});

export type RadarObservation = z.infer<typeof observationSchema>;
/** Holds only the rounded figures that the cadet is shown. */
export type PlottingProblem = z.infer<typeof plottingProblemSchema>;

export type Side = 'port' | 'starboard';

/** `angleDeg` is signed, clockwise from the bow. */
export function getSide(angleDeg: number): Side {
  return angleDeg < 0 ? 'port' : 'starboard';
}

/** Formats the time `elapsedMinutes` after the first observation as four figures, such as 0812. */
export function formatPlotTime({ startHour }: PlottingProblem, elapsedMinutes: number): string {
  const timeMs = startHour * HOUR_MS + Math.round(elapsedMinutes) * MINUTE_MS;
  return formatClockTime(timeMs, 0, 'fourFigures');
}
