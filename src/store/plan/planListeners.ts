import { chapterCatalog } from '../../catalog/books';
import { getReadFraction } from '../../domain/books/readingProgress';
import { keepDoneSteps, type PlanTask } from '../../domain/progress/plan/dailyPlan';
import type { QuizConfig } from '../../domain/quiz/quiz';
import { getLocalDate } from '../../domain/time';
import { readingProgressSlice } from '../books/readingProgressSlice';
import type { AppStore } from '../createAppStore';
import { cardSchedulesSlice } from '../flashcards/cardSchedulesSlice';
import { selectReviewQueue } from '../flashcards/flashcardSelectors';
import { recallSchedulesSlice } from '../flashcards/recallSchedulesSlice';
import { updatePreferences } from '../preferences/preferencesSlice';
import { appendAttempts } from '../progress/attemptLogSlices';
import { selectQuizSessions } from '../progress/progressSelectors';
import { quizHistorySlice } from '../progress/quizHistorySlice';
import { trainerStatsSlice } from '../progress/trainerStatsSlice';
import type { RootState } from '../rootReducer';
import { readRulesSlice } from '../study/readRulesSlice';
import { saveDailyPlan } from './dailyPlanSlice';
import {
  countRecallParagraphs,
  createDailyPlan,
  listTrainerTimesMs,
  selectDailyPlan,
} from './planSelectors';

/** The slice whose actions can complete each kind of task. */
const SLICE_NAMES: Record<PlanTask['kind'], string> = {
  cards: cardSchedulesSlice.name,
  rules: readRulesSlice.name,
  recall: recallSchedulesSlice.name,
  practice: quizHistorySlice.name,
  chapters: readingProgressSlice.name,
  trainer: trainerStatsSlice.name,
  mock: quizHistorySlice.name,
  oral: trainerStatsSlice.name,
};

function getSliceName(action: { type: string }): string {
  return action.type.replace(/\/.*/, '');
}

function isTaskDone(task: PlanTask, state: RootState, nowMs: number): boolean {
  const today = getLocalDate(nowMs);
  const isToday = (timeMs: number) => getLocalDate(timeMs) === today;
  const countQuizzes = (matchesConfig: (config: QuizConfig) => boolean) =>
    selectQuizSessions(state).filter(
      ({ config, finishedAtMs }) => matchesConfig(config) && isToday(finishedAtMs),
    ).length;

  switch (task.kind) {
    case 'cards':
      return selectReviewQueue(state, nowMs).cards.length === 0;
    case 'rules':
      return task.ruleIds.every(id => state.readRuleIds.includes(id));
    case 'recall':
      return countRecallParagraphs(state, task.ruleId, nowMs) === 0;
    case 'practice':
      return (
        countQuizzes(config => config.mode === 'category' && config.category === task.category) >=
        task.quizCount
      );
    case 'chapters':
      return task.chapterIds.every(
        id => getReadFraction(chapterCatalog.getById(id), state.readingProgress) === 1,
      );
    case 'trainer':
      return listTrainerTimesMs(state).some(isToday);
    case 'mock':
      return (
        countQuizzes(config => config.mode === 'exam' && config.formatId === task.formatId) > 0
      );
    case 'oral':
      return listTrainerTimesMs(state, 'oral').some(isToday);
  }
}

/** Stores today's plan as it was before the day's first activity, and marks its steps done. */
export function startPlanListeners(store: AppStore): void {
  store.startListening({
    predicate: action =>
      appendAttempts.match(action) || Object.values(SLICE_NAMES).includes(getSliceName(action)),
    effect(action, { getOriginalState }) {
      const nowMs = Date.now();
      const state = store.getState();
      const plan = selectDailyPlan(getOriginalState(), nowMs);
      const finishedSteps = plan.steps.filter(
        ({ task, isDone }) =>
          !isDone &&
          SLICE_NAMES[task.kind] === getSliceName(action) &&
          isTaskDone(task, state, nowMs),
      );
      if (plan === state.dailyPlan.plan && finishedSteps.length === 0) return;
      const steps = plan.steps.map(step =>
        finishedSteps.includes(step) ? { ...step, isDone: true } : step,
      );
      store.dispatch(saveDailyPlan({ ...plan, steps }));
    },
  });

  store.startListening({
    predicate: (action, state, previousState) =>
      updatePreferences.match(action) &&
      state.preferences.study !== previousState.preferences.study,
    effect() {
      const nowMs = Date.now();
      const { plan } = store.getState().dailyPlan;
      if (plan?.date !== getLocalDate(nowMs)) return;
      store.dispatch(saveDailyPlan(keepDoneSteps(createDailyPlan(store.getState(), nowMs), plan)));
    },
  });
}
