import { oralCardCatalog } from '../../../src/catalog/orals';
import { MOCK_ORALS } from '../../../src/domain/oral/mockOrals';
import { listKeyPoints } from '../../../src/domain/oral/oralCard';
import { MOCK_MODES, ORAL_TOPICS } from '../../../src/domain/oral/oralSession';
import { selectOralCards } from '../../../src/domain/oral/selectOralCards';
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

test.each(MOCK_MODES)('mode %s has distinct cards in its order of topics', mode => {
  expect([...new Set(selectCards(mode))].map(card => card.topic)).toEqual(MOCK_ORALS[mode].topics);
});

test('the full-length mock covers every topic', () => {
  expect(new Set(selectCards('full').map(card => card.topic))).toEqual(new Set(ORAL_TOPICS));
});

test('a review holds only the cards with missed points, oldest first', () => {
  expect(selectCards('missed', SEEN_CARDS.slice(1))).toEqual(SEEN_CARDS.slice(1));
});

test('topic practice repeats two missed cards and fills the rest with unseen ones', () => {
  const cards = selectCards('sounds', SEEN_CARDS);
  expect(cards.map(card => SEEN_CARDS.includes(card))).toEqual([true, true, false, false, false]);
});
