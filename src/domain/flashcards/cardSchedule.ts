import { z } from 'zod';
import type { DeckId, Flashcard } from './deck';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;

export type Grade = (typeof GRADES)[number];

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

/** The FSRS memory state of a card. A new card has none. */
export type CardSchedule = z.infer<typeof cardScheduleSchema>;

/** Schedules by deck id, then by card id. */
export type CardSchedules = Partial<Record<DeckId, Record<string, CardSchedule>>>;

export function findCardSchedule(
  schedules: CardSchedules,
  card: Flashcard,
): CardSchedule | undefined {
  return schedules[card.deckId]?.[card.id];
}
