import { isUncorrectedMiss, type QuestionStats } from '../progress/questionStats';
import { hasChoice, serializeConfig, type Quiz, type QuizConfig } from './quiz';

function lacksLaterMiss({ items, startedAtMs }: Quiz, stats: QuestionStats): boolean {
  return Object.values(stats)
    .flatMap(statsById => Object.entries(statsById))
    .some(
      ([questionId, stat]) =>
        isUncorrectedMiss(stat) &&
        (stat.lastWrongAtMs ?? 0) > startedAtMs &&
        !items.some(item => item.questionId === questionId),
    );
}

/**
 * Returns the quiz that a start with `config` continues: an open exam, or a practice quiz with an
 * answer. A weak-areas quiz is not continued once it lacks a question that was missed later.
 */
export function findResumableQuiz(
  openQuizzes: readonly Quiz[],
  config: QuizConfig,
  stats: QuestionStats,
): Quiz | undefined {
  return openQuizzes.find(quiz => {
    if (serializeConfig(quiz.config) !== serializeConfig(config)) return false;
    if (config.mode === 'weak' && lacksLaterMiss(quiz, stats)) return false;
    return config.mode === 'exam' || quiz.items.some(hasChoice);
  });
}
