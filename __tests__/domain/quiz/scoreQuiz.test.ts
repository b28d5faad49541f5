import { examFormatCatalog } from '../../../src/catalog/questions';
import { createRange } from '../../../src/domain/arrays';
import { countExamPassAnswers } from '../../../src/domain/quiz/examFormat';
import { gradeExam, scoreItems } from '../../../src/domain/quiz/scoreQuiz';

function createItems(category, correctCount, totalCount) {
  return createRange(totalCount).map(index => ({
    category,
    answer: { isCorrect: index < correctCount },
  }));
}

test('counts an unanswered question as wrong', () => {
  expect(scoreItems([{ answer: null }])).toEqual({ correctCount: 0, totalCount: 1 });
});

test.each([
  [34, { isPassed: false, shortfallCount: 1 }],
  [35, { isPassed: true, shortfallCount: 0 }],
])('grades %d of 50 in the mock exam', (correctCount, expectedResult) => {
  const items = createItems('steering', correctCount, 50);
  expect(gradeExam(items, examFormatCatalog.getById('mock'))).toMatchObject(expectedResult);
});

test.each([
  [18, 18, 16, true],
  [17, 20, 20, false],
  [20, 17, 20, false],
  [20, 20, 15, false],
])(
  'grades section scores %d, %d and %d in the UK-style mock of release 1.0',
  (rules, buoyage, navigation, isPassed) => {
    const items = [
      ...createItems('steering', rules, 20),
      ...createItems('buoyage', buoyage, 20),
      ...createItems('navigation', navigation, 20),
    ];
    expect(gradeExam(items, examFormatCatalog.getById('uk-style')).isPassed).toBe(isPassed);
  },
);

test.each([
  [[11, 11, 10, 2, 2, 2, 2], 0],
  [[10, 12, 12, 4, 4, 4, 4], 1],
  [[12, 12, 12, 4, 4, 0, 4], 2],
])('section scores %j in the UK-style mock are %d short', (correctCounts, shortfallCount) => {
  const items = correctCounts.flatMap((correctCount, index) =>
    createItems('navigation', correctCount, index < 3 ? 12 : 4),
  );
  expect(gradeExam(items, examFormatCatalog.getById('uk-part-a'))).toMatchObject({
    shortfallCount,
  });
});

test.each([
  ['mock', 35],
  ['uk-part-a', 40],
  ['uk-style', 52],
])('format %s needs at least %d correct answers', (formatId, expectedCount) => {
  expect(countExamPassAnswers(examFormatCatalog.getById(formatId))).toBe(expectedCount);
});
