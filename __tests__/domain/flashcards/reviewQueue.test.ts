import { buildDeck } from '../../../src/domain/flashcards/deck';
import { buildReviewQueue } from '../../../src/domain/flashcards/reviewQueue';
import { scheduleCard } from '../../../src/domain/flashcards/scheduleCard';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';

const NOON_MS = new Date(2027, 0, 8, 12).getTime();
const RULES = buildDeck('rules', [{ id: 'r1' }, { id: 'r2' }, { id: 'r3' }]);
const FLAGS = buildDeck('flags', [{ id: 'f1' }, { id: 'f2' }]);

function listCardIds(decks, context) {
  const queue = buildReviewQueue(decks, {
    schedules: {},
    newCardLimit: 3,
    nowMs: NOON_MS,
    ...context,
  });
  return queue.cards.map(card => card.id);
}

function gradeFirstRule(grade) {
  return { rules: { r1: scheduleCard(undefined, grade, NOON_MS) } };
}

test('takes new cards from each deck in turn, up to the limit', () => {
  expect(listCardIds([RULES, FLAGS], {})).toEqual(['r1', 'f1', 'r2']);
});

test('counts a card started in another deck against the limit', () => {
  expect(listCardIds([FLAGS], { schedules: gradeFirstRule('easy'), newCardLimit: 1 })).toEqual([]);
});

test('renews the limit on the next date', () => {
  const context = {
    schedules: gradeFirstRule('easy'),
    newCardLimit: 1,
    nowMs: NOON_MS + 13 * HOUR_MS,
  };

  expect(listCardIds([RULES], context)).toEqual(['r2']);
});

test('puts a forgotten card last while its step lasts', () => {
  expect(listCardIds([RULES], { schedules: gradeFirstRule('again') })).toEqual(['r2', 'r3', 'r1']);
});

test('puts a forgotten card first once its step has elapsed', () => {
  const context = { schedules: gradeFirstRule('again'), nowMs: NOON_MS + MINUTE_MS };

  expect(listCardIds([RULES], context)).toEqual(['r1', 'r2', 'r3']);
});

test('a review is due from the start of its date and no earlier', () => {
  const schedules = gradeFirstRule('easy');
  const morningMs = schedules.rules.r1.dueAtMs - 11 * HOUR_MS;

  expect(listCardIds([RULES], { schedules, nowMs: morningMs })).toContain('r1');
  expect(listCardIds([RULES], { schedules, nowMs: morningMs - DAY_MS })).not.toContain('r1');
});

test('ignores the schedule of a card that no longer exists', () => {
  const schedules = { rules: { removed: scheduleCard(undefined, 'again', NOON_MS - DAY_MS) } };

  expect(listCardIds([RULES], { schedules })).toEqual(['r1', 'r2', 'r3']);
});
