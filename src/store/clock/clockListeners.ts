import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { selectOpenOral } from '../oral/playOral';
import { selectOpenPaper } from '../problems/problemsSlice';
import { selectOpenQuizzes } from '../quiz/quizSelectors';
import type { RootState } from '../rootReducer';
import { checkClock } from './checkClock';

function selectHasOpenDeadline(state: RootState): boolean {
  return (
    state.manOverboard.incident !== null ||
    state.ownPosition.reckoning !== null ||
    selectOpenOral(state, 'mock') !== undefined ||
    selectOpenPaper(state) !== undefined ||
    selectOpenQuizzes(state).some(quiz => quiz.deadlineMs !== null)
  );
}

/** The clock is set outside the app, so it is checked at launch and on each return. */
export function startClockListeners(store: AppStore, { lifecycle }: Services): void {
  function checkOpenDeadlines() {
    if (selectHasOpenDeadline(store.getState())) store.dispatch(checkClock());
  }
  checkOpenDeadlines();
  lifecycle.addForegroundListener(checkOpenDeadlines);
}
