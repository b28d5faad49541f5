import fc from 'fast-check';
import { questionCatalog, questionSummaryCatalog } from '../../../src/catalog/questions';
import { CATEGORIES } from '../../../src/domain/category';
import {
  DEFAULT_SELECTION,
  drawQuestions,
  filterQuestions,
  MEDIA_FILTERS,
  toggleTopic,
} from '../../../src/domain/quiz/questionSelection';
import { createSeededRandom } from '../../../src/domain/random';
import { assertProperty } from '../../support/assertProperty';

const BANK = [
  { id: 'a-001', category: 'steering', ruleId: 'rule-13' },
  { id: 'a-002', category: 'lights', ruleId: 'rule-26', figureKind: 'lights' },
  { id: 'a-003', category: 'sounds', ruleId: 'rule-35', figureKind: 'sound' },
  { id: 'a-004', category: 'navigation', chapterId: 'charts-tides' },
];

/** a-001 was missed and then corrected, a-002 is missed, and the others are unseen. */
const STATS = {
  a: {
    'a-001': { seenCount: 2, wrongCount: 1, consecutiveCorrectCount: 1 },
    'a-002': { seenCount: 1, wrongCount: 1, consecutiveCorrectCount: 0 },
  },
};

const RULE_13 = { kind: 'rule', id: 'rule-13' };
const LIGHTS = { kind: 'category', id: 'lights' };

test.each([
  [{}, ['a-001', 'a-002', 'a-003', 'a-004']],
  [{ topics: [RULE_13] }, ['a-001']],
  [{ topics: [{ kind: 'chapter', id: 'charts-tides' }] }, ['a-004']],
  [{ topics: [RULE_13, LIGHTS] }, ['a-001', 'a-002']],
  [{ media: 'pictures' }, ['a-002']],
  [{ media: 'sounds' }, ['a-003']],
  [{ history: 'unseen' }, ['a-003', 'a-004']],
  [{ history: 'missed' }, ['a-002']],
  [{ topics: [RULE_13], media: 'pictures' }, []],
])('%j matches %j', (filters, expectedIds) => {
  const questions = filterQuestions(BANK, { ...DEFAULT_SELECTION, ...filters }, STATS);
  expect(questions.map(question => question.id)).toEqual(expectedIds);
});

test('a known question is drawn last', () => {
  assertProperty(
    fc.property(fc.integer(), seed => {
      expect(drawQuestions(BANK, DEFAULT_SELECTION, STATS, createSeededRandom(seed))[3].id).toBe(
        'a-001',
      );
    }),
  );
});

test('a draw has as many distinct questions as its length and its matches allow', () => {
  const bank = questionSummaryCatalog.listAll();
  const selections = fc.record({
    topics: fc.subarray(CATEGORIES.map(id => ({ kind: 'category', id }))),
    media: fc.constantFrom(...MEDIA_FILTERS),
    history: fc.constant('any'),
    questionCount: fc.integer({ min: 1, max: 50 }),
  });
  assertProperty(
    fc.property(selections, fc.integer(), (selection, seed) => {
      const matchCount = filterQuestions(bank, selection, {}).length;
      const questions = drawQuestions(bank, selection, {}, createSeededRandom(seed));
      expect(new Set(questions).size).toBe(Math.min(matchCount, selection.questionCount));
    }),
  );
});

test('"sounds only" matches exactly the questions of the bank that play a sound', () => {
  const matches = filterQuestions(
    questionSummaryCatalog.listAll(),
    { ...DEFAULT_SELECTION, media: 'sounds' },
    {},
  );
  const soundQuestions = questionCatalog.listAll().filter(({ figure }) => figure?.kind === 'sound');
  expect(matches.map(({ id }) => id).sort()).toEqual(soundQuestions.map(({ id }) => id).sort());
});

test('the order in which topics are chosen does not matter', () => {
  expect(toggleTopic([RULE_13], LIGHTS)).toEqual(toggleTopic([LIGHTS], RULE_13));
});

test('toggling a selected topic removes it', () => {
  expect(toggleTopic([LIGHTS, RULE_13], { ...LIGHTS })).toEqual([RULE_13]);
});
