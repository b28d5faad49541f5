import dayjs from 'dayjs';
import { getLocalDate, SECOND_MS } from '../time';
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
