import { DAY_MS, MINUTE_MS } from '../time';

const DAYS_PER_MONTH = 30;
const MAX_DAY_COUNT = 99;

/** Rounds to the unit in which an interval is shown. Learning steps are all under an hour. */
export function roundInterval(intervalMs: number): {
  unit: 'minute' | 'day' | 'month';
  unitCount: number;
} {
  if (intervalMs < DAY_MS) return { unit: 'minute', unitCount: Math.round(intervalMs / MINUTE_MS) };
  const dayCount = Math.round(intervalMs / DAY_MS);
  if (dayCount <= MAX_DAY_COUNT) return { unit: 'day', unitCount: dayCount };
  return { unit: 'month', unitCount: Math.round(dayCount / DAYS_PER_MONTH) };
}
