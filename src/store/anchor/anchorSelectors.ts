import type { AlarmCause, AnchorWatch } from '../../domain/anchor/anchorWatch';
import type { RootState } from '../rootReducer';

export type AlarmKind = AlarmCause | 'test' | 'check';

/** Selects the watch while it is armed or alarming. */
export function selectArmedWatch({ anchor: { watch } }: RootState): AnchorWatch | null {
  return watch?.state === 'off' ? null : watch;
}

export function selectIsWatchArmed(state: RootState): boolean {
  return selectArmedWatch(state) !== null;
}

/** A check never runs beside a watch, whose watchdog it would replace. */
export function selectIsCheckRunning(state: RootState): boolean {
  return state.liveAnchor.checkStage !== null && !selectIsWatchArmed(state);
}

/** A real alarm takes precedence over a test. */
export function selectAlarmKind({ anchor, liveAnchor }: RootState): AlarmKind | null {
  if (anchor.watch?.alarmCause) return anchor.watch.alarmCause;
  if (liveAnchor.checkStage === 'sounding') return 'check';
  return liveAnchor.isTesting ? 'test' : null;
}
