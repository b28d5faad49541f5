import type { z } from 'zod';
import type { cardScheduleSchema } from './cardScheduleSchema';
import type { DeckId, Flashcard } from './deck';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;

export type Grade = (typeof GRADES)[number];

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
