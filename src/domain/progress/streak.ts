import { z } from 'zod';
import { countDaysBetween, DAY_MS } from '../time';

/** An instant, and its calendar date in the zone where the device then was. */
const localTimeSchema = z.object({ date: z.iso.date(), timeMs: z.number() });

export const streakSchema = z.object({
  currentDayCount: z.int().min(0),
  bestDayCount: z.int().min(0),
  lastAnswer: localTimeSchema.nullable(),
});

export type LocalTime = z.infer<typeof localTimeSchema>;
export type Streak = z.infer<typeof streakSchema>;

export const EMPTY_STREAK: Streak = { currentDayCount: 0, bestDayCount: 0, lastAnswer: null };

/** Returns 0 once a whole day has passed without an answer. */
export function countCurrentStreakDays(streak: Streak, now: LocalTime): number {
  if (!streak.lastAnswer) return 0;
  const isByNextDate = countDaysBetween(streak.lastAnswer.date, now.date) <= 1;
  // Crossing the date line westwards skips a date in under 24 hours.
  const isWithinOneDay = now.timeMs - streak.lastAnswer.timeMs < DAY_MS;
  return isByNextDate || isWithinOneDay ? streak.currentDayCount : 0;
}

/** Returns the streak after an answer. A date that repeats or moves backwards adds no day. */
export function extendStreak(streak: Streak, answer: LocalTime): Streak {
  const lastDate = streak.lastAnswer?.date ?? '';
  if (answer.date < lastDate) return streak;
  if (answer.date === lastDate) return { ...streak, lastAnswer: answer };
  const currentDayCount = countCurrentStreakDays(streak, answer) + 1;
  return {
    currentDayCount,
    bestDayCount: Math.max(streak.bestDayCount, currentDayCount),
    lastAnswer: answer,
  };
}
