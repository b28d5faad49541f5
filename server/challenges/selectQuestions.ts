import type { ChallengeRequest } from '../../protocol/challengeRequests';
import type { Category } from '../../src/domain/category';
import type { Question } from '../../src/domain/quiz/question';
import { sampleItems } from '../../src/domain/random';
import { RefusalError } from './RefusalError';

/** Returns the host's own `questionIds`, each once, or else a random draw from `categories`. */
export function selectQuestions(
  bank: readonly Question[],
  { questionIds, categories, questionCount }: ChallengeRequest<'host'>,
): { questions: Question[]; categories: Category[] } {
  if (questionIds) {
    const questions = [...new Set(questionIds)].map(questionId => {
      const question = bank.find(({ id }) => id === questionId);
      if (!question) throw new RefusalError('unknown_questions');
      return question;
    });
    return { questions, categories: [...new Set(questions.map(({ category }) => category))] };
  }
  const candidates = bank.filter(({ category }) => categories.includes(category));
  if (candidates.length === 0) throw new RefusalError('no_questions');
  return { questions: sampleItems(candidates, questionCount, Math.random), categories };
}
