import { z } from 'zod';
import { createRange, groupItems } from '../arrays';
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

function markAnswer(question: QuestionResult, choice: RecordedChoice = 'absent'): MarkedAnswer {
  if (typeof choice !== 'number') return { question, mark: choice };
  const mark = choice === question.correctIndex ? 'correct' : 'wrong';
  return { question, mark, chosenOption: question.options?.[choice] };
}

/** Returns one answer for each of `questions`. */
export function markAnswers(
  questions: readonly QuestionResult[],
  sheet: AnswerSheet,
): MarkedAnswer[] {
  return questions.map((question, index) => markAnswer(question, sheet.choices[index]));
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

export function listTopics(questions: readonly QuestionResult[]): Topic[] {
  return [...groupItems(questions, ({ topic }) => topic?.id).values()]
    .flatMap(([question]) => question?.topic ?? [])
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Returns the columns of the cadet-by-rule table. */
export function listTopicScores({ questions, answerSheets }: ChallengeResults): TopicScore[] {
  return listTopics(questions)
    .map(topic => {
      const topicQuestions = questions.filter(question => question.topic?.id === topic.id);
      const playerScores = answerSheets.map(({ choices }) =>
        scoreAnswers(
          topicQuestions.map(question =>
            markAnswer(question, choices[questions.indexOf(question)]),
          ),
        ),
      );
      return { topic, questions: topicQuestions, playerScores, ...sumScores(playerScores) };
    })
    .filter(({ totalCount }) => totalCount > 0);
}

/** Returns the class's weakest topic, if it is below the pass mark. */
export function findTopicToReteach(scores: readonly TopicScore[]): TopicScore | undefined {
  return findWeakestScore(
    scores.filter(score => score.correctCount / score.totalCount < TARGET_ACCURACY),
  );
}

/** Splits `items` into the fewest blocks of about equal length. */
function splitEvenly<Item>(items: readonly Item[], maxLength: number): Item[][] {
  const blockCount = Math.ceil(items.length / maxLength);
  const length = Math.ceil(items.length / blockCount);
  return createRange(blockCount).map(index => items.slice(index * length, (index + 1) * length));
}

/** Splits the table's columns into blocks that fit. The block of the topic to re-teach is first. */
export function splitTopicColumns<Column extends { topic: Topic; isWeakest: boolean }>(
  columns: readonly Column[],
  { maxRuleCount, maxMixedCount }: { maxRuleCount: number; maxMixedCount: number },
): Column[][] {
  const isRule = (column: Column) => column.topic.kind === 'rule';
  const blocks =
    columns.length <= maxMixedCount
      ? splitEvenly(columns, maxMixedCount)
      : [
          ...splitEvenly(columns.filter(isRule), maxRuleCount),
          ...splitEvenly(
            columns.filter(column => !isRule(column)),
            maxMixedCount,
          ),
        ];
  const hasWeakest = (block: Column[]) => block.some(column => column.isWeakest);
  return [...blocks.filter(hasWeakest), ...blocks.filter(block => !hasWeakest(block))];
}

/** Returns the wrong option of `questions` that most players chose. */
export function findCommonMistake(results: ChallengeResults, questions: readonly QuestionResult[]) {
  const mistakes = results.answerSheets
    .flatMap(({ choices }) =>
      questions.map(question => markAnswer(question, choices[results.questions.indexOf(question)])),
    )
    .filter(({ mark }) => mark === 'wrong');
  const [commonMistakes = []] = [
    ...groupItems(mistakes, ({ chosenOption }) => chosenOption).values(),
  ].sort((left, right) => right.length - left.length);
  const option = commonMistakes[0]?.chosenOption;
  return option && { option, playerCount: commonMistakes.length };
}
