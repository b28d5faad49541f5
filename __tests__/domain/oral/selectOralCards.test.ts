import { oralCardCatalog } from '../../../src/catalog/orals';
import { listKeyPoints } from '../../../src/domain/oral/oralCard';
import { MOCK_ORAL_TOPICS, selectOralCards } from '../../../src/domain/oral/selectOralCards';
import { createSeededRandom } from '../../../src/domain/random';

const CARDS = oralCardCatalog.listAll();
const SEEN_CARDS = CARDS.filter(card => card.topic === 'sounds').slice(0, 4);

function selectCards(mode, missedCards = []) {
  return selectOralCards(mode, {
    cards: CARDS,
    missedPointIds: missedCards.map(card => listKeyPoints(card)[1].id),
    latestByCardId: Object.fromEntries(
      SEEN_CARDS.map(({ id }, index) => [id, { finishedAtMs: index + 1 }]),
    ),
    random: createSeededRandom(1),
  });
}

test('a mock oral has distinct cards in its order of topics', () => {
  expect([...new Set(selectCards('mock'))].map(card => card.topic)).toEqual(MOCK_ORAL_TOPICS);
});

test('a review holds only the cards with missed points, oldest first', () => {
  expect(selectCards('missed', SEEN_CARDS.slice(1))).toEqual(SEEN_CARDS.slice(1));
});

test('topic practice repeats two missed cards and fills the rest with unseen ones', () => {
  const cards = selectCards('sounds', SEEN_CARDS);
  expect(cards.map(card => SEEN_CARDS.includes(card))).toEqual([true, true, false, false, false]);
});
