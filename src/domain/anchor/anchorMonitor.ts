import { MINUTE_MS } from '../time';
import type { AlarmCause, FixClass } from './anchorWatch';

const CONFIRMATION_FIX_COUNT = 3;
const POSITION_TIMEOUT_MS = MINUTE_MS;
const SILENCE_DURATION_MS = 2 * MINUTE_MS;

/** The causes that fixes outside the circle raise. */
type ExitCause = Extract<AlarmCause, 'dragging' | 'positionJumped'>;

/** The state machine of a running watch. Its times come from a monotonic clock. */
export interface AnchorMonitor {
  /** Latched: only `silenceMonitor` clears it. */
  alarmCause: AlarmCause | null;
  /** The classes of the latest usable fixes, up to `CONFIRMATION_FIX_COUNT`. */
  recentClasses: FixClass[];
  lastUsableFixMs: number;
  /** The position counts as lost from this time. Each usable fix postpones it. */
  positionDeadlineMs: number;
  silencedUntilMs: Partial<Record<ExitCause, number>>;
}

export function createMonitor(alarmCause: AlarmCause | null, nowMs: number): AnchorMonitor {
  return {
    alarmCause,
    recentClasses: [],
    lastUsableFixMs: nowMs,
    positionDeadlineMs: nowMs + POSITION_TIMEOUT_MS,
    silencedUntilMs: {},
  };
}

function countFixes(fixClasses: FixClass[], expectedClass: FixClass): number {
  return fixClasses.filter(fixClass => fixClass === expectedClass).length;
}

function findExitCause(monitor: AnchorMonitor, nowMs: number): ExitCause | null {
  // Once the position is lost, the last fixes no longer say where the vessel is.
  if (nowMs - monitor.lastUsableFixMs >= POSITION_TIMEOUT_MS) return null;
  const outsideCount = countFixes(monitor.recentClasses, 'outside');
  const jumpedCount = countFixes(monitor.recentClasses, 'jumped');
  if (outsideCount + jumpedCount < CONFIRMATION_FIX_COUNT) return null;
  const cause = jumpedCount > outsideCount ? 'positionJumped' : 'dragging';
  return nowMs >= (monitor.silencedUntilMs[cause] ?? nowMs) ? cause : null;
}

/** Raises the alarm that is due at `nowMs`. Nothing replaces dragging, and a loss replaces nothing. */
export function evaluateMonitor(monitor: AnchorMonitor, nowMs: number): AnchorMonitor {
  if (monitor.alarmCause === 'dragging') return monitor;
  const exitCause = findExitCause(monitor, nowMs);
  if (exitCause) return { ...monitor, alarmCause: exitCause };
  if (monitor.alarmCause === null && nowMs >= monitor.positionDeadlineMs) {
    return { ...monitor, alarmCause: 'positionLost' };
  }
  return monitor;
}

export function applyFix(monitor: AnchorMonitor, fixClass: FixClass, nowMs: number): AnchorMonitor {
  if (fixClass === 'weak') return evaluateMonitor(monitor, nowMs);
  const recentClasses = [...monitor.recentClasses, fixClass].slice(-CONFIRMATION_FIX_COUNT);
  const hasReturned = countFixes(recentClasses, 'inside') === CONFIRMATION_FIX_COUNT;
  return evaluateMonitor(
    {
      ...monitor,
      recentClasses,
      lastUsableFixMs: nowMs,
      positionDeadlineMs: nowMs + POSITION_TIMEOUT_MS,
      // A confirmed return ends the silence, so that the next exit alarms without delay.
      silencedUntilMs: hasReturned ? {} : monitor.silencedUntilMs,
    },
    nowMs,
  );
}

/** Suppresses only the current cause. The others can still alarm. */
export function silenceMonitor(monitor: AnchorMonitor, nowMs: number): AnchorMonitor {
  const { alarmCause, silencedUntilMs } = monitor;
  const silenced = { ...monitor, alarmCause: null };
  const endMs = nowMs + SILENCE_DURATION_MS;
  if (alarmCause === null || alarmCause === 'serviceEnded') return silenced;
  return alarmCause === 'positionLost'
    ? { ...silenced, positionDeadlineMs: endMs }
    : { ...silenced, silencedUntilMs: { ...silencedUntilMs, [alarmCause]: endMs } };
}
