import { z } from 'zod';
import { categorySchema } from '../../categorySchema';

export const taskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cards'), dueCount: z.int().min(0), newCount: z.int().min(0) }),
  z.object({ kind: z.literal('rules'), ruleIds: z.array(z.string()).min(1) }),
  z.object({ kind: z.literal('recall'), ruleId: z.string() }),
  z.object({
    kind: z.literal('practice'),
    category: categorySchema,
    quizCount: z.int().positive(),
  }),
  z.object({ kind: z.literal('chapters'), chapterIds: z.array(z.string()).min(1) }),
  z.object({ kind: z.literal('trainer') }),
  z.object({ kind: z.literal('mock'), formatId: z.string() }),
  z.object({ kind: z.literal('oral') }),
]);

export const stepSchema = z.object({
  task: taskSchema,
  durationMinutes: z.int().min(0),
  isDone: z.boolean(),
});

export const dailyPlanSchema = z.object({
  date: z.iso.date(),
  /** True if the days left are too few to cover everything. */
  isTimeShort: z.boolean(),
  steps: z.array(stepSchema),
});
