import { questionSummaryCatalog } from '../../../src/catalog/questions';
import { createRange } from '../../../src/domain/arrays';
import { CATEGORIES } from '../../../src/domain/category';
import {
  computeWeakAreaWeight,
  selectWeakAreaQuestions,
} from '../../../src/domain/quiz/selectQuestions';
import { createSeededRandom, sampleItems } from '../../../src/domain/random';
import { DAY_MS } from '../../../src/domain/time';
import { appendAttempts } from '../../../src/store/progress/attemptLogSlices';
import { questionStatsSlice } from '../../../src/store/progress/questionStatsSlice';

const NOW_MS = Date.UTC(2027, 0, 8);
const BANK = questionSummaryCatalog.listAll();

function addAttempts(stats, questions, isCorrect, answeredAtMs) {
  const attempts = questions.map(question => ({
    questionId: question.id,
    isCorrect,
    answeredAtMs,
  }));
  return questionStatsSlice.reducer(stats, appendAttempts(attempts));
}

/** Four months of 40 answers a day, 12 of them wrong, up to yesterday. */
function simulateMonthsOfUse() {
  const random = createSeededRandom(0);
  let stats = {};
  for (let ageDays = 120; ageDays > 0; ageDays--) {
    stats = addAttempts(stats, sampleItems(BANK, 28, random), true, NOW_MS - ageDays * DAY_MS);
    stats = addAttempts(stats, sampleItems(BANK, 12, random), false, NOW_MS - ageDays * DAY_MS);
  }
  return stats;
}

function countRepeatedMisses(earlierStats, seed) {
  const random = createSeededRandom(seed);
  const category = CATEGORIES[seed % CATEGORIES.length];
  const misses = sampleItems(
    BANK.filter(question => question.category === category),
    5,
    random,
  );
  const stats = addAttempts(earlierStats, misses, false, NOW_MS);
  const firstTen = selectWeakAreaQuestions(BANK, stats, NOW_MS, random).slice(0, 10);
  return misses.filter(question => firstTen.includes(question)).length;
}

test.each([
  ['on a fresh install', {}],
  ['after months of use', simulateMonthsOfUse()],
])('five misses are among the first ten for 1,000 seeds %s', (_description, stats) => {
  expect(Math.min(...createRange(1000).map(seed => countRepeatedMisses(stats, seed)))).toBe(5);
});

test('a miss that was answered correctly since loses its priority', () => {
  const [olderMiss, correctedMiss] = BANK;
  let stats = addAttempts({}, [olderMiss], false, NOW_MS - 2);
  stats = addAttempts(stats, [correctedMiss], false, NOW_MS - 1);
  stats = addAttempts(stats, [correctedMiss], true, NOW_MS);

  expect(selectWeakAreaQuestions(BANK, stats, NOW_MS, createSeededRandom(1))[0]).toBe(olderMiss);
});

test.each([
  [6, 1],
  [8, 0.5],
])('one miss in three, %d days ago, weighs %d', (ageDays, expectedWeight) => {
  const stat = { seenCount: 3, wrongCount: 1, lastWrongAtMs: NOW_MS - ageDays * DAY_MS };
  expect(computeWeakAreaWeight(stat, NOW_MS)).toBe(expectedWeight);
});
