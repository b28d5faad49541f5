import fc from 'fast-check';
import { flagCatalog } from '../../../src/catalog/flags';
import { lifeSavingSignalCatalog } from '../../../src/catalog/lifeSavingSignals';
import { CHOICE_CATALOGS } from '../../../src/catalog/signalsTest';
import { createSeededRandom } from '../../../src/domain/random';
import { createSignalsTest } from '../../../src/domain/signalsTest/createSignalsTest';
import {
  getExpectedAnswer,
  SIGNALS_PARTS,
  signalsTestSchema,
  splitAnswer,
} from '../../../src/domain/signalsTest/signalsTest';
import { assertProperty } from '../../support/assertProperty';

function assertForTests(mode, assertTest) {
  const signals = {
    flagEntries: flagCatalog.listAll(),
    lifeSavingSignals: lifeSavingSignalCatalog.listAll(),
  };
  assertProperty(
    fc.property(fc.nat(), seed =>
      assertTest(createSignalsTest(mode, { ...signals, random: createSeededRandom(seed) })),
    ),
  );
}

test('the whole test has 20 storable items, with the parts in order', () => {
  assertForTests('full', signalsTest => {
    const parts = signalsTestSchema.parse(signalsTest).items.map(item => item.part);
    expect(parts).toHaveLength(20);
    expect([...new Set(parts)]).toEqual(SIGNALS_PARTS);
  });
});

test('a hoist needs a substitute, and no flag twice', () => {
  assertForTests('encode', ({ items }) => {
    for (const answer of items.map(getExpectedAnswer)) {
      expect(answer).toContain('substitute');
      expect(new Set(splitAnswer(answer)).size).toBe(4);
    }
  });
});

test.each(['meaning', 'lifeSaving'])(
  '%s options include the signal, and differ in meaning',
  part => {
    assertForTests(part, ({ items }) => {
      for (const { signalId, optionIds } of items) {
        const meanings = new Set(optionIds.map(id => CHOICE_CATALOGS[part].getById(id).meaningAr));
        expect(optionIds).toContain(signalId);
        expect(meanings.size).toBe(Math.max(2, optionIds.length));
      }
    });
  },
);

test.each([
  ['lifeSaving', /better place/, /^Landing here is highly dangerous\.$/],
  ['meaning', /^I need a pilot/, /I need a pilot/],
  ['meaning', /^I am on exercises/, /^Stay well away/],
])('a %s item that means %s has no wrong option %s', (part, meaningPattern, optionPattern) => {
  const getMeaning = id => CHOICE_CATALOGS[part].getById(id).meaningEn;
  assertForTests(part, ({ items }) => {
    const wrongOptionIds = items
      .filter(({ signalId }) => meaningPattern.test(getMeaning(signalId)))
      .flatMap(({ signalId, optionIds }) => optionIds.filter(id => id !== signalId));
    expect(wrongOptionIds.filter(id => optionPattern.test(getMeaning(id)))).toEqual([]);
  });
});

test.each([
  ['key', 'K7A', '-.- --... .-'],
  ['encode', '1100', 'numeral-1 substitute-1 numeral-0 substitute-3'],
  ['encode', 'ABBA', 'letter-a letter-b substitute-2 substitute-1'],
] as const)('the %s answer for %s is "%s"', (part, group, expectedAnswer) => {
  expect(getExpectedAnswer({ part, group })).toBe(expectedAnswer);
});

test.each([
  ['shore-green-star', /best place/],
  ['shore-morse-k', /best place/],
  ['shore-red-star', /highly dangerous/],
  ['shore-morse-sr', /your right/],
  ['shore-white-stars', /You are seen/],
  ['aircraft-crosses-astern', /no longer needed/],
  ['ship-flag-n', /unable to comply/],
  ['survivors-x', /medical/],
])('life-saving signal %s means %s', (signalId, expectedMeaning) => {
  expect(lifeSavingSignalCatalog.getById(signalId).meaningEn).toMatch(expectedMeaning);
});
