import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { sumScores } from '../../../src/domain/progress/score';
import { OPTION_COUNT } from '../../../src/domain/quiz/question';
import { getCurrentItem } from '../../../src/domain/quiz/quiz';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import { selectCategoryScores } from '../../../src/store/progress/progressSelectors';
import { answerQuestion, goToQuestion } from '../../../src/store/quiz/playQuiz';
import { selectPendingQuizzes } from '../../../src/store/quiz/quizSelectors';
import { startQuiz } from '../../../src/store/quiz/startQuiz';
import { openTestStore } from '../../support/openTestStore';

const STEERING = { mode: 'category', category: 'steering' };
const NAVIGATION = { mode: 'category', category: 'navigation' };
const WEAK_AREAS = { mode: 'weak' };

let dispatch;
let getState;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ dispatch, getState } = await openTestStore());
});

/** Returns the ids of the answered questions, latest first. */
function answerQuestions(quizId, questionCount, isCorrect) {
  return Array.from({ length: questionCount }, () => {
    const quiz = getState().quizzes[quizId];
    const { id, correctIndex } = questionSummaryCatalog.getById(getCurrentItem(quiz).questionId);
    jest.advanceTimersByTime(SECOND_MS);
    dispatch(answerQuestion(quizId, isCorrect ? correctIndex : (correctIndex + 1) % OPTION_COUNT));
    dispatch(goToQuestion(quizId, quiz.currentIndex + 1));
    return id;
  }).reverse();
}

function listFirstWeakAreaIds(questionCount) {
  const quizId = dispatch(startQuiz(WEAK_AREAS));
  return getState()
    .quizzes[quizId].items.slice(0, questionCount)
    .map(item => item.questionId);
}

test.each([STEERING, { mode: 'rule', ruleId: 'rule-17' }, { mode: 'timed' }, WEAK_AREAS])(
  'a $mode quiz with an answer resumes',
  config => {
    const quizId = dispatch(startQuiz(config));
    answerQuestions(quizId, 1, false);

    expect(dispatch(startQuiz(config))).toBe(quizId);
  },
);

test('a quiz with answers stays open when another category starts', () => {
  const quizId = dispatch(startQuiz(STEERING));
  answerQuestions(quizId, 15, true);

  dispatch(startQuiz(NAVIGATION));

  expect(getState().quizzes[quizId]).toMatchObject({ currentIndex: 15, finishedAtMs: null });
});

test('a quiz without an answer is replaced', () => {
  dispatch(startQuiz(STEERING));

  const quizId = dispatch(startQuiz(NAVIGATION));

  expect(Object.keys(getState().quizzes)).toEqual([quizId]);
});

test('misses lead Weak areas after 8 days', () => {
  const missedIds = answerQuestions(dispatch(startQuiz(STEERING)), 5, false);

  jest.advanceTimersByTime(8 * DAY_MS);

  expect(listFirstWeakAreaIds(5)).toEqual(missedIds);
});

test('misses lead Weak areas although an earlier weak-areas quiz is open', () => {
  answerQuestions(dispatch(startQuiz(WEAK_AREAS)), 1, true);

  const missedIds = answerQuestions(dispatch(startQuiz(STEERING)), 5, false);

  expect(listFirstWeakAreaIds(5)).toEqual(missedIds);
});

describe('after an exam with one answer has expired unseen', () => {
  let examId;
  let missedIds;

  beforeEach(() => {
    examId = dispatch(startQuiz({ mode: 'exam', formatId: 'uk-style' }));
    answerQuestions(examId, 1, true);
    // The exam opens with its rules section, so its answer cannot correct a navigation miss.
    const practiceId = dispatch(startQuiz(NAVIGATION));
    answerQuestions(practiceId, 10, true);
    missedIds = answerQuestions(practiceId, 5, false);
    jest.advanceTimersByTime(3 * HOUR_MS);
    answerQuestions(practiceId, 1, true);
  });

  test('accuracy counts only the answers given', () => {
    expect(sumScores(selectCategoryScores(getState()))).toEqual({
      correctCount: 12,
      totalCount: 17,
    });
  });

  test('the real misses lead Weak areas', () => {
    expect(listFirstWeakAreaIds(5)).toEqual(missedIds);
  });

  test('its result is still offered', () => {
    expect(selectPendingQuizzes(getState()).map(quiz => quiz.id)).toContain(examId);
  });
});
