import fc from 'fast-check';
import { loadOfficialText } from '../../../src/catalog/officialText';
import { listRecallCards } from '../../../src/catalog/recallCards';
import { keyTermCatalog, ruleCatalog } from '../../../src/catalog/rules';
import { createSeededRandom } from '../../../src/domain/random';
import { drawCloze, formatOption, listBlanks } from '../../../src/domain/rules/recall/blanks';
import { listRounds, maskWords } from '../../../src/domain/rules/recall/recallCard';
import { assertProperty } from '../../support/assertProperty';

beforeEach(() => void jest.replaceProperty(loadOfficialText(), 'rules', {}));

describe.each(['en', 'ar'])('the study wording in %s', language => {
  const listCards = () => ruleCatalog.listAll().flatMap(({ id }) => listRecallCards(id, language));

  test('has a card for every rule and annex', () => {
    expect(new Set(listCards().map(card => card.ruleId)).size).toBe(45);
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

  test('offers every answer, and never a single option', () => {
    const cards = listCards().filter(card => card.blanks.length > 0);
    assertProperty(
      fc.property(fc.constantFrom(...cards), fc.nat(), (card, seed) => {
        const { blanks, options } = drawCloze(
          card.blanks,
          keyTermCatalog.listAll(),
          language,
          createSeededRandom(seed),
        );

        expect(options).toEqual(expect.arrayContaining(blanks.map(formatOption)));
        expect(options.length).toBeGreaterThan(1);
      }),
    );
  });
});

test('a figure is a blank, but the number of a rule or a resolution is not', () => {
  const blanks = listBlanks('Rule 13 and A.1070(28) give 22.5 degrees at 2 miles.', []);

  expect(blanks.map(blank => blank.answer)).toEqual(['22.5', '2']);
});

test.each([
  ['half', 'Keep well clear now', 'Keep w__ clear n__'],
  ['initials', 'a light of 22.5 degrees', 'a l__ o__ __ d__'],
  ['initials', 'تُخلي الطريق', 'ت__ الط__'],
])('the round "%s" masks "%s"', (round, text, expected) => {
  expect(maskWords(text, round)).toBe(expected);
});
