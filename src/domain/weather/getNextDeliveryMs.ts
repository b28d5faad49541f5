import dayjs from 'dayjs';
import { DAY_MS, getLocalDate, SECOND_MS } from '../time';
import { addDaysToDate } from '../timeZones';

/** Scheduling is asynchronous, and throws if the trigger time has passed by then. */
const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

function getLocalTimeMs(date: string, time: string): number {
  return dayjs(`${date}T${time}`).valueOf();
}

/** Returns the next occurrence of `time` (HH:mm) in the device's zone. */
export function getNextDeliveryMs(time: string, nowMs: number): number {
  const earliestMs = nowMs + MIN_LEAD_TIME_MS;
  const today = getLocalDate(earliestMs);
  const date = getLocalTimeMs(today, time) >= earliestMs ? today : addDaysToDate(today, 1);
  return getLocalTimeMs(date, time);
}

/** Tells whether scheduling at `nowMs` would pass over the delivery that is due at `dueAtMs`. */
export function isDeliveryOverdue(dueAtMs: number, nowMs: number): boolean {
  return dueAtMs < nowMs + MIN_LEAD_TIME_MS && nowMs < dueAtMs + DAY_MS;
}
