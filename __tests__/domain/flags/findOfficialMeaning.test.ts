import { flagCatalog } from '../../../src/catalog/flags';
import { findOfficialMeaning } from '../../../src/domain/flags/findOfficialMeaning';

const officialFlags = { en: { credit: 'Test credit', meanings: { A: 'Test meaning' } } };

test('returns an imported meaning with its credit', () => {
  expect(findOfficialMeaning(officialFlags, flagCatalog.getById('letter-a'), 'en')).toEqual({
    meaning: 'Test meaning',
    credit: 'Test credit',
  });
});

test.each([
  ['letter-a', 'ar'],
  ['letter-r', 'en'],
  ['signal-ac', 'en'],
])('%s has no official meaning in %s unless one was imported', (flagId, language) => {
  expect(findOfficialMeaning(officialFlags, flagCatalog.getById(flagId), language)).toBeUndefined();
});
