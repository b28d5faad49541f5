import { examFormatCatalog } from '../../../src/catalog/questions';
import { createRange } from '../../../src/domain/arrays';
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
  'grades section scores %d, %d and %d in the UK-style mock',
  (rules, buoyage, navigation, isPassed) => {
    const items = [
      ...createItems('steering', rules, 20),
      ...createItems('buoyage', buoyage, 20),
      ...createItems('navigation', navigation, 20),
    ];
    expect(gradeExam(items, examFormatCatalog.getById('uk-style')).isPassed).toBe(isPassed);
  },
);
