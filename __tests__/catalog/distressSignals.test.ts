import { distressSignalCatalog } from '../../src/catalog/distressSignals';
import { ruleCatalog } from '../../src/catalog/rules';
import { signalCatalog } from '../../src/catalog/signals';

const signals = distressSignalCatalog.listAll();

test('every lettered paragraph of Annex IV is illustrated', () => {
  const expectedCitations = ruleCatalog
    .getById('annex-4')
    .paragraphs.filter(({ label }) => /^\d\([a-z]\)$/.test(label))
    .map(({ label }) => `Annex IV ${label}`);
  expect(new Set(signals.map(signal => signal.citation))).toEqual(new Set(expectedCitations));
});

test.each(signals.filter(signal => signal.soundSignalId))(
  '$id links to the sound of the same paragraph',
  signal => {
    expect(signalCatalog.getById(signal.soundSignalId).citation).toBe(signal.citation);
  },
);

test.each(['meaningEn', 'meaningAr'])(
  '%s of the DSC alert has the channel and frequencies of Annex IV',
  field => {
    const meaning = distressSignalCatalog.getById('dsc-alert')[field];
    expect(meaning.match(/\d+(\.\d)?/g).join(' ')).toBe(
      '70 2187.5 4207.5 6312 8414.5 12577 16804.5',
    );
  },
);
