import { getFieldNames } from '../../src/domain/problems/answerFields';
import { getAnswerSide, roundAnswer } from '../../src/domain/problems/answerFormats';
import { generateNavigationProblem } from '../../src/domain/problems/generateNavigationProblem';
import { formatClock } from '../../src/domain/problems/phrase';
import { listAnswers } from '../../src/domain/problems/problem';

/** Returns what a cadet would type for `value`. */
function formatAnswerTexts(answer, value) {
  const { format } = answer;
  const names = getFieldNames(answer);
  const roundedValue = roundAnswer(value, format);
  const magnitude = format.sides ? Math.abs(roundedValue) : roundedValue;
  const texts = {
    [names.magnitude]: String(magnitude),
    [names.side]: getAnswerSide(roundedValue, format) ?? '',
  };
  if (format.notation === 'clock') texts[names.magnitude] = formatClock(magnitude);
  if (format.notation === 'degreesMinutes') {
    texts[names.magnitude] = String(Math.floor(magnitude));
    texts[names.arcmin] = ((magnitude % 1) * 60).toFixed(1);
  }
  return texts;
}

/** Returns the texts of the right answers, with `overrides` in place of some values. */
export function createAnswerTexts(problem, overrides = {}) {
  const texts = listAnswers(problem.steps).map(answer =>
    formatAnswerTexts(answer, overrides[answer.name] ?? answer.expected),
  );
  return Object.assign({}, ...texts);
}

export function listMistakes(problem) {
  return problem.steps.flatMap(step => step.mistakes ?? []);
}

/** Returns an exercise that was answered with its last classic error. */
export function createMistakenExercise(kind, level, seed) {
  const problem = generateNavigationProblem({ kind, level, seed });
  return {
    kind,
    level,
    seed,
    answerTexts: createAnswerTexts(problem, listMistakes(problem).at(-1).values),
  };
}

/** Make good 075° at 6.5 kn, in a stream that sets 145° at 2 kn. */
export const STEERING_EXERCISE = {
  kind: 'course-to-steer',
  level: 1,
  seed: 1599,
  answerTexts: null,
};
export const STEERING_ANSWERS = { course: '058', downstreamCourse: '092', speed: '6.9' };
