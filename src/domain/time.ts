import dayjs from 'dayjs';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_HOUR = 60;
export const DAYS_PER_WEEK = 7;

/** Returns the calendar date of `timeMs` in the device's zone, as YYYY-MM-DD. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

/** Returns `endDate` minus `startDate` in days. Both are YYYY-MM-DD, which parses as UTC. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
