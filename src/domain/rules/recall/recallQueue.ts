import type { CardSchedule } from '../../flashcards/cardSchedule';
import { isDueToday } from '../../flashcards/reviewQueue';
import type { RecallCard } from './recallCard';

/** The schedules of one language, by card id. */
export type RecallSchedules = Record<string, CardSchedule>;

export function listDueCardIds(schedules: RecallSchedules, nowMs: number): string[] {
  return Object.entries(schedules)
    .filter(([, schedule]) => isDueToday(schedule, nowMs))
    .map(([cardId]) => cardId);
}

/** Returns the due cards, then the new cards of `ruleId`, each in the order of `cards`. */
export function buildRecallQueue(
  cards: readonly RecallCard[],
  ruleId: string,
  schedules: RecallSchedules,
  nowMs: number,
): RecallCard[] {
  const dueCardIds = listDueCardIds(schedules, nowMs);
  return [
    ...cards.filter(card => dueCardIds.includes(card.id)),
    ...cards.filter(card => card.ruleId === ruleId && !schedules[card.id]),
  ];
}
