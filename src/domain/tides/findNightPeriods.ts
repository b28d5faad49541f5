import { findRiseSetEvents } from '../celestial/findRiseSetEvents';
import type { TimeRange } from '../timeZones';
import type { Port } from './port';

/** Returns the parts of a day before sunrise and after sunset. No port is inside a polar circle. */
export function findNightPeriods(port: Port, { startMs, endMs }: TimeRange): TimeRange[] {
  return findRiseSetEvents('sun', port, startMs, endMs).map(({ kind, timeMs }) =>
    kind === 'rise' ? { startMs, endMs: timeMs } : { startMs: timeMs, endMs },
  );
}
