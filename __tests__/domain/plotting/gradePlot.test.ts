import fc from 'fast-check';
import { generateProblem } from '../../../src/domain/plotting/generateProblem';
import { findIncompleteStage, gradePlot } from '../../../src/domain/plotting/gradePlot';
import { PLOT_STAGES } from '../../../src/domain/plotting/plotAnswers';
import { formatDrawnLine } from '../../../src/domain/plotting/plotDrawing';
import { formatPlotTime } from '../../../src/domain/plotting/plottingProblem';
import { solvePlot } from '../../../src/domain/plotting/solvePlot';
import {
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
} from '../../../src/domain/radar/planeVector';
import { createSeededRandom } from '../../../src/domain/random';
import { assertProperty } from '../../support/assertProperty';
import { BOOK_PROBLEM } from '../../support/plotting';

const SOLUTION = solvePlot(BOOK_PROBLEM);
const FIGURES = {
  cpaNm: '0.5',
  tcpaMinutes: '20',
  targetCourseDeg: '276',
  targetSpeedKn: '10.4',
  aspectDeg: '58',
  'aspectDeg.side': 'port',
  newCourseDeg: '40',
};

function gradeBookPlot(overrides) {
  return gradePlot(BOOK_PROBLEM, SOLUTION, { ...FIGURES, ...overrides });
}

test.each([
  [0, 'correct'],
  [8, 'wrong'],
])('lines drawn %d° off the solution are %s', (errorDeg, expectedVerdict) => {
  assertProperty(
    fc.property(fc.nat(), seed => {
      const problem = generateProblem(createSeededRandom(seed));
      const solution = solvePlot(problem);
      const { pointONm, pointWNm, cpaPointNm, newPointONm } = solution;
      const linesNm = [
        subtractVectors(cpaPointNm, pointONm),
        subtractVectors(pointWNm, pointONm),
        subtractVectors(newPointONm, pointWNm),
      ];
      const texts = linesNm.map((lineNm, index) =>
        formatDrawnLine(
          PLOT_STAGES[index],
          createVector(getDirectionDeg(lineNm) + errorDeg, getMagnitude(lineNm)),
        ),
      );

      const { drawings } = gradePlot(problem, solution, Object.assign({}, ...texts));

      expect(drawings.map(drawing => drawing.verdict)).toEqual(Array(3).fill(expectedVerdict));
    }),
    50,
  );
});

test('right figures without a construction earn 6 marks of 9', () => {
  expect(gradeBookPlot().score).toEqual({ correctCount: 6, totalCount: 9 });
});

test('W at the wrong distance is wrong', () => {
  expect(gradeBookPlot({ pointWDeg: '180', pointWNm: '1.2' }).drawings[1].verdict).toBe('wrong');
});

test.each([
  ['ownWayReversed', { pointWDeg: '1', pointWNm: '2.4' }],
  ['relativeAsTrue', { targetCourseDeg: '223', targetSpeedKn: '15' }],
  ['targetCourseReversed', { targetCourseDeg: '96' }],
  ['timeFromFirstEcho', { tcpaMinutes: '32' }],
  ['aspectMisnamed', { 'aspectDeg.side': 'starboard' }],
])('the error %s is named', (mistakeId, texts) => {
  expect(gradeBookPlot(texts).mistake.id).toBe(mistakeId);
});

test('an aspect without a side leaves its stage incomplete', () => {
  expect(findIncompleteStage(SOLUTION, { ...FIGURES, 'aspectDeg.side': '' }).id).toBe('pointW');
});

test('a time after midnight wraps', () => {
  expect(formatPlotTime({ ...BOOK_PROBLEM, startHour: 23 }, 65)).toBe('0005');
});
