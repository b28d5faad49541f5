import dayjs from 'dayjs';
import { getLocalDate, SECOND_MS } from '../time';
import { addDaysToDate, type TimeRange } from '../timeZones';

/** Scheduling is asynchronous, and throws if the trigger time has passed by then. */
const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

function getLocalTimeMs(date: string, time: string): number {
  return dayjs(`${date}T${time}`).valueOf();
}

/** Returns the period from the next `time` (HH:mm) in the device's zone to the end of its date. */
export function getDeliveryPeriod(time: string, nowMs: number): TimeRange {
  const earliestMs = nowMs + MIN_LEAD_TIME_MS;
  const today = getLocalDate(earliestMs);
  const date = getLocalTimeMs(today, time) >= earliestMs ? today : addDaysToDate(today, 1);
  const startMs = getLocalTimeMs(date, time);
  return { startMs, endMs: dayjs(startMs).endOf('day').valueOf() + 1 };
}
