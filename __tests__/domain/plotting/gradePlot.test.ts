import fc from 'fast-check';
import {
  getExpectedAnswer,
  isAnswerCorrect,
  PLOT_QUANTITIES,
  PLOT_TOLERANCES,
} from '../../../src/domain/plotting/gradePlot';
import { readPlotAnswers } from '../../../src/domain/plotting/plotFields';
import { formatPlotTime } from '../../../src/domain/plotting/plottingProblem';
import { assertProperty } from '../../support/assertProperty';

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

test('an answer is correct exactly when it is within tolerance of the solution as shown', () => {
  const property = fc.property(
    fc.constantFrom(...PLOT_QUANTITIES),
    fc.double({ min: 6, max: 20, noNaN: true }),
    fc.constantFrom(-1, 1),
    fc.constantFrom(0, 0.01),
    (quantity, exactValue, sign, excess) => {
      const solution = { [quantity]: exactValue };
      const answer =
        getExpectedAnswer(quantity, solution) + sign * (PLOT_TOLERANCES[quantity] + excess);
      return isAnswerCorrect(quantity, { [quantity]: answer }, solution) === (excess === 0);
    },
  );
  assertProperty(property);
});
