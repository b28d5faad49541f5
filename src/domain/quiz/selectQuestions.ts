import { CATEGORIES } from '../category';
import {
  getQuestionStat,
  isRecentlyMissed,
  isUncorrectedMiss,
  type QuestionStat,
  type QuestionStats,
} from '../progress/questionStats';
import { sampleItems, sampleWeightedItems, shuffleItems, type RandomSource } from '../random';
import type { ExamFormat, ExamSection } from './examFormat';
import type { QuestionSummary } from './question';
import { PRACTICE_QUESTION_COUNT } from './questionSelection';

export function computeWeakAreaWeight(stat: QuestionStat, nowMs: number): number {
  const weight = (stat.wrongCount + 1) / (stat.seenCount + 1);
  return isRecentlyMissed(stat, nowMs) ? 2 * weight : weight;
}

/**
 * Puts uncorrected misses of any age first, latest first, and draws the rest by
 * weight. By weight alone, five misses would be lost among a thousand unseen questions.
 */
export function selectWeakAreaQuestions(
  bank: readonly QuestionSummary[],
  stats: QuestionStats,
  nowMs: number,
  random: RandomSource,
): QuestionSummary[] {
  const entries = bank.map(question => {
    const stat = getQuestionStat(stats, question.id);
    return { question, stat, isUncorrected: isUncorrectedMiss(stat) };
  });
  const misses = entries
    .filter(entry => entry.isUncorrected)
    .sort((left, right) => (right.stat.lastWrongAtMs ?? 0) - (left.stat.lastWrongAtMs ?? 0))
    .slice(0, PRACTICE_QUESTION_COUNT);
  const others = sampleWeightedItems(
    entries.filter(entry => !entry.isUncorrected),
    PRACTICE_QUESTION_COUNT - misses.length,
    entry => computeWeakAreaWeight(entry.stat, nowMs),
    random,
  );
  return [...misses, ...others].map(entry => entry.question);
}

function isInSectionChapters({ chapterId }: QuestionSummary, section: ExamSection): boolean {
  return section.chapterPrefixes?.some(prefix => chapterId?.startsWith(prefix)) ?? true;
}

/** Fills each section's category quotas. Sections keep their order; each is shuffled within. */
export function selectExamQuestions(
  bank: readonly QuestionSummary[],
  format: ExamFormat,
  random: RandomSource,
): QuestionSummary[] {
  return format.sections.flatMap(section => {
    const questions = CATEGORIES.flatMap(category => {
      const questionCount = section.questionCounts[category];
      if (questionCount === undefined) return [];
      const candidates = bank.filter(
        question => question.category === category && isInSectionChapters(question, section),
      );
      return sampleItems(candidates, questionCount, random);
    });
    return shuffleItems(questions, random);
  });
}
