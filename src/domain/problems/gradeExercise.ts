import type { Score } from '../progress/score';
import { areAnswersComplete, type AnswerTexts } from './answerFields';
import { generateNavigationProblem } from './generateNavigationProblem';
import { gradeAnswer, gradeProblem } from './gradeProblem';
import { listAnswers, type AnswerValues, type Problem } from './problem';
import type { Exercise } from './problemKinds';
import type { Shape } from './shapes';

export function scoreExercise(exercise: Exercise): Score {
  return gradeProblem(generateNavigationProblem(exercise).steps, exercise.answerTexts ?? {}).score;
}

export function isExerciseAnswered(exercise: Exercise, texts: AnswerTexts): boolean {
  return areAnswersComplete(listAnswers(generateNavigationProblem(exercise).steps), texts);
}

/** Returns the shapes that show where a wrong answer leads, if the problem draws one. */
export function buildAttemptShapes({ steps, attempt }: Problem, values: AnswerValues): Shape[] {
  const answer = listAnswers(steps).find(({ name }) => name === attempt?.name);
  const value = answer && values[answer.name];
  if (!attempt || !answer || value === undefined) return [];
  return gradeAnswer(answer, value) === 'wrong' ? attempt.buildShapes(value) : [];
}
