import { createSelector } from '@reduxjs/toolkit';
import { deckCatalog } from '../../catalog/decks';
import type { DeckId } from '../../domain/flashcards/deck';
import { buildReviewQueue, omitNewCards } from '../../domain/flashcards/reviewQueue';
import type { RootState } from '../rootReducer';

/** Selects today's queue of one deck, or of all decks if `deckId` is undefined. */
export const selectReviewQueue = createSelector(
  (state: RootState) => state.cardSchedules,
  (state: RootState) => state.preferences.study.newCardLimit,
  (state: RootState) => state.preferences.study.includesGlossaryCards,
  (_state: RootState, nowMs: number) => nowMs,
  (_state: RootState, _nowMs: number, deckId?: DeckId) => deckId,
  (schedules, newCardLimit, includesGlossaryCards, nowMs, deckId) => {
    const decks = deckId
      ? [deckCatalog.getById(deckId)]
      : deckCatalog
          .listAll()
          .map(deck =>
            deck.id === 'glossary' && !includesGlossaryCards ? omitNewCards(deck, schedules) : deck,
          );
    return buildReviewQueue(decks, { schedules, newCardLimit, nowMs });
  },
);
