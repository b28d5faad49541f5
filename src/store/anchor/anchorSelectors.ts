import type { AlarmCause, AnchorWatch } from '../../domain/anchor/anchorWatch';
import type { RootState } from '../rootReducer';

export type AlarmKind = AlarmCause | 'test';

/** Selects the watch while it is armed or alarming. */
export function selectArmedWatch({ anchor: { watch } }: RootState): AnchorWatch | null {
  return watch?.state === 'off' ? null : watch;
}

export function selectIsWatchArmed(state: RootState): boolean {
  return selectArmedWatch(state) !== null;
}

/** A real alarm takes precedence over a test. */
export function selectAlarmKind({ anchor, liveAnchor }: RootState): AlarmKind | null {
  return anchor.watch?.alarmCause ?? (liveAnchor.isTesting ? 'test' : null);
}
