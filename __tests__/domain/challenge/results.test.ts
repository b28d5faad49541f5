import fc from 'fast-check';
import { parse } from 'papaparse';
import {
  findCommonMistake,
  findTopicToReteach,
  listTopicScores,
} from '../../../src/domain/challenge/classReport';
import { formatResultsCsv } from '../../../src/domain/challenge/formatResultsCsv';
import {
  computeAnswerPoints,
  listRankGains,
  rankPlayers,
} from '../../../src/domain/challenge/standings';
import { assertProperty } from '../../support/assertProperty';

function createQuestion(ruleNumber, fields) {
  return {
    citation: `Rule ${ruleNumber}`,
    topic: { kind: 'rule', id: `rule-${ruleNumber}` },
    promptAr: 'سؤال',
    answerAr: 'أ',
    options: [...'أبجد'].map(textAr => ({ textAr })),
    correctIndex: 0,
    correctCount: 1,
    totalCount: 3,
    ...fields,
  };
}

const RESULTS = {
  players: [],
  questions: [
    createQuestion(17, { figure: { kind: 'flags' } }),
    createQuestion(5),
    createQuestion(17),
  ],
  answerSheets: [
    { nick: 'Salem', choices: [0, 0, 2] },
    { nick: 'Mariam', choices: [1, 0, 2] },
    { nick: 'Omar', choices: ['absent', 0, 'unanswered'] },
  ],
};

function formatCsv(fields) {
  const wording = {
    language: 'ar',
    getHeading: String,
    getMarkName: String,
    getFigureName: ({ kind }) => kind,
  };
  return formatResultsCsv({ ...RESULTS, ...fields }, wording);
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

test('a player who overtakes two others gains two rows', () => {
  const standings = [
    { score: 2100, latestPoints: 1100 },
    { score: 1090, latestPoints: 0 },
    { score: 1050, latestPoints: 0 },
  ];
  expect(listRankGains(standings)).toEqual([2, -1, -1]);
});

describe('the class report', () => {
  const scores = listTopicScores(RESULTS);

  test('has a column for each rule, in numerical order', () => {
    expect(scores.map(({ topic }) => topic.id)).toEqual(['rule-5', 'rule-17']);
  });

  test('counts an unanswered question against a cadet, and not one that they were not asked', () => {
    expect(scores[1].playerScores).toEqual([
      { correctCount: 1, totalCount: 2 },
      { correctCount: 0, totalCount: 2 },
      { correctCount: 0, totalCount: 1 },
    ]);
  });

  test('names the weakest rule and its most common mistake', () => {
    const { topic, questions } = findTopicToReteach(scores);
    expect(topic.id).toBe('rule-17');
    expect(findCommonMistake(RESULTS, questions)).toEqual({
      option: { textAr: 'ج' },
      playerCount: 2,
    });
  });

  test('has nothing to teach again at the pass mark', () => {
    expect(findTopicToReteach([{ correctCount: 7, totalCount: 10 }])).toBeUndefined();
  });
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

  test('counts only the questions that a late joiner was asked', () => {
    const players = [{ rank: 1, nick: 'Omar', score: 1100, correctCount: 1 }];
    expect(parse(formatCsv({ players })).data[1]).toEqual(['1', 'Omar', '1100', '1', '2']);
  });

  test('names the figure of a question', () => {
    expect(parse(formatCsv({})).data[3]).toEqual([
      '1',
      'القاعدة 17',
      'سؤال',
      'flags',
      'أ',
      '2',
      '3',
    ]);
  });

  test('ends with every answer', () => {
    expect(parse(formatCsv({})).data.slice(-4)).toEqual([
      ['Mariam', '3', 'القاعدة 17', 'ج', 'wrong'],
      ['Omar', '1', 'القاعدة 17', '', 'absent'],
      ['Omar', '2', 'القاعدة 5', 'أ', 'correct'],
      ['Omar', '3', 'القاعدة 17', '', 'unanswered'],
    ]);
  });
});
