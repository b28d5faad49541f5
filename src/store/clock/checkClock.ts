import {
  computeClockRollbackMs,
  MIN_CLOCK_SHIFT_MS,
  type ClockReading,
} from '../../domain/clockReading';
import { SECOND_MS } from '../../domain/time';
import type { AppThunk } from '../createAppStore';
import { applyClockRollback, saveClockReading } from './clockSlice';

/** The minimum interval between stored readings, which limits the writes. */
const CLOCK_READING_INTERVAL_MS = 5 * SECOND_MS;

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * Moves the stored deadlines back with the wall clock, so that their remaining time does not grow.
 * Dispatch it before a deadline is set or compared.
 */
export function checkClock(): AppThunk {
  return (dispatch, getState) => {
    const previous = getState().clock.reading;
    const current = readClocks();
    const rollbackMs = previous ? computeClockRollbackMs(previous, current) : 0;
    if (rollbackMs >= MIN_CLOCK_SHIFT_MS) dispatch(applyClockRollback({ rollbackMs }));
    else if (previous && current.wallMs - previous.wallMs < CLOCK_READING_INTERVAL_MS) return;
    dispatch(saveClockReading(current));
  };
}
