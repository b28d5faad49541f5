import { z } from 'zod';
import { groupItems } from '../arrays';
import { findWeakestScore, sumScores, TARGET_ACCURACY, type Score } from '../progress/score';
import type { Topic } from '../quiz/questionSelection';
import {
  challengeResultsSchema,
  type AnswerSheet,
  type ChallengeResults,
  type QuestionResult,
  type RecordedChoice,
} from './challengeResults';

/** The results of a challenge, as its host keeps them. */
export const classReportSchema = z.object({
  id: z.string(),
  code: z.string(),
  heldAtMs: z.number(),
  results: challengeResultsSchema,
});

export type ClassReport = z.infer<typeof classReportSchema>;

export interface TopicScore extends Score {
  topic: Topic;
  questions: QuestionResult[];
  /** Parallel to the results' `answerSheets`. */
  playerScores: Score[];
}

export interface MarkedAnswer {
  question: QuestionResult;
  mark: 'correct' | 'wrong' | Exclude<RecordedChoice, number>;
  chosenOption?: NonNullable<QuestionResult['options']>[number];
}

export function createClassReport(
  { code, enteredAtMs }: { code: string; enteredAtMs: number },
  results: ChallengeResults,
): ClassReport {
  return { id: `${enteredAtMs}-${code}`, code, heldAtMs: enteredAtMs, results };
}

/** Returns one answer for each of `questions`. */
export function markAnswers(
  questions: readonly QuestionResult[],
  sheet: AnswerSheet,
): MarkedAnswer[] {
  return questions.map((question, index) => {
    const choice = sheet.choices[index] ?? 'absent';
    if (typeof choice !== 'number') return { question, mark: choice };
    const mark = choice === question.correctIndex ? 'correct' : 'wrong';
    return { question, mark, chosenOption: question.options?.[choice] };
  });
}

/** An unanswered question counts against the player, and one that they were not asked does not. */
export function scoreAnswers(answers: readonly MarkedAnswer[]): Score {
  return {
    correctCount: answers.filter(({ mark }) => mark === 'correct').length,
    totalCount: answers.filter(({ mark }) => mark !== 'absent').length,
  };
}

/** Orders rules by number, and then the other topics. */
function getSortKey({ kind, id }: Topic): string {
  return kind === 'rule' ? id.replace(/\d+/, digits => digits.padStart(2, '0')) : `~${id}`;
}

/** Returns the columns of the cadet-by-rule table. */
export function listTopicScores({ questions, answerSheets }: ChallengeResults): TopicScore[] {
  const markedSheets = answerSheets.map(sheet => markAnswers(questions, sheet));
  return [...groupItems(questions, ({ topic }) => topic?.id).values()]
    .flatMap(topicQuestions => {
      const topic = topicQuestions[0]?.topic;
      const playerScores = markedSheets.map(answers =>
        scoreAnswers(answers.filter(({ question }) => topicQuestions.includes(question))),
      );
      const classScore = sumScores(playerScores);
      if (!topic || classScore.totalCount === 0) return [];
      return { topic, questions: topicQuestions, playerScores, ...classScore };
    })
    .sort((left, right) => (getSortKey(left.topic) < getSortKey(right.topic) ? -1 : 1));
}

/** Returns the class's weakest topic, if it is below the pass mark. */
export function findTopicToReteach(scores: readonly TopicScore[]): TopicScore | undefined {
  return findWeakestScore(
    scores.filter(score => score.correctCount / score.totalCount < TARGET_ACCURACY),
  );
}

/** Returns the wrong option of `questions` that most players chose. */
export function findCommonMistake(results: ChallengeResults, questions: readonly QuestionResult[]) {
  const mistakes = results.answerSheets
    .flatMap(sheet => markAnswers(results.questions, sheet))
    .filter(({ mark, question }) => mark === 'wrong' && questions.includes(question));
  const [commonMistakes = []] = [
    ...groupItems(mistakes, ({ chosenOption }) => chosenOption).values(),
  ].sort((left, right) => right.length - left.length);
  const option = commonMistakes[0]?.chosenOption;
  return option && { option, playerCount: commonMistakes.length };
}
