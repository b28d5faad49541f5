import { getItemAt, groupItems } from '../arrays';

/** A vessel is shown from its starboard bow, well inside the arcs of its lights. */
export const CARD_BEARING_DEG = 50;

export type DeckId = 'rules' | 'lights' | 'shapes' | 'sounds' | 'buoys' | 'flags' | 'glossary';

export interface Flashcard {
  deckId: DeckId;
  /** The id of the content record that the card asks for. */
  id: string;
  /** The other records that look or sound the same, and so are correct answers too. */
  equivalentIds: string[];
}

export interface Deck {
  id: DeckId;
  cards: Flashcard[];
}

/** Builds one card for each distinct front, so that no card rejects a correct answer. */
export function buildDeck<Item extends { id: string }>(
  deckId: DeckId,
  items: readonly Item[],
  getFront: (item: Item) => unknown = item => item.id,
): Deck {
  const groups = groupItems(items, item => JSON.stringify(getFront(item)));
  const cards = [...groups.values()].map(group => ({
    deckId,
    id: getItemAt(group, 0).id,
    equivalentIds: group.slice(1).map(item => item.id),
  }));
  return { id: deckId, cards };
}
