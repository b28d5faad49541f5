import { deckCatalog } from '../../src/catalog/decks';
import { getCardAnswer, getCardFigures } from '../../src/catalog/flashcards';
import { resolveStudyFigure } from '../../src/catalog/studyFigures';
import { vesselCatalog } from '../../src/catalog/vessels';
import { CARD_BEARING_DEG } from '../../src/domain/flashcards/deck';
import { LANGUAGES } from '../../src/domain/language';
import { getVisibleLights } from '../../src/domain/lights/getVisibleLights';

const CARDS = deckCatalog.listAll().flatMap(deck => deck.cards);

test.each(LANGUAGES)('every card has an answer in %s', language => {
  const answers = CARDS.flatMap(({ deckId, id, equivalentIds }) =>
    [id, ...equivalentIds].map(recordId => getCardAnswer(deckId, recordId, language)),
  );

  expect(answers.filter(({ title, text }) => !title || !text)).toEqual([]);
});

test('every figure of a card resolves', () => {
  const figures = CARDS.flatMap(card => Object.values(getCardFigures(card)));

  expect(figures.filter(figure => !resolveStudyFigure(figure))).toEqual([]);
});

test("every vessel shows a light from the cards' bearing", () => {
  const unlitVessels = vesselCatalog
    .listAll()
    .filter(vessel => getVisibleLights(vessel, CARD_BEARING_DEG).length === 0);

  expect(unlitVessels).toEqual([]);
});

test('signals that sound the same in one situation share a card', () => {
  const card = deckCatalog.getById('sounds').cards.find(({ id }) => id === 'not-under-command');

  expect(card.equivalentIds).toEqual(expect.arrayContaining(['sailing', 'fishing', 'towing']));
  expect(card.equivalentIds).not.toContain('fishing-at-anchor');
});
