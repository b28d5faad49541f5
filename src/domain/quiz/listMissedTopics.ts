import { getItemAt, groupItems } from '../arrays';
import type { Category } from '../category';
import type { QuestionSummary } from './question';
import { getNarrowestTopic, type Topic } from './questionSelection';
import { hasChoice, type QuizItem } from './quiz';
import { scoreItems } from './scoreQuiz';

export interface MissedTopic {
  topic: Topic;
  category: Category;
  correctCount: number;
  wrongCount: number;
}

/** Returns the topics with a wrong answer, most wrong answers first. Ignores unanswered items. */
export function listMissedTopics(
  items: readonly QuizItem[],
  getQuestion: (questionId: string) => QuestionSummary,
): MissedTopic[] {
  const getTopic = (item: QuizItem) => getNarrowestTopic(getQuestion(item.questionId));
  return [...groupItems(items.filter(hasChoice), item => getTopic(item).id).values()]
    .map(topicItems => {
      const firstItem = getItemAt(topicItems, 0);
      const { correctCount, totalCount } = scoreItems(topicItems);
      return {
        topic: getTopic(firstItem),
        category: firstItem.category,
        correctCount,
        wrongCount: totalCount - correctCount,
      };
    })
    .filter(({ wrongCount }) => wrongCount > 0)
    .sort(
      (left, right) => right.wrongCount - left.wrongCount || left.correctCount - right.correctCount,
    );
}
