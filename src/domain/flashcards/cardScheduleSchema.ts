import { z } from 'zod';

export const cardScheduleSchema = z.object({
  phase: z.enum(['Learning', 'Review', 'Relearning']),
  dueAtMs: z.number(),
  firstReviewAtMs: z.number(),
  lastReviewAtMs: z.number(),
  stabilityDays: z.number().min(0.001),
  difficulty: z.number().min(1).max(10),
  learningStepIndex: z.int().min(0),
  reviewCount: z.int().positive(),
  lapseCount: z.int().min(0),
});
