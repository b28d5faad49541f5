import { isAnswerCorrect } from '../../../src/domain/plotting/gradePlot';
import { readPlotAnswers } from '../../../src/domain/plotting/plotFields';
import { formatPlotTime } from '../../../src/domain/plotting/plottingProblem';

const TEXTS = {
  cpaNm: '٠٫٥',
  tcpaMinutes: '20',
  targetCourseDeg: '276',
  targetSpeedKn: '10,4',
  aspectDeg: '58',
  newCourseDeg: '040',
};

test.each([
  ['cpaNm', 0.9, 0.66, true],
  ['cpaNm', 1, 0.66, false],
  ['targetCourseDeg', 358, 3, true],
  ['targetCourseDeg', 357, 3, false],
  ['aspectDeg', -2, 2, true],
  ['aspectDeg', 58, -58, false],
])('%s of %d against a solution of %d is correct: %s', (quantity, answer, solution, isCorrect) => {
  expect(isAnswerCorrect(quantity, { [quantity]: answer }, { [quantity]: solution })).toBe(
    isCorrect,
  );
});

test('a draft accepts Arabic digits and a decimal comma, and makes a red aspect negative', () => {
  expect(readPlotAnswers({ ...TEXTS, aspectSide: 'port' })).toMatchObject({
    cpaNm: 0.5,
    targetSpeedKn: 10.4,
    aspectDeg: -58,
  });
});

test('only an end-on aspect may lack a side', () => {
  expect(readPlotAnswers(TEXTS)).toBeNull();
  expect(readPlotAnswers({ ...TEXTS, aspectDeg: '0' })).toMatchObject({ aspectDeg: 0 });
});

test('a time after midnight wraps', () => {
  expect(formatPlotTime({ startHour: 23 }, 59.6)).toBe('0000');
});
