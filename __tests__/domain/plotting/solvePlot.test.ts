import fc from 'fast-check';
import { createRange } from '../../../src/domain/arrays';
import { normalizeSignedAngle, toDegrees, toRadians } from '../../../src/domain/geodesy/angles';
import { generateProblem } from '../../../src/domain/plotting/generateProblem';
import { listPlotAnswers, TYPED_NAMES } from '../../../src/domain/plotting/plotAnswers';
import { solvePlot } from '../../../src/domain/plotting/solvePlot';
import { createSeededRandom } from '../../../src/domain/random';
import { assertProperty } from '../../support/assertProperty';
import { BOOK_PROBLEM } from '../../support/plotting';

const STEPS_PER_MINUTE = 10;
const LAST_PLOT_MINUTE = 12;
const ACTION_MINUTE = 15;

function movePoint({ x, y }, directionDeg, distanceNm) {
  return {
    x: x + distanceNm * Math.sin(toRadians(directionDeg)),
    y: y + distanceNm * Math.cos(toRadians(directionDeg)),
  };
}

/** Steps both ships in true motion for two hours, without the solver's relative geometry. */
function simulateShips(problem, solution, newCourseDeg = problem.ownCourseDeg) {
  const stepHours = 1 / STEPS_PER_MINUTE / 60;
  let own = { x: 0, y: 0 };
  let target = movePoint(own, problem.observations[0].bearingDeg, problem.observations[0].rangeNm);
  return createRange(120 * STEPS_PER_MINUTE).map(index => {
    const minute = index / STEPS_PER_MINUTE;
    const [eastNm, northNm] = [target.x - own.x, target.y - own.y];
    const courseDeg = minute < ACTION_MINUTE ? problem.ownCourseDeg : newCourseDeg;
    own = movePoint(own, courseDeg, problem.ownSpeedKn * stepHours);
    target = movePoint(target, solution.targetCourseDeg, solution.targetSpeedKn * stepHours);
    return {
      minute,
      rangeNm: Math.hypot(eastNm, northNm),
      bearingDeg: toDegrees(Math.atan2(eastNm, northNm)),
    };
  });
}

function findClosestSample(samples) {
  return samples.reduce((closest, sample) => (sample.rangeNm < closest.rangeNm ? sample : closest));
}

function assertForProblems(checkProblem) {
  assertProperty(
    fc.property(fc.integer(), seed => {
      const problem = generateProblem(createSeededRandom(seed));
      checkProblem(problem, solvePlot(problem));
    }),
  );
}

test('the solution of the book’s example is the book’s', () => {
  const solution = solvePlot(BOOK_PROBLEM);
  expect(listPlotAnswers(solution, TYPED_NAMES).map(answer => answer.expected)).toEqual([
    0.5, 20, 276, 10.4, -58, 39,
  ]);
});

test('a target already inside the required CPA has no solution', () => {
  expect(solvePlot({ ...BOOK_PROBLEM, requiredCpaNm: 4.5 })).toBeUndefined();
});

test('a ship on the solved course and speed gives all three observations', () => {
  assertForProblems((problem, solution) => {
    const samples = simulateShips(problem, solution);
    problem.observations.forEach(({ bearingDeg, rangeNm }, index) => {
      const sample = samples[index * 6 * STEPS_PER_MINUTE];
      expect(Math.abs(sample.rangeNm - rangeNm)).toBeLessThan(0.11);
      expect(Math.abs(normalizeSignedAngle(sample.bearingDeg - bearingDeg))).toBeLessThan(1.1);
    });
  });
});

test('the simulated ships pass at the solved CPA and TCPA', () => {
  assertForProblems((problem, solution) => {
    const { rangeNm, minute } = findClosestSample(simulateShips(problem, solution));
    expect(rangeNm).toBeCloseTo(solution.cpaNm, 1);
    expect(minute - LAST_PLOT_MINUTE).toBeCloseTo(solution.tcpaMinutes, 0);
  });
});

test('the solved alteration makes the simulated ships pass at the required CPA', () => {
  assertForProblems((problem, solution) => {
    const { rangeNm } = findClosestSample(simulateShips(problem, solution, solution.newCourseDeg));
    expect(rangeNm).toBeCloseTo(problem.requiredCpaNm, 2);
  });
});

test('a smaller alteration to the same side falls short of the required CPA', () => {
  assertForProblems((problem, solution) => {
    for (const fraction of [0.5, 0.95]) {
      const courseDeg = problem.ownCourseDeg + fraction * solution.alterationDeg;
      const { rangeNm } = findClosestSample(simulateShips(problem, solution, courseDeg));
      expect(rangeNm).toBeLessThan(problem.requiredCpaNm);
    }
  });
});

test('the alteration is to starboard for a vessel forward of the beam, and otherwise away', () => {
  const cases = new Set();
  assertForProblems((problem, { alterationDeg }) => {
    const bearingDeg = normalizeSignedAngle(
      problem.observations[2].bearingDeg - problem.ownCourseDeg,
    );
    const sector = `${bearingDeg < 0 ? 'port' : 'starboard'} ${Math.abs(bearingDeg) < 90 ? 'bow' : 'quarter'}`;
    cases.add(`${sector}: ${alterationDeg < 0 ? 'port' : 'starboard'}`);
  });
  expect([...cases].sort()).toEqual([
    'port bow: starboard',
    'port quarter: starboard',
    'starboard bow: starboard',
    'starboard quarter: port',
  ]);
});

test('a problem holds only whole degrees and tenths of a mile', () => {
  assertForProblems(({ observations }) => {
    for (const { bearingDeg, rangeNm } of observations)
      expect(`${bearingDeg} ${rangeNm}`).toMatch(/^\d+ \d+(\.\d)?$/);
  });
});
