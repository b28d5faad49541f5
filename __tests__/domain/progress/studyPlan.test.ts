import { examFormatCatalog, questionSummaryCatalog } from '../../../src/catalog/questions';
import { ruleHeadingCatalog } from '../../../src/catalog/rules';
import { listCalendarDays } from '../../../src/domain/progress/activity';
import { listUnreadRules } from '../../../src/domain/progress/listUnreadRules';
import { computeReadiness, findLargestGapCategory } from '../../../src/domain/progress/readiness';
import { appendAttempts } from '../../../src/store/progress/attemptLogSlices';
import { questionStatsSlice } from '../../../src/store/progress/questionStatsSlice';

const BANK = questionSummaryCatalog.listAll();
const STEERING_QUESTIONS = BANK.filter(({ category }) => category === 'steering');
const RULES = ruleHeadingCatalog.listAll();

function createAttempts(questions, isCorrect) {
  return questions.map(({ id }) => ({ questionId: id, isCorrect, answeredAtMs: 0 }));
}

function computeReadinessAfter(attempts) {
  const stats = questionStatsSlice.reducer(undefined, appendAttempts(attempts));
  return computeReadiness(BANK, stats, examFormatCatalog.getById('mock'));
}

describe('readiness', () => {
  test('counts unseen questions against a perfect accuracy', () => {
    expect(computeReadinessAfter(createAttempts(STEERING_QUESTIONS, true)).fraction).toBeCloseTo(
      18 / 50,
    );
  });

  test('is 1 once every earlier miss is corrected', () => {
    const attempts = [...createAttempts(BANK, false), ...createAttempts(BANK, true)];

    expect(computeReadinessAfter(attempts).fraction).toBeCloseTo(1);
  });

  test('drops a question whose latest answer is wrong', () => {
    const attempts = [...createAttempts(BANK, true), ...createAttempts(BANK, false)];

    expect(computeReadinessAfter(attempts).fraction).toBe(0);
  });

  test('has its largest gap in lights once steering is known', () => {
    expect(
      findLargestGapCategory(computeReadinessAfter(createAttempts(STEERING_QUESTIONS, true))),
    ).toBe('lights');
  });
});

test.each([
  ['is the first at the start', [], 'rule-1'],
  ['follows the latest and skips those read', ['rule-19', 'rule-18'], 'rule-20'],
  ['wraps around', ['rule-1', 'annex-4'], 'rule-2'],
  ['is undefined once all are read', RULES.map(rule => rule.id), undefined],
])('the next unread rule %s', (_name, readRuleIds, expectedId) => {
  expect(listUnreadRules(RULES, readRuleIds)[0]?.id).toBe(expectedId);
});

test('the calendar runs from a Sunday to today', () => {
  const days = listCalendarDays({ '2027-01': { '2027-01-08': 25 } }, '2027-01-08');

  expect(days[0]).toEqual({
    date: '2026-10-04',
    weekIndex: 0,
    weekdayIndex: 0,
    answerCount: 0,
    level: 0,
  });
  expect(days.at(-1)).toEqual({
    date: '2027-01-08',
    weekIndex: 13,
    weekdayIndex: 5,
    answerCount: 25,
    level: 3,
  });
});
