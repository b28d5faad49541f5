import { createRange } from '../arrays';
import type { QuestionStats } from '../progress/questionStats';
import { sampleItems, shuffleItems, type RandomSource } from '../random';
import { MINUTE_MS } from '../time';
import type { ExamFormat } from './examFormat';
import { OPTION_COUNT, type QuestionSummary } from './question';
import {
  DEFAULT_SELECTION,
  drawQuestions,
  PRACTICE_QUESTION_COUNT,
  type Topic,
} from './questionSelection';
import { TIMED_QUESTION_MS, type Quiz, type QuizConfig } from './quiz';
import { selectExamQuestions, selectWeakAreaQuestions } from './selectQuestions';

interface QuizContext {
  bank: readonly QuestionSummary[];
  getExamFormat(formatId: string): ExamFormat;
  stats: QuestionStats;
  nowMs: number;
  random: RandomSource;
}

function selectQuestions(config: QuizConfig, context: QuizContext): QuestionSummary[] {
  const { bank, stats, random } = context;
  const drawFromTopic = (topic: Topic) =>
    drawQuestions(bank, { ...DEFAULT_SELECTION, topics: [topic] }, stats, random);

  switch (config.mode) {
    case 'category':
      return drawFromTopic({ kind: 'category', id: config.category });
    case 'rule':
      return drawFromTopic({ kind: 'rule', id: config.ruleId });
    case 'custom':
      return drawQuestions(bank, config.selection, stats, random);
    case 'timed':
      return sampleItems(bank, PRACTICE_QUESTION_COUNT, random);
    case 'weak':
      return selectWeakAreaQuestions(bank, stats, context.nowMs, random);
    case 'exam':
      return selectExamQuestions(bank, context.getExamFormat(config.formatId), random);
  }
}

function computeFirstDeadlineMs(config: QuizConfig, context: QuizContext): number | null {
  if (config.mode === 'timed') return context.nowMs + TIMED_QUESTION_MS;
  if (config.mode !== 'exam') return null;
  return context.nowMs + context.getExamFormat(config.formatId).durationMinutes * MINUTE_MS;
}

export function shuffleOptionOrder(random: RandomSource): number[] {
  return shuffleItems(createRange(OPTION_COUNT), random);
}

export function createQuiz(id: string, config: QuizConfig, context: QuizContext): Quiz {
  return {
    id,
    config,
    items: selectQuestions(config, context).map(question => ({
      questionId: question.id,
      category: question.category,
      optionOrder: shuffleOptionOrder(context.random),
      isFlagged: false,
      answer: null,
    })),
    currentIndex: 0,
    startedAtMs: context.nowMs,
    deadlineMs: computeFirstDeadlineMs(config, context),
    finishedAtMs: null,
    isResultPending: false,
  };
}
