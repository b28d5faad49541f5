import { chapterCatalog } from '../../../src/catalog/books';
import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { listRecallCardIds } from '../../../src/catalog/recallCards';
import { MAX_DAILY_WORK_MINUTES } from '../../../src/domain/progress/plan/buildDailyPlan';
import { keepDoneSteps } from '../../../src/domain/progress/plan/dailyPlan';
import { sumMinutes } from '../../../src/domain/progress/plan/workload';
import { getQuestionStat } from '../../../src/domain/progress/questionStats';
import { DAY_MS, getLocalDate } from '../../../src/domain/time';
import { createAppStore } from '../../../src/store/createAppStore';
import { selectReviewQueue } from '../../../src/store/flashcards/flashcardSelectors';
import { gradeParagraph } from '../../../src/store/flashcards/gradeParagraph';
import { startPlanListeners } from '../../../src/store/plan/planListeners';
import { createDailyPlan, selectDailyPlan } from '../../../src/store/plan/planSelectors';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { appendAttempts } from '../../../src/store/progress/attemptLogSlices';
import { selectReadiness } from '../../../src/store/progress/progressSelectors';
import { addQuizSession } from '../../../src/store/progress/quizHistorySlice';
import { markRuleRead } from '../../../src/store/study/readRulesSlice';

const NOW_MS = new Date(2027, 0, 8, 12).getTime();

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));

function createStore(dayCount, examId = 'written') {
  const store = createAppStore({}, {});
  startPlanListeners(store);
  store.dispatch(
    updatePreferences({ study: { examId, examDate: getLocalDate(NOW_MS + dayCount * DAY_MS) } }),
  );
  return store;
}

function listTasks(store, dayIndex = 0) {
  return createDailyPlan(store.getState(), NOW_MS + dayIndex * DAY_MS).steps.map(step => step.task);
}

function answerUnseenQuestions(store, { category, quizCount }) {
  const attempts = questionSummaryCatalog
    .listAll()
    .filter(
      question =>
        question.category === category &&
        getQuestionStat(store.getState().questionStats, question.id).seenCount === 0,
    )
    .slice(0, quizCount * 20)
    .map(({ id }) => ({ id, questionId: id, isCorrect: true, answeredAtMs: NOW_MS }));
  store.dispatch(appendAttempts(attempts));
}

test('a plan of 30 days covers every question, rule and chapter although three days are missed', () => {
  const store = createStore(30);
  const readingProgress = {};
  for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
    if ([4, 5, 20].includes(dayIndex)) continue;
    const { steps } = createDailyPlan(
      { ...store.getState(), readingProgress },
      NOW_MS + dayIndex * DAY_MS,
    );
    for (const { task } of steps) {
      for (const id of task.ruleIds ?? []) store.dispatch(markRuleRead(id));
      for (const id of task.chapterIds ?? []) readingProgress[id] = { readFraction: 1 };
      if (task.kind === 'practice') answerUnseenQuestions(store, task);
    }
  }

  expect(selectReadiness(store.getState()).bankMastery.unseenCount).toBe(0);
  expect(store.getState().readRuleIds).toHaveLength(45);
  expect(Object.keys(readingProgress)).toHaveLength(chapterCatalog.listAll().length);
});

test('three days are too few, and start with the category that carries most marks', () => {
  const { isTimeShort, steps } = createDailyPlan(createStore(3).getState(), NOW_MS);
  const workSteps = steps.filter(({ task }) =>
    ['rules', 'chapters', 'practice'].includes(task.kind),
  );

  expect(isTimeShort).toBe(true);
  expect(sumMinutes(workSteps)).toBeLessThanOrEqual(MAX_DAILY_WORK_MINUTES);
  expect(workSteps.find(({ task }) => task.kind === 'practice').task.category).toBe('steering');
});

test('the UK online test puts navigation, its largest category, first', () => {
  expect(
    listTasks(createStore(30, 'ukOnline')).find(task => task.kind === 'practice').category,
  ).toBe('navigation');
});

test.each([
  ['ukOnline', { kind: 'mock', formatId: 'uk-part-a' }],
  ['oral', { kind: 'oral' }],
])('the exam "%s" has the mock %j', (examId, expectedTask) => {
  const store = createStore(30, examId);
  store.dispatch(markRuleRead('rule-1'));

  expect(listTasks(store)).toContainEqual(expectedTask);
});

test.each([
  [6, 'trainer'],
  [7, 'mock'],
])('%d days after a mock, the last step is a %s', (dayIndex, expectedKind) => {
  const store = createStore(30);
  store.dispatch(markRuleRead('rule-1'));
  store.dispatch(
    addQuizSession({ config: { mode: 'exam', formatId: 'mock' }, finishedAtMs: NOW_MS }),
  );

  expect(listTasks(store, dayIndex).at(-1).kind).toBe(expectedKind);
});

test('finished practice stays done when another category has more marks to gain', () => {
  const store = createStore(365);

  answerUnseenQuestions(store, { category: 'steering', quizCount: 20 });
  store.dispatch(
    addQuizSession({ config: { mode: 'category', category: 'steering' }, finishedAtMs: NOW_MS }),
  );

  const { steps } = selectDailyPlan(store.getState(), NOW_MS);
  expect(steps.filter(({ task }) => task.kind === 'practice')).toMatchObject([
    { task: { category: 'steering' }, isDone: true },
  ]);
});

test('a rebuilt plan does not list a finished category again', () => {
  const createStep = (category, isDone) => ({ task: { kind: 'practice', category }, isDone });

  const { steps } = keepDoneSteps(
    { steps: [createStep('lights', false), createStep('general', false)] },
    { steps: [createStep('general', true)] },
  );

  expect(steps).toEqual([createStep('general', true), createStep('lights', false)]);
});

describe('a rule that is learnt by heart', () => {
  function gradeRuleSix(paragraphCount) {
    const store = createAppStore({}, {});
    store.dispatch(markRuleRead('rule-6'));
    startPlanListeners(store);
    for (const cardId of listRecallCardIds('rule-6', 'en').slice(0, paragraphCount))
      store.dispatch(gradeParagraph(cardId, 'en', 'good'));
    return store;
  }

  test.each([
    [1, false],
    [Infinity, true],
  ])('after %d paragraphs has isDone %s', (paragraphCount, isDone) => {
    const { steps } = selectDailyPlan(gradeRuleSix(paragraphCount).getState(), NOW_MS);

    expect(steps.find(({ task }) => task.kind === 'recall')).toMatchObject({ isDone });
  });

  test('returns the next day if it was left unfinished', () => {
    expect(listTasks(gradeRuleSix(1), 1)).toContainEqual({ kind: 'recall', ruleId: 'rule-6' });
  });
});

test.each([false, true])(
  'includesGlossaryCards %s decides whether daily cards have new terms',
  includesGlossaryCards => {
    const store = createStore(30);
    store.dispatch(updatePreferences({ study: { includesGlossaryCards } }));

    const { cards } = selectReviewQueue(store.getState(), NOW_MS);

    expect(cards.some(card => card.deckId === 'glossary')).toBe(includesGlossaryCards);
  },
);
