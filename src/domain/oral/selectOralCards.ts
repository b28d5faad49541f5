import type { TrainerStat } from '../progress/trainerStats';
import { shuffleItems, type RandomSource } from '../random';
import { listKeyPoints, type OralCard } from './oralCard';
import type { OralMode, OralTopic } from './oralSession';

/** The topic of each card of a mock oral, in order. */
export const MOCK_ORAL_TOPICS: readonly OralTopic[] = [
  'lights',
  'encounters',
  'buoyage',
  'shapes',
  'sounds',
  'lights',
  'encounters',
  'rules',
];
export const PRACTICE_CARD_COUNT = 5;
/** Leaves room for unseen cards in a topic's practice, however many points were missed. */
const MAX_REPEATED_CARD_COUNT = 2;

interface SelectionContext {
  cards: readonly OralCard[];
  missedPointIds: readonly string[];
  latestByCardId: TrainerStat['latestByItemId'];
  random: RandomSource;
}

function selectMockCards(shuffledCards: OralCard[]): OralCard[] {
  const selectedCards: OralCard[] = [];
  for (const topic of MOCK_ORAL_TOPICS) {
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
): OralCard[] {
  const shuffledCards = shuffleItems(cards, random);
  if (mode === 'mock') return selectMockCards(shuffledCards);

  const getFinishedAtMs = (card: OralCard) => latestByCardId[card.id]?.finishedAtMs ?? 0;
  const candidates = shuffledCards
    .filter(card => mode === 'missed' || card.topic === mode)
    .sort((left, right) => getFinishedAtMs(left) - getFinishedAtMs(right));
  const missedIds = new Set(missedPointIds);
  const missedCards = candidates.filter(card =>
    listKeyPoints(card).some(point => missedIds.has(point.id)),
  );
  const orderedCards =
    mode === 'missed'
      ? missedCards
      : [...new Set([...missedCards.slice(0, MAX_REPEATED_CARD_COUNT), ...candidates])];
  return orderedCards.slice(0, PRACTICE_CARD_COUNT);
}
