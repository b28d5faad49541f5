import { computeClockRollbackMs, MIN_CLOCK_SHIFT_MS } from '../../domain/clockReading';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { selectOpenOral } from '../oral/playOral';
import { selectOpenPaper } from '../problems/problemsSlice';
import { selectOpenQuizzes } from '../quiz/quizSelectors';
import type { RootState } from '../rootReducer';
import { checkClock, readClocks } from './checkClock';
import { applyClockShift } from './clockSlice';

function selectIsNavigationTimed(state: RootState): boolean {
  return state.manOverboard.incident !== null || state.ownPosition.reckoning !== null;
}

function selectHasOpenDeadline(state: RootState): boolean {
  return (
    selectIsNavigationTimed(state) ||
    selectOpenOral(state, 'mock') !== undefined ||
    selectOpenPaper(state) !== undefined ||
    selectOpenQuizzes(state).some(quiz => quiz.deadlineMs !== null)
  );
}

/** Between two runs only a rollback is certain, because an advance looks like a reboot. */
function correctRollbackSinceLastRun({ dispatch, getState }: AppStore): void {
  const { reading } = getState().clock;
  if (!reading || !selectIsNavigationTimed(getState())) return;
  const rollbackMs = computeClockRollbackMs(reading, readClocks());
  if (rollbackMs >= MIN_CLOCK_SHIFT_MS) dispatch(applyClockShift({ shiftMs: -rollbackMs }));
}

/** The clock is set outside the app, so it is checked at launch and on each return. */
export function startClockListeners(store: AppStore, { lifecycle }: Services): void {
  function checkOpenDeadlines() {
    if (selectHasOpenDeadline(store.getState())) store.dispatch(checkClock());
  }
  correctRollbackSinceLastRun(store);
  checkOpenDeadlines();
  lifecycle.addForegroundListener(checkOpenDeadlines);
}
