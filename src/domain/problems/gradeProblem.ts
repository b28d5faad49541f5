import type { Score } from '../progress/score';
import type { Verdict } from '../quiz/verdict';
import { readAnswers, type AnswerTexts } from './answerFields';
import { listAnswers, type Answer, type AnswerValues, type Step } from './problem';

const FLOATING_POINT_MARGIN = 1e-9;

/** Returns the distance between two values of `answer`, the short way round a compass or a clock. */
export function measureDifference({ format }: Answer<string>, left: number, right: number): number {
  const { period = Infinity } = format;
  const difference = Math.abs(left - right) % period;
  return Math.min(difference, period - difference);
}

function isWithinTolerance(answer: Answer<string>, value: number, reference: number): boolean {
  return measureDifference(answer, value, reference) <= answer.tolerance + FLOATING_POINT_MARGIN;
}

export function gradeAnswer(answer: Answer<string>, value: number | undefined): Verdict {
  if (value === undefined) return 'unanswered';
  return isWithinTolerance(answer, value, answer.expected) ? 'correct' : 'wrong';
}

/** Returns the best-fitting mistake that explains a wrong answer and that no answer contradicts. */
function findMistake<Name extends string>(
  steps: readonly Step<string, Name>[],
  values: AnswerValues<Name>,
) {
  const answers = listAnswers(steps);
  const candidates = steps.flatMap(({ mistakes = [] }, stepIndex) =>
    mistakes.flatMap(mistake => {
      const comparisons = answers.flatMap(answer => {
        const value = values[answer.name];
        const predicted = mistake.values[answer.name];
        return value === undefined || predicted === undefined ? [] : { answer, value, predicted };
      });
      const isMatch =
        comparisons.some(({ answer, value }) => gradeAnswer(answer, value) === 'wrong') &&
        comparisons.every(({ answer, value, predicted }) =>
          isWithinTolerance(answer, value, predicted),
        );
      const differences = comparisons.map(({ answer, value, predicted }) =>
        measureDifference(answer, value, predicted),
      );
      return isMatch
        ? {
            id: mistake.id,
            stepIndex,
            matchCount: comparisons.length,
            difference: Math.max(...differences),
          }
        : [];
    }),
  );
  return candidates.sort(
    (left, right) => right.matchCount - left.matchCount || left.difference - right.difference,
  )[0];
}

/** Returns the worst of `verdicts`, or undefined if there is none. */
export function combineVerdicts(verdicts: readonly (Verdict | undefined)[]): Verdict | undefined {
  return (['wrong', 'unanswered', 'correct'] as const).find(verdict => verdicts.includes(verdict));
}

export function scoreVerdicts(verdicts: readonly Verdict[]): Score {
  return {
    correctCount: verdicts.filter(verdict => verdict === 'correct').length,
    totalCount: verdicts.length,
  };
}

/** Gives one mark for each answer. A step's verdict is undefined if the answers do not show it. */
export function gradeProblem<Name extends string>(
  steps: readonly Step<string, Name>[],
  texts: AnswerTexts,
) {
  const values = readAnswers(listAnswers(steps), texts);
  const verdictsByStep = steps.map(({ answers = [] }) =>
    answers.map(answer => gradeAnswer(answer, values[answer.name])),
  );
  const mistake = findMistake(steps, values);
  const stepVerdicts = verdictsByStep.map((verdicts, stepIndex): Verdict | undefined => {
    if (stepIndex === mistake?.stepIndex) return 'wrong';
    if (verdicts.length > 0) return combineVerdicts(verdicts);
    // A step without an answer of its own is judged by the answers that depend on it.
    const areLaterAnswersCorrect =
      combineVerdicts(verdictsByStep.slice(stepIndex).flat()) === 'correct';
    return areLaterAnswersCorrect || (mistake && stepIndex < mistake.stepIndex)
      ? 'correct'
      : undefined;
  });
  return { values, mistake, stepVerdicts, score: scoreVerdicts(verdictsByStep.flat()) };
}

export type ProblemGrade = ReturnType<typeof gradeProblem<string>>;
