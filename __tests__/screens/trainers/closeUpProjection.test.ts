import { SCOPE_SIZE } from '../../../src/components/radar/radarProjection';
import { createRange } from '../../../src/domain/arrays';
import { generateProblem } from '../../../src/domain/plotting/generateProblem';
import { solvePlot } from '../../../src/domain/plotting/solvePlot';
import { createSeededRandom } from '../../../src/domain/random';
import {
  buildConstruction,
  CONSTRUCTION_STEPS,
} from '../../../src/screens/trainers/RadarPlotting/buildConstruction';
import { createCloseUpProjection } from '../../../src/screens/trainers/RadarPlotting/closeUpProjection';

/** In canvas units. */
const CHARACTER_WIDTH = 9;
const PROBLEMS = createRange(100).map(seed => generateProblem(createSeededRandom(seed)));

function isClipped({ x, y, text }) {
  return Math.min(x, y, SCOPE_SIZE - x, SCOPE_SIZE - y) < (text.length * CHARACTER_WIDTH) / 2;
}

test.each(CONSTRUCTION_STEPS.slice(1))('the close-up of step %s clips none of its labels', step => {
  const labels = PROBLEMS.flatMap(problem => {
    const solution = solvePlot(problem);
    const projection = createCloseUpProjection(problem, solution, step);
    const construction = buildConstruction(problem, solution, projection);
    return [...construction.echoes.labels, ...construction[step].labels];
  });
  expect(labels.filter(isClipped)).toEqual([]);
});
