import { createSelector } from '@reduxjs/toolkit';
import { deckCatalog } from '../../catalog/decks';
import type { DeckId } from '../../domain/flashcards/deck';
import { buildReviewQueue } from '../../domain/flashcards/reviewQueue';
import type { RootState } from '../rootReducer';

/** Selects today's queue of one deck, or of all decks if `deckId` is undefined. */
export const selectReviewQueue = createSelector(
  (state: RootState) => state.cardSchedules,
  (state: RootState) => state.preferences.study.newCardLimit,
  (_state: RootState, nowMs: number) => nowMs,
  (_state: RootState, _nowMs: number, deckId?: DeckId) => deckId,
  (schedules, newCardLimit, nowMs, deckId) => {
    const decks = deckId ? [deckCatalog.getById(deckId)] : deckCatalog.listAll();
    return buildReviewQueue(decks, { schedules, newCardLimit, nowMs });
  },
);
