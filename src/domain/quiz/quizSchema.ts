import { z } from 'zod';
import { categorySchema } from '../categorySchema';
import { optionIndexSchema } from './optionIndexSchema';
import { questionSelectionSchema } from './questionSelectionSchema';

export const quizConfigSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('category'), category: categorySchema }),
  z.object({ mode: z.literal('rule'), ruleId: z.string() }),
  z.object({ mode: z.literal('custom'), selection: questionSelectionSchema }),
  z.object({ mode: z.literal('timed') }),
  z.object({ mode: z.literal('weak') }),
  z.object({ mode: z.literal('exam'), formatId: z.string() }),
]);

export const quizItemSchema = z.object({
  questionId: z.string(),
  category: categorySchema,
  /** The question's option indexes, in the order shown. */
  optionOrder: z.array(optionIndexSchema),
  isFlagged: z.boolean(),
  answer: z
    .object({
      /** An index into the question's own options; null if its time ran out. */
      choice: optionIndexSchema.nullable(),
      isCorrect: z.boolean(),
      answeredAtMs: z.number(),
    })
    .nullable(),
});

export const quizSchema = z
  .object({
    id: z.string(),
    config: quizConfigSchema,
    items: z.array(quizItemSchema),
    currentIndex: z.int().min(0),
    startedAtMs: z.number(),
    /** The end of an exam, or of a timed quiz's open question. */
    deadlineMs: z.number().nullable(),
    finishedAtMs: z.number().nullable(),
    /** True from the end of the quiz until its result has been shown. */
    isResultPending: z.boolean(),
  })
  .refine(quiz => quiz.currentIndex < quiz.items.length, 'currentIndex is past the last item');
