import { lruMemoize } from '@reduxjs/toolkit';
import type { Score } from '../progress/score';
import { areAnswersComplete, type AnswerTexts } from './answerFields';
import { generateNavigationProblem } from './generateNavigationProblem';
import { gradeAnswer, gradeProblem } from './gradeProblem';
import { listAnswers, type AnswerValues, type Problem } from './problem';
import type { Exercise } from './problemKinds';
import type { Shape } from './shapes';

/** A paper's problems are each shown, graded, and then shown again with their solution. */
const CACHED_PROBLEM_COUNT = 12;

export const getExerciseProblem = lruMemoize(generateNavigationProblem, {
  maxSize: CACHED_PROBLEM_COUNT,
  equalityCheck: (left: Exercise, right: Exercise) =>
    left.seed === right.seed && left.kind === right.kind && left.level === right.level,
});

export function scoreExercise(exercise: Exercise): Score {
  return gradeProblem(getExerciseProblem(exercise).steps, exercise.answerTexts ?? {}).score;
}

export function isExerciseAnswered(exercise: Exercise, texts: AnswerTexts): boolean {
  return areAnswersComplete(listAnswers(getExerciseProblem(exercise).steps), texts);
}

/** Returns the shapes that show where a wrong answer leads, if the problem draws one. */
export function buildAttemptShapes({ steps, attempt }: Problem, values: AnswerValues): Shape[] {
  const answer = listAnswers(steps).find(({ name }) => name === attempt?.name);
  const value = answer && values[answer.name];
  if (!attempt || !answer || value === undefined) return [];
  return gradeAnswer(answer, value) === 'wrong' ? attempt.buildShapes(value) : [];
}
