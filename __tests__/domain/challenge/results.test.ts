import fc from 'fast-check';
import { parse } from 'papaparse';
import { formatResultsCsv } from '../../../src/domain/challenge/formatResultsCsv';
import { computeAnswerPoints, rankPlayers } from '../../../src/domain/challenge/standings';
import { assertProperty } from '../../support/assertProperty';

function formatCsv({ players = [], questions = [] }, language = 'en') {
  return formatResultsCsv({ players, questions }, language, column => column);
}

test('one more correct answer outranks any speed', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 50 }), questionCount => {
      const slowestScore = questionCount * computeAnswerPoints(0, questionCount);
      const fastestScore = (questionCount - 1) * computeAnswerPoints(1, questionCount);
      expect(slowestScore).toBeGreaterThan(fastestScore);
    }),
  );
});

test('equal scores share a rank', () => {
  const standings = rankPlayers([0, 1000, 2000, 1000].map(score => ({ score })));
  expect(standings.map(standing => standing.rank)).toEqual([1, 2, 2, 4]);
});

describe('the results CSV', () => {
  test('starts with a byte order mark', () => {
    expect(formatCsv({})[0]).toBe('\ufeff');
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['@Salem', "'@Salem"],
    ['سالم, "Jr"', 'سالم, "Jr"'],
  ])('keeps the nickname %s as text', (nick, expectedCell) => {
    const players = [{ rank: 1, nick, score: 1100, correctCount: 1 }];
    expect(parse(formatCsv({ players })).data[1][1]).toBe(expectedCell);
  });

  test('lists the missed questions in the given language, most missed first', () => {
    const questions = [2, 3, 0].map(correctCount => ({
      citation: 'Rule 5',
      promptAr: `سؤال ${correctCount}`,
      answerAr: 'جواب',
      correctCount,
      totalCount: 3,
    }));
    expect(parse(formatCsv({ questions }, 'ar')).data.slice(3)).toEqual([
      ['القاعدة 5', 'سؤال 0', 'جواب', '3', '3'],
      ['القاعدة 5', 'سؤال 2', 'جواب', '1', '3'],
    ]);
  });
});
