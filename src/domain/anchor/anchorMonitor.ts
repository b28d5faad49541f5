import { MINUTE_MS } from '../time';
import type { AlarmCause, FixClass } from './anchorWatch';

const CONFIRMATION_FIX_COUNT = 3;
const POSITION_TIMEOUT_MS = MINUTE_MS;
const SILENCE_DURATION_MS = 2 * MINUTE_MS;

/** The state machine of a running watch. Its times come from a monotonic clock. */
export interface AnchorMonitor {
  /** Latched: only `silenceMonitor` clears it. */
  alarmCause: AlarmCause | null;
  /** The latest usable fixes that are all on the same side of the circle. */
  run: { side: 'inside' | 'outside'; fixCount: number };
  /** The position counts as lost from this time. Each usable fix postpones it. */
  positionDeadlineMs: number;
  dragSilencedUntilMs: number;
}

export function createMonitor(alarmCause: AlarmCause | null, nowMs: number): AnchorMonitor {
  return {
    alarmCause,
    run: { side: 'inside', fixCount: 0 },
    positionDeadlineMs: nowMs + POSITION_TIMEOUT_MS,
    dragSilencedUntilMs: nowMs,
  };
}

function isConfirmed({ side, fixCount }: AnchorMonitor['run'], expectedSide: FixClass): boolean {
  return side === expectedSide && fixCount >= CONFIRMATION_FIX_COUNT;
}

/** Raises the alarm that is due at `nowMs`. Dragging replaces a lost position, never the reverse. */
export function evaluateMonitor(monitor: AnchorMonitor, nowMs: number): AnchorMonitor {
  if (isConfirmed(monitor.run, 'outside') && nowMs >= monitor.dragSilencedUntilMs) {
    return { ...monitor, alarmCause: 'dragging' };
  }
  if (monitor.alarmCause === null && nowMs >= monitor.positionDeadlineMs) {
    return { ...monitor, alarmCause: 'positionLost' };
  }
  return monitor;
}

export function applyFix(monitor: AnchorMonitor, fixClass: FixClass, nowMs: number): AnchorMonitor {
  if (fixClass === 'weak') return evaluateMonitor(monitor, nowMs);
  const fixCount = fixClass === monitor.run.side ? monitor.run.fixCount + 1 : 1;
  const run = { side: fixClass, fixCount };
  return evaluateMonitor(
    {
      ...monitor,
      run,
      positionDeadlineMs: nowMs + POSITION_TIMEOUT_MS,
      // A confirmed return ends the silence, so that the next drag alarms without delay.
      dragSilencedUntilMs: isConfirmed(run, 'inside') ? nowMs : monitor.dragSilencedUntilMs,
    },
    nowMs,
  );
}

/** Suppresses only the current cause. The other one can still alarm. */
export function silenceMonitor(monitor: AnchorMonitor, nowMs: number): AnchorMonitor {
  if (monitor.alarmCause === null) return monitor;
  const endMs = nowMs + SILENCE_DURATION_MS;
  return monitor.alarmCause === 'dragging'
    ? { ...monitor, alarmCause: null, dragSilencedUntilMs: endMs }
    : { ...monitor, alarmCause: null, positionDeadlineMs: endMs };
}
