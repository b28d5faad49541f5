import fc from 'fast-check';
import { createRange } from '../../../src/domain/arrays';
import { generateNavigationProblem } from '../../../src/domain/problems/generateNavigationProblem';
import { gradeProblem } from '../../../src/domain/problems/gradeProblem';
import { listAnswers } from '../../../src/domain/problems/problem';
import { PROBLEM_KINDS, PROBLEM_LEVELS } from '../../../src/domain/problems/problemKinds';
import STORED_ANSWERS from '../../fixtures/problemAnswers.json';
import { assertProperty } from '../../support/assertProperty';
import { createAnswerTexts, listMistakes } from '../../support/problems';

describe.each(PROBLEM_KINDS)('%s', kind => {
  function assertForAllProblems(assertProblem) {
    const exercises = fc.record({
      level: fc.constantFrom(...PROBLEM_LEVELS),
      seed: fc.noBias(fc.nat()),
    });
    assertProperty(
      fc.property(exercises, exercise =>
        assertProblem(generateNavigationProblem({ kind, ...exercise })),
      ),
      90,
    );
  }

  test('the displayed answers, when typed, earn every mark', () => {
    assertForAllProblems(problem => {
      const { score, mistake } = gradeProblem(problem.steps, createAnswerTexts(problem));
      expect([score.correctCount, mistake]).toEqual([listAnswers(problem.steps).length, undefined]);
    });
  });

  test('each classic error is named', () => {
    assertForAllProblems(problem => {
      for (const { id, values } of listMistakes(problem)) {
        expect(gradeProblem(problem.steps, createAnswerTexts(problem, values)).mistake?.id).toBe(
          id,
        );
      }
    });
  });

  test('every printed figure and drawn point is a number', () => {
    assertForAllProblems(({ givens, extracts, shapes, steps }) => {
      const allShapes = [...shapes, ...steps.flatMap(step => step.shapes ?? [])];
      const equations = steps.flatMap(step => step.equations ?? []);
      expect(JSON.stringify({ givens, extracts, allShapes, equations })).not.toMatch(
        /null|NaN|undefined|Infinity/,
      );
    });
  });

  test.each(PROBLEM_LEVELS)('20 seeds give at least 19 different problems at level %d', level => {
    const statements = createRange(20).map(seed => {
      const { givens, extracts } = generateNavigationProblem({ kind, level, seed });
      return JSON.stringify([givens, extracts]);
    });

    expect(new Set(statements).size).toBeGreaterThanOrEqual(19);
  });

  test('a stored seed still gives the same answers', () => {
    const answers = PROBLEM_LEVELS.flatMap(level =>
      listAnswers(generateNavigationProblem({ kind, level, seed: 1 }).steps),
    );

    expect(answers.map(answer => Number(answer.expected.toFixed(3)))).toEqual(STORED_ANSWERS[kind]);
  });
});

test.each(['compass-transit', 'dr-ep', 'course-to-steer'] as const)(
  '%s prints no compass bearing as a temperature',
  kind => {
    expect(JSON.stringify(generateNavigationProblem({ kind, level: 3, seed: 1 }))).not.toContain(
      '°C',
    );
  },
);

test('a westward great circle labels its drawn angle, not its true course of 240.6°', () => {
  const { steps } = generateNavigationProblem({ kind: 'great-circle', level: 3, seed: 5 });
  const [angle] = steps.find(step => step.id === 'initialCourse').shapes;

  expect(angle.sweepDeg).toBeCloseTo(-119.4, 1);
  expect(angle.label).toBe('N 119.4° W');
});

test.each(createRange(8))('a great circle’s angle label converts to its course, seed %d', seed => {
  const { steps } = generateNavigationProblem({ kind: 'great-circle', level: 3, seed });
  const { shapes, answers } = steps.find(step => step.id === 'initialCourse');
  const [, angleText, side] = /^N ([\d.]+)° ([EW])$/.exec(shapes[0].label);

  const courseDeg = side === 'E' ? Number(angleText) : 360 - Number(angleText);

  expect(Math.abs(courseDeg - answers[0].expected)).toBeLessThanOrEqual(0.05);
});
