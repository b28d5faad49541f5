import type { Deck } from '../domain/flashcards/deck';
import { createCatalog } from './createCatalog';

export const deckCatalog = createCatalog<Deck>('deck', () =>
  require('../../generated/flashcard-decks.json'),
);
