import { computeClockRollbackMs } from '../../domain/clockReading';
import { SECOND_MS } from '../../domain/time';
import type { AppThunk } from '../createAppStore';
import { applyClockRollback, saveClockReading } from './clockSlice';

/** The minimum interval between stored readings, which limits the writes. */
const CLOCK_READING_INTERVAL_MS = 5 * SECOND_MS;

/** A smaller difference between the two clocks is drift. */
const MIN_ROLLBACK_MS = SECOND_MS;

/**
 * Moves the stored deadlines back with the wall clock, so that their remaining time does not grow.
 * Dispatch it before a deadline is set or compared.
 */
export function checkClock(): AppThunk {
  return (dispatch, getState) => {
    const previous = getState().clock.reading;
    const current = { wallMs: Date.now(), monotonicMs: performance.now() };
    const rollbackMs = previous ? computeClockRollbackMs(previous, current) : 0;
    if (rollbackMs >= MIN_ROLLBACK_MS) dispatch(applyClockRollback({ rollbackMs }));
    else if (previous && current.wallMs - previous.wallMs < CLOCK_READING_INTERVAL_MS) return;
    dispatch(saveClockReading(current));
  };
}
