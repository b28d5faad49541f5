import { examFormatCatalog, questionSummaryCatalog } from '../../../src/catalog/questions';
import { CATEGORIES } from '../../../src/domain/category';
import { createQuiz } from '../../../src/domain/quiz/createQuiz';
import { createSeededRandom } from '../../../src/domain/random';

function buildQuiz(config) {
  return createQuiz('quiz', config, {
    bank: questionSummaryCatalog.listAll(),
    getExamFormat: examFormatCatalog.getById,
    stats: {},
    nowMs: 0,
    random: createSeededRandom(1),
  });
}

function listQuestions(config) {
  return buildQuiz(config).items.map(item => questionSummaryCatalog.getById(item.questionId));
}

const MOCK_EXAM = { mode: 'exam', formatId: 'mock' };

describe.each([
  [{ mode: 'timed' }, 20, 60_000],
  [MOCK_EXAM, 50, 3_600_000],
  [{ mode: 'exam', formatId: 'uk-style' }, 60, 2_400_000],
  [{ mode: 'weak' }, 20, null],
])('%j', (config, expectedCount, expectedDeadlineMs) => {
  test(`has ${expectedCount} distinct questions`, () => {
    expect(new Set(listQuestions(config)).size).toBe(expectedCount);
  });

  test(`has the deadline ${expectedDeadlineMs}`, () => {
    expect(buildQuiz(config).deadlineMs).toBe(expectedDeadlineMs);
  });
});

test('the mock exam covers every category', () => {
  expect(new Set(listQuestions(MOCK_EXAM).map(question => question.category))).toEqual(
    new Set(CATEGORIES),
  );
});

test('a quiz on Rule 1 has no question on Rules 10 to 19', () => {
  const questions = listQuestions({ mode: 'rule', ruleId: 'rule-1' });
  expect(new Set(questions.map(question => question.ruleId))).toEqual(new Set(['rule-1']));
});

test('any option can be shown first', () => {
  expect(new Set(buildQuiz(MOCK_EXAM).items.map(item => item.optionOrder[0])).size).toBe(4);
});
