import type { z } from 'zod';
import { countDaysBetween, DAY_MS } from '../time';
import type { localTimeSchema, dayRunSchema, streakSchema } from './streakSchema';

export type LocalTime = z.infer<typeof localTimeSchema>;
type Streak = z.infer<typeof streakSchema>;
type DayRun = z.infer<typeof dayRunSchema>;

const EMPTY_RUN: DayRun = { currentDayCount: 0, lastAnswer: null };
export const EMPTY_STREAK: Streak = { ...EMPTY_RUN, bestDayCount: 0 };

/** A change of zone can move the date backwards, but never the instant. */
function isClockSetBack({ lastAnswer }: DayRun, now: LocalTime): boolean {
  return lastAnswer !== null && lastAnswer.timeMs - now.timeMs > DAY_MS;
}

function countRunDays({ currentDayCount, lastAnswer }: DayRun, now: LocalTime): number {
  if (!lastAnswer) return 0;
  const isByNextDate = countDaysBetween(lastAnswer.date, now.date) <= 1;
  // Crossing the date line westwards skips a date in under 24 hours.
  const isWithinOneDay = now.timeMs - lastAnswer.timeMs < DAY_MS;
  return isByNextDate || isWithinOneDay ? currentDayCount : 0;
}

function extendRun(run: DayRun, answer: LocalTime): DayRun {
  const lastDate = run.lastAnswer?.date ?? '';
  if (answer.date > lastDate) {
    return { currentDayCount: countRunDays(run, answer) + 1, lastAnswer: answer };
  }
  // A `lastAnswer` left in the future would stop the count until that date.
  const isLatest = answer.date === lastDate || isClockSetBack(run, answer);
  return isLatest ? { ...run, lastAnswer: answer } : run;
}

function getResumableRun({ previousRun }: Streak, now: LocalTime): DayRun {
  return previousRun && !isClockSetBack(previousRun, now) ? previousRun : EMPTY_RUN;
}

/** Returns 0 once a whole day has passed without an answer. */
export function countCurrentStreakDays(streak: Streak, now: LocalTime): number {
  return Math.max(countRunDays(streak, now), countRunDays(getResumableRun(streak, now), now));
}

/** Returns the streak after an answer. A date that repeats or moves backwards adds no day. */
export function extendStreak(streak: Streak, answer: LocalTime): Streak {
  const { bestDayCount, previousRun, ...run } = streak;
  const continuedRun = extendRun(run, answer);
  const resumedRun = extendRun(getResumableRun(streak, answer), answer);
  const nextRun =
    resumedRun.currentDayCount > continuedRun.currentDayCount ? resumedRun : continuedRun;
  const isInterrupted =
    countRunDays(run, answer) < run.currentDayCount || isClockSetBack(run, answer);
  return {
    ...nextRun,
    bestDayCount: Math.max(bestDayCount, nextRun.currentDayCount),
    previousRun: isInterrupted ? run : previousRun,
  };
}
