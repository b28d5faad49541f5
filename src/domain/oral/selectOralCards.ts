import type { TrainerStat } from '../progress/trainerStats';
import { shuffleItems, type RandomSource } from '../random';
import { MOCK_ORALS } from './mockOrals';
import { getPointCardId, type OralCardSummary } from './oralCard';
import { isMockMode, type MockMode, type OralMode } from './oralSession';

const PRACTICE_CARD_COUNT = 5;
/** Leaves room for unseen cards in a topic's practice, however many points were missed. */
const MAX_REPEATED_CARD_COUNT = 2;

interface SelectionContext {
  cards: readonly OralCardSummary[];
  missedPointIds: readonly string[];
  latestByCardId: TrainerStat['latestByItemId'];
  random: RandomSource;
}

function selectMockCards(mode: MockMode, shuffledCards: OralCardSummary[]): OralCardSummary[] {
  const selectedCards: OralCardSummary[] = [];
  for (const topic of MOCK_ORALS[mode].topics) {
    const nextCard = shuffledCards.find(
      card => card.topic === topic && !selectedCards.includes(card),
    );
    if (nextCard) selectedCards.push(nextCard);
  }
  return selectedCards;
}

/** A mock oral is random. Practice takes cards with missed points, then unseen, then the oldest. */
export function selectOralCards(
  mode: OralMode,
  { cards, missedPointIds, latestByCardId, random }: SelectionContext,
): OralCardSummary[] {
  const shuffledCards = shuffleItems(cards, random);
  if (isMockMode(mode)) return selectMockCards(mode, shuffledCards);

  const getFinishedAtMs = (card: OralCardSummary) => latestByCardId[card.id]?.finishedAtMs ?? 0;
  const candidates = shuffledCards
    .filter(card => mode === 'missed' || card.topic === mode)
    .sort((left, right) => getFinishedAtMs(left) - getFinishedAtMs(right));
  const missedCardIds = new Set(missedPointIds.map(getPointCardId));
  const missedCards = candidates.filter(card => missedCardIds.has(card.id));
  const orderedCards =
    mode === 'missed'
      ? missedCards
      : [...new Set([...missedCards.slice(0, MAX_REPEATED_CARD_COUNT), ...candidates])];
  return orderedCards.slice(0, PRACTICE_CARD_COUNT);
}
