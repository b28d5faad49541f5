import { z } from 'zod';
import { CATEGORIES } from '../category';
import { categorySchema } from '../categorySchema';

export const MAX_PLAYER_COUNT = 30;
export const MAX_QUESTION_COUNT = 50;

export const challengeSettingsSchema = z.object({
  categories: z
    .array(categorySchema)
    .min(1)
    .max(CATEGORIES.length)
    .default([...CATEGORIES]),
  questionCount: z.int().min(1).max(MAX_QUESTION_COUNT).default(10),
  secondsPerQuestion: z.int().min(5).max(120).default(30),
});

export type ChallengeSettings = z.infer<typeof challengeSettingsSchema>;

export const DEFAULT_CHALLENGE_SETTINGS = challengeSettingsSchema.parse({});
