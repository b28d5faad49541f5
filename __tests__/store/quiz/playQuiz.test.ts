import { MINUTE_MS } from '../../../src/domain/time';
import { selectQuizSessions } from '../../../src/store/progress/progressSelectors';
import { finishQuiz, REVIEWABLE_QUIZ_COUNT } from '../../../src/store/quiz/finishQuiz';
import { answerQuestion, applyQuizDeadlines, goToQuestion } from '../../../src/store/quiz/playQuiz';
import { markResultShown } from '../../../src/store/quiz/quizzesSlice';
import { startQuiz } from '../../../src/store/quiz/startQuiz';
import { openTestStore } from '../../support/openTestStore';

const MOCK_EXAM = { mode: 'exam', formatId: 'mock' };

beforeEach(() => jest.useFakeTimers());

async function openQuiz(config) {
  const { dispatch, getState } = await openTestStore();
  const quizId = dispatch(startQuiz(config));
  return { dispatch, getState, quizId, getQuiz: () => getState().quizzes[quizId] };
}

describe('a practice quiz', () => {
  test('records only the first answer to a question', async () => {
    const { dispatch, getState, quizId } = await openQuiz({ mode: 'weak' });

    dispatch(answerQuestion(quizId, 0));
    dispatch(answerQuestion(quizId, 1));

    expect(getState().recentAttempts).toHaveLength(1);
  });

  test('leaves an open exam alone', async () => {
    const { dispatch, getQuiz } = await openQuiz(MOCK_EXAM);

    dispatch(startQuiz({ mode: 'weak' }));

    expect(getQuiz()).toMatchObject({ finishedAtMs: null });
  });
});

describe('a timed quiz', () => {
  test('loses only the open question during a long absence', async () => {
    const { dispatch, getQuiz } = await openQuiz({ mode: 'timed' });

    jest.advanceTimersByTime(30 * MINUTE_MS);
    dispatch(applyQuizDeadlines());

    expect(getQuiz().items.flatMap(item => item.answer ?? [])).toMatchObject([
      { isCorrect: false },
    ]);
  });

  test('keeps a question that timed out from the statistics', async () => {
    const { dispatch, getState } = await openQuiz({ mode: 'timed' });

    jest.advanceTimersByTime(MINUTE_MS);
    dispatch(applyQuizDeadlines());

    expect(getState().questionStats).toEqual({});
  });

  test('gives each question a full minute', async () => {
    const { dispatch, quizId, getQuiz } = await openQuiz({ mode: 'timed' });
    dispatch(answerQuestion(quizId, 0));
    jest.advanceTimersByTime(5 * MINUTE_MS);

    dispatch(goToQuestion(quizId, 1));

    expect(getQuiz().deadlineMs).toBe(Date.now() + MINUTE_MS);
  });
});

describe('an exam', () => {
  test('lets an answer be changed', async () => {
    const { dispatch, quizId, getQuiz } = await openQuiz(MOCK_EXAM);

    dispatch(answerQuestion(quizId, 0));
    dispatch(answerQuestion(quizId, 3));

    expect(getQuiz().items[0].answer.choice).toBe(3);
  });

  test('reveals nothing through the statistics before its end', async () => {
    const { dispatch, getState, quizId } = await openQuiz(MOCK_EXAM);

    dispatch(answerQuestion(quizId, 0));

    expect(getState().questionStats).toEqual({});
  });

  test('refuses an answer after its deadline', async () => {
    const { dispatch, quizId, getQuiz } = await openQuiz(MOCK_EXAM);

    jest.advanceTimersByTime(60 * MINUTE_MS);
    dispatch(answerQuestion(quizId, 0));

    expect(getQuiz().items[0].answer).toBeNull();
  });

  test('ends at its deadline, however late that is noticed', async () => {
    const { dispatch, getQuiz } = await openQuiz(MOCK_EXAM);

    jest.advanceTimersByTime(500 * MINUTE_MS);
    dispatch(applyQuizDeadlines());

    expect(getQuiz().finishedAtMs - getQuiz().startedAtMs).toBe(60 * MINUTE_MS);
  });

  test('adds only its answered questions to the statistics', async () => {
    const { dispatch, getState, quizId, getQuiz } = await openQuiz(MOCK_EXAM);
    dispatch(answerQuestion(quizId, 0));

    dispatch(finishQuiz(quizId));

    expect(getState().recentAttempts).toMatchObject([
      { questionId: getQuiz().items[0].questionId },
    ]);
  });

  test('is recorded once when handed in twice', async () => {
    const { dispatch, getState, quizId } = await openQuiz(MOCK_EXAM);

    dispatch(finishQuiz(quizId));
    dispatch(finishQuiz(quizId));

    expect(selectQuizSessions(getState())).toHaveLength(1);
  });

  test('in the UK style cannot skip an unanswered question', async () => {
    const { dispatch, quizId, getQuiz } = await openQuiz({ mode: 'exam', formatId: 'uk-style' });

    dispatch(goToQuestion(quizId, 1));

    expect(getQuiz().currentIndex).toBe(0);
  });

  test('in the UK style cannot go back', async () => {
    const { dispatch, quizId, getQuiz } = await openQuiz({ mode: 'exam', formatId: 'uk-style' });
    dispatch(answerQuestion(quizId, 0));
    dispatch(goToQuestion(quizId, 1));

    dispatch(goToQuestion(quizId, 0));

    expect(getQuiz().currentIndex).toBe(1);
  });
});

test('the history outlasts the questions of old quizzes', async () => {
  const { dispatch, getState } = await openTestStore();

  for (let index = 0; index <= REVIEWABLE_QUIZ_COUNT; index++) {
    const quizId = dispatch(startQuiz({ mode: 'timed' }));
    dispatch(finishQuiz(quizId));
    dispatch(markResultShown(quizId));
  }

  expect(Object.keys(getState().quizzes)).toHaveLength(REVIEWABLE_QUIZ_COUNT);
  expect(selectQuizSessions(getState())).toHaveLength(REVIEWABLE_QUIZ_COUNT + 1);
});
