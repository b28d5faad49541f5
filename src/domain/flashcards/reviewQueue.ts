import dayjs from 'dayjs';
import { DAY_MS } from '../time';
import { findCardSchedule, type CardSchedule, type CardSchedules } from './cardSchedule';
import type { Deck, Flashcard } from './deck';

interface ReviewContext {
  schedules: CardSchedules;
  /** The new cards allowed on one local date, over all decks. */
  newCardLimit: number;
  nowMs: number;
}

export interface ReviewQueue {
  /** Today's remaining cards, in the order shown. */
  cards: Flashcard[];
  dueCount: number;
  newCount: number;
  startedCount: number;
  totalCount: number;
  /** The earliest review after today, if any is scheduled. */
  nextDueAtMs: number | undefined;
}

function countRemainingNewCards({ schedules, newCardLimit, nowMs }: ReviewContext): number {
  const dayStartMs = dayjs(nowMs).startOf('day').valueOf();
  const dayEndMs = dayjs(nowMs).endOf('day').valueOf();
  const startedToday = Object.values(schedules)
    .flatMap(deckSchedules => Object.values(deckSchedules))
    .filter(({ firstReviewAtMs }) => firstReviewAtMs >= dayStartMs && firstReviewAtMs <= dayEndMs);
  return Math.max(0, newCardLimit - startedToday.length);
}

/** A review dated in the future was made with the clock set ahead, so its card is due now. */
function correctDueTime(schedule: CardSchedule, nowMs: number): CardSchedule {
  return schedule.lastReviewAtMs > nowMs + DAY_MS ? { ...schedule, dueAtMs: nowMs } : schedule;
}

export function isDueToday(schedule: CardSchedule, nowMs: number): boolean {
  return correctDueTime(schedule, nowMs).dueAtMs <= dayjs(nowMs).endOf('day').valueOf();
}

export function omitNewCards(deck: Deck, schedules: CardSchedules): Deck {
  return { ...deck, cards: deck.cards.filter(card => findCardSchedule(schedules, card)) };
}

/** Returns the started cards by due time, and the unseen cards with one from each deck in turn. */
function partitionCards(decks: readonly Deck[], { schedules, nowMs }: ReviewContext) {
  const started: { card: Flashcard; schedule: CardSchedule }[] = [];
  const unseen: { card: Flashcard; index: number }[] = [];
  for (const deck of decks) {
    deck.cards.forEach((card, index) => {
      const schedule = findCardSchedule(schedules, card);
      if (schedule) started.push({ card, schedule: correctDueTime(schedule, nowMs) });
      else unseen.push({ card, index });
    });
  }
  started.sort((left, right) => left.schedule.dueAtMs - right.schedule.dueAtMs);
  unseen.sort((left, right) => left.index - right.index);
  return { started, unseen };
}

/**
 * Orders the cards that are due by the end of the local date, then the new cards. A card within a
 * learning step comes last until its step has elapsed, so a session never waits for one.
 */
export function buildReviewQueue(decks: readonly Deck[], context: ReviewContext): ReviewQueue {
  const { nowMs } = context;
  const dayEndMs = dayjs(nowMs).endOf('day').valueOf();
  const { started, unseen } = partitionCards(decks, context);
  const isWithinStep = ({ phase, dueAtMs }: CardSchedule) => phase !== 'Review' && dueAtMs > nowMs;
  const dueEntries = started.filter(({ schedule }) => schedule.dueAtMs <= dayEndMs);
  const newEntries = unseen.slice(0, countRemainingNewCards(context));
  return {
    cards: [
      ...dueEntries.filter(({ schedule }) => !isWithinStep(schedule)),
      ...newEntries,
      ...dueEntries.filter(({ schedule }) => isWithinStep(schedule)),
    ].map(({ card }) => card),
    dueCount: dueEntries.length,
    newCount: newEntries.length,
    startedCount: started.length,
    totalCount: started.length + unseen.length,
    nextDueAtMs: started[dueEntries.length]?.schedule.dueAtMs,
  };
}
