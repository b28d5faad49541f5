import { z } from 'zod';
import { pointForecastSchema } from '../../../protocol/feeds/weather';
import { HOUR_MS } from '../../domain/time';

export const storedPointSchema = pointForecastSchema.extend({
  /** How much older the waves are, if they were retained from an earlier download. */
  waveLagMs: z.number().optional(),
});

export type StoredPoint = z.infer<typeof storedPointSchema>;

function hasWaves({ hourly }: StoredPoint): boolean {
  return hourly.waveM.some(value => value !== null);
}

/** If `point` has no waves, as in a marine outage, adds the unexpired ones of `previousPoint`. */
export function retainPointWaves(
  point: StoredPoint,
  previousPoint: StoredPoint | undefined,
): StoredPoint {
  if (!previousPoint || hasWaves(point)) return point;
  const { hourly, fetchedAtMs, waveLagMs = 0 } = previousPoint;
  const offset = (point.hourly.startMs - hourly.startMs) / HOUR_MS;
  const alignSeries = (values: (number | null)[]) =>
    point.hourly.windKn.map((_windKn, index) => values[index + offset] ?? null);
  const mergedPoint = {
    ...point,
    waveLagMs: point.fetchedAtMs - fetchedAtMs + waveLagMs,
    hourly: {
      ...point.hourly,
      waveM: alignSeries(hourly.waveM),
      waveFromDeg: hourly.waveFromDeg && alignSeries(hourly.waveFromDeg),
      wavePeriodS: hourly.wavePeriodS && alignSeries(hourly.wavePeriodS),
    },
  };
  return hasWaves(mergedPoint) ? mergedPoint : point;
}
