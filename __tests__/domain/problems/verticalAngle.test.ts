import { createRange } from '../../../src/domain/arrays';
import { generateNavigationProblem } from '../../../src/domain/problems/generateNavigationProblem';
import { listAnswers } from '../../../src/domain/problems/problem';

function generateProblems(level) {
  return createRange(300).map(seed =>
    generateNavigationProblem({ kind: 'vertical-angle', level, seed }),
  );
}

test.each([1, 2, 3])('level %d measures to the waterline only inside the horizon', level => {
  for (const { taskId, givens, steps } of generateProblems(level)) {
    const horizonNm = 2.03 * Math.sqrt(Number(Object.fromEntries(givens).eyeHeight.figure));
    const isBeyondHorizon = listAnswers(steps)[0].expected > horizonNm;

    expect(taskId).toBe(isBeyondHorizon ? 'hiddenBase' : 'verticalAngle');
  }
});

test.each([
  [1, false],
  [2, false],
  [3, true],
])('level %d includes a hidden base: %s', (level, isExpected) => {
  expect(generateProblems(level).some(({ taskId }) => taskId === 'hiddenBase')).toBe(isExpected);
});
