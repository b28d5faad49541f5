import { createRange } from '../arrays';
import { DAY_MS, DAYS_PER_WEEK } from '../time';

export const CALENDAR_WEEK_COUNT = 14;

/** The lowest count of each level above 0. */
export const ACTIVITY_LEVEL_MIN_COUNTS = [1, 10, 25, 50];

/** Counts of answers, card reviews and exercises by month (YYYY-MM), then by local date. */
export type Activity = Record<string, Record<string, number>>;

export interface CalendarDay {
  date: string;
  weekIndex: number;
  /** 0 is Sunday, the first working day in most of the Gulf. */
  weekdayIndex: number;
  answerCount: number;
  level: number;
}

export function getDateMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns the days of the calendar's weeks, from a Sunday up to and including `today`. */
export function listCalendarDays(activity: Activity, today: string): CalendarDay[] {
  const dayCount = (CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK + new Date(today).getUTCDay() + 1;
  const firstDayMs = Date.parse(today) - (dayCount - 1) * DAY_MS;
  return createRange(dayCount).map(index => {
    const date = new Date(firstDayMs + index * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
    const answerCount = activity[getDateMonth(date)]?.[date] ?? 0;
    return {
      date,
      weekIndex: Math.floor(index / DAYS_PER_WEEK),
      weekdayIndex: index % DAYS_PER_WEEK,
      answerCount,
      level: ACTIVITY_LEVEL_MIN_COUNTS.filter(minCount => answerCount >= minCount).length,
    };
  });
}
