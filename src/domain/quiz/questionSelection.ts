import type { z } from 'zod';
import { getQuestionStat, isUncorrectedMiss, type QuestionStats } from '../progress/questionStats';
import { sampleItems, type RandomSource } from '../random';
import type { QuestionSummary } from './question';
import type { topicSchema, questionSelectionSchema } from './questionSelectionSchema';

export const PRACTICE_QUESTION_COUNT = 20;
export const MEDIA_FILTERS = ['any', 'pictures', 'sounds'] as const;
export const HISTORY_FILTERS = ['any', 'unseen', 'missed'] as const;

export type Topic = z.infer<typeof topicSchema>;
export type QuestionSelection = z.infer<typeof questionSelectionSchema>;

export const DEFAULT_SELECTION: QuestionSelection = {
  topics: [],
  media: 'any',
  history: 'any',
  questionCount: PRACTICE_QUESTION_COUNT,
};

const TOPIC_FIELDS = { category: 'category', rule: 'ruleId', chapter: 'chapterId' } as const;

export function getNarrowestTopic({
  ruleId,
  chapterId,
  category,
}: Pick<QuestionSummary, 'ruleId' | 'chapterId' | 'category'>): Topic {
  if (ruleId) return { kind: 'rule', id: ruleId };
  return chapterId ? { kind: 'chapter', id: chapterId } : { kind: 'category', id: category };
}

function isInTopic(question: QuestionSummary, { kind, id }: Topic): boolean {
  return question[TOPIC_FIELDS[kind]] === id;
}

/** Returns the number of `questions` in each topic of `kind`, by topic id. */
export function countTopicQuestions(
  questions: readonly QuestionSummary[],
  kind: Topic['kind'],
): Map<string | undefined, number> {
  const counts = new Map<string | undefined, number>();
  for (const question of questions) {
    const topicId = question[TOPIC_FIELDS[kind]];
    counts.set(topicId, (counts.get(topicId) ?? 0) + 1);
  }
  return counts;
}

export function includesTopic(topics: readonly Topic[], { kind, id }: Topic): boolean {
  return topics.some(topic => topic.kind === kind && topic.id === id);
}

/** Keeps the topics sorted, so that equal selections are equal whatever the order of choice. */
export function toggleTopic(topics: readonly Topic[], topic: Topic): Topic[] {
  if (includesTopic(topics, topic)) return topics.filter(other => !includesTopic([topic], other));
  return [...topics, topic].sort((left, right) => (left.id < right.id ? -1 : 1));
}

function matchesMedia({ figureKind }: QuestionSummary, media: QuestionSelection['media']): boolean {
  if (media === 'sounds') return figureKind === 'sound';
  return media === 'any' || (figureKind !== undefined && figureKind !== 'sound');
}

function matchesHistory(
  { id }: QuestionSummary,
  history: QuestionSelection['history'],
  stats: QuestionStats,
): boolean {
  if (history === 'any') return true;
  const stat = getQuestionStat(stats, id);
  return history === 'unseen' ? stat.seenCount === 0 : isUncorrectedMiss(stat);
}

/** Returns every question of `bank` that matches `selection`, whatever its `questionCount`. */
export function filterQuestions(
  bank: readonly QuestionSummary[],
  { topics, media, history }: QuestionSelection,
  stats: QuestionStats,
): QuestionSummary[] {
  return bank.filter(
    question =>
      (topics.length === 0 || topics.some(topic => isInTopic(question, topic))) &&
      matchesMedia(question, media) &&
      matchesHistory(question, history, stats),
  );
}

/** Draws unseen and missed questions before known ones, so that practice raises mastery. */
export function drawQuestions(
  bank: readonly QuestionSummary[],
  selection: QuestionSelection,
  stats: QuestionStats,
  random: RandomSource,
): QuestionSummary[] {
  const candidates = filterQuestions(bank, selection, stats);
  const isKnown = ({ id }: QuestionSummary) =>
    getQuestionStat(stats, id).consecutiveCorrectCount > 0;
  return [candidates.filter(question => !isKnown(question)), candidates.filter(isKnown)]
    .flatMap(questions => sampleItems(questions, selection.questionCount, random))
    .slice(0, selection.questionCount);
}
