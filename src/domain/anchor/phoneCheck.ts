import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../time';

export const CHECK_DURATION_MS = 2 * MINUTE_MS;
/** Three fixes confirm a drag, so this gap delays the alarm by up to a minute. */
const MAX_FIX_GAP_MS = 20 * SECOND_MS;
const MAX_TICK_GAP_MS = 10 * SECOND_MS;

const checkProblemSchema = z.enum([
  'killed',
  'suspended',
  'service',
  'weakFixes',
  'fixGap',
  'sound',
]);

export const checkReportSchema = z.object({
  timeMs: z.number(),
  /** The usable fixes that arrived while locked. Null if the app was killed. */
  fixes: z.object({ usableCount: z.int(), longestGapMs: z.number() }).nullable(),
  problems: z.array(checkProblemSchema),
});

export type CheckProblem = z.infer<typeof checkProblemSchema>;
export type CheckReport = z.infer<typeof checkReportSchema>;

export const PROBLEM_REMEDIES = {
  killed: 'battery',
  suspended: 'battery',
  service: 'battery',
  weakFixes: 'signal',
  fixGap: 'signal',
  sound: 'sound',
} as const satisfies Record<CheckProblem, string>;

/** What arrived while the phone was locked. Times count from the moment of locking. */
export interface CheckRecording {
  usableFixTimesMs: number[];
  weakFixCount: number;
  tickTimesMs: number[];
  hasServiceFailed: boolean;
}

function findLongestGapMs(timesMs: number[], durationMs: number): number {
  const gapsMs = [...timesMs, durationMs].map(
    (timeMs, index) => timeMs - (timesMs[index - 1] ?? 0),
  );
  return Math.max(...gapsMs);
}

export function evaluateRecording(
  recording: CheckRecording,
  durationMs: number,
): Omit<CheckReport, 'timeMs'> {
  const { usableFixTimesMs, weakFixCount, tickTimesMs, hasServiceFailed } = recording;
  const fixes = {
    usableCount: usableFixTimesMs.length,
    longestGapMs: findLongestGapMs(usableFixTimesMs, durationMs),
  };
  // Each problem would also cause those below it, whose remedies would then mislead.
  if (hasServiceFailed) return { fixes, problems: ['service'] };
  if (findLongestGapMs(tickTimesMs, durationMs) > MAX_TICK_GAP_MS) {
    return { fixes, problems: ['suspended'] };
  }
  if (fixes.longestGapMs <= MAX_FIX_GAP_MS) return { fixes, problems: [] };
  return { fixes, problems: [weakFixCount > 0 ? 'weakFixes' : 'fixGap'] };
}
