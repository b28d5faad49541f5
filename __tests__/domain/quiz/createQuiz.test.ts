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
  [{ mode: 'exam', formatId: 'uk-part-a' }, 52, 2_100_000],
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

test("the UK-style mock's section on regulations draws from that book", () => {
  const questions = listQuestions({ mode: 'exam', formatId: 'uk-part-a' }).slice(44, 48);
  expect(questions.filter(({ chapterId }) => chapterId.startsWith('regulations'))).toHaveLength(4);
});

test('each chapter prefix of the UK-style mock has questions, which no other prefix matches', () => {
  const prefixes = examFormatCatalog
    .getById('uk-part-a')
    .sections.flatMap(section => section.chapterPrefixes ?? []);
  const bank = questionSummaryCatalog.listAll();
  for (const prefix of prefixes) {
    expect(prefixes.filter(other => other.startsWith(prefix))).toEqual([prefix]);
    expect(bank.some(({ chapterId }) => chapterId?.startsWith(prefix))).toBe(true);
  }
});
