import fc from 'fast-check';
import { loadOfficialText } from '../../../src/catalog/officialText';
import { listRecallCardIds, listRecallCards } from '../../../src/catalog/recallCards';
import { keyTermCatalog, ruleCatalog } from '../../../src/catalog/rules';
import { createSeededRandom } from '../../../src/domain/random';
import { drawCloze, listBlanks } from '../../../src/domain/rules/recall/blanks';
import { listRounds, maskWords } from '../../../src/domain/rules/recall/recallCard';
import { assertProperty } from '../../support/assertProperty';

beforeEach(() => void jest.replaceProperty(loadOfficialText(), 'rules', {}));

describe.each(['en', 'ar'])('the study wording in %s', language => {
  const listCards = () => ruleCatalog.listAll().flatMap(({ id }) => listRecallCards(id, language));

  test('has a card for every paragraph', () => {
    expect(listCards().map(({ id }) => id)).toEqual(
      ruleCatalog.listAll().flatMap(({ id }) => listRecallCardIds(id, language)),
    );
  });

  test('is never recited word for word', () => {
    expect(new Set(listCards().flatMap(card => listRounds(card)))).toEqual(
      new Set(['terms', 'list']),
    );
  });

  test('uses every key term', () => {
    const usedIds = new Set(listCards().flatMap(card => card.blanks.map(blank => blank.termId)));

    expect(keyTermCatalog.listAll().filter(({ id }) => !usedIds.has(id))).toEqual([]);
  });

  test.each([
    ['rule-6/(a)', 6],
    ['rule-6/(b)', 6],
    ['rule-18/(a)', 4],
  ])('asks %s as a list of %d', (cardId, expectedCount) => {
    expect(listCards().find(card => card.id === cardId).items).toHaveLength(expectedCount);
  });

  test('hides only one of "sidelights and a sternlight", whose order is free', () => {
    const card = listCards().find(({ id }) => id === 'rule-26/(b)(iii)');
    assertProperty(
      fc.property(fc.nat(), seed => {
        const { blanks } = drawCloze(
          card,
          keyTermCatalog.listAll(),
          language,
          createSeededRandom(seed),
        );

        expect(
          blanks.filter(({ termId }) => ['sidelights', 'sternlight'].includes(termId)),
        ).toHaveLength(1);
      }),
    );
  });

  test('offers every answer, and never a single option', () => {
    const cards = listCards().filter(card => card.blanks.length > 0);
    assertProperty(
      fc.property(fc.constantFrom(...cards), fc.nat(), (card, seed) => {
        const { answers, options } = drawCloze(
          card,
          keyTermCatalog.listAll(),
          language,
          createSeededRandom(seed),
        );

        expect(options).toEqual(expect.arrayContaining(answers));
        expect(options.length).toBeGreaterThan(1);
      }),
    );
  });
});

test('a figure is a blank, but the number of a rule or a resolution is not', () => {
  const blanks = listBlanks('Rule 13 and A.1070(28) give 22.5 degrees at 2 miles.', []);

  expect(blanks.map(blank => blank.answer)).toEqual(['22.5', '2']);
});

test('a power or a fraction is not a blank', () => {
  const blanks = listBlanks('3.43 × 10⁶ in a 1/3-octave band', []);

  expect(blanks.map(blank => blank.answer)).toEqual(['3.43']);
});

test('the opening of Rule 18 asks for the rules that override it', () => {
  const [{ blanks }] = listRecallCards('rule-18', 'en');

  expect(blanks.map(blank => blank.answer)).toEqual(['9', '10', '13']);
});

test('an Arabic answer is offered without the prefix that its distractors lack', () => {
  const text = 'وضوء المؤخرة';
  const blanks = listBlanks(text, [{ termId: 'sternlight', startIndex: 0, endIndex: text.length }]);

  const { answers } = drawCloze(
    { text, blanks },
    keyTermCatalog.listAll(),
    'ar',
    createSeededRandom(1),
  );

  expect(answers).toEqual(['ضوء المؤخرة']);
});

test.each([
  ['half', 'Keep well clear now', 'Keep w__ clear n__'],
  ['initials', 'a light of 22.5 degrees', 'a l__ o__ __ d__'],
  ['initials', 'تُخلي الطريق', 'ت__ الط__'],
])('the round "%s" masks "%s"', (round, text, expected) => {
  expect(maskWords(text, round)).toBe(expected);
});
