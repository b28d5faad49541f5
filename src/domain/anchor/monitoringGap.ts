import { z } from 'zod';

/** One or more interruptions of a watch. */
export const monitoringGapSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  /** The sum of the interruptions. Null if the clock was set back during one. */
  durationMs: z.number().nullable().catch(null),
});

type MonitoringGap = z.infer<typeof monitoringGapSchema>;

export function extendGap(
  gap: MonitoringGap | null,
  startMs: number,
  endMs: number,
): MonitoringGap {
  const previousMs = gap ? gap.durationMs : 0;
  const durationMs = previousMs === null || endMs < startMs ? null : previousMs + endMs - startMs;
  return { startMs: gap?.startMs ?? startMs, endMs, durationMs };
}
