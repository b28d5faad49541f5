import { createTermFinder } from '../../../src/domain/glossary/createTermFinder';

const TERMS = [
  { id: 'towing', linkPhrasesEn: ['towing'] },
  { id: 'towing-light', linkPhrasesEn: ['towing light'] },
  {
    id: 'power-driven-vessel',
    linkPhrasesEn: ['power-driven vessel'],
    linkPhrasesAr: ['سفينة آلية'],
  },
];

function listLinkedTexts(text, language) {
  const findTerms = createTermFinder(TERMS, language);
  return findTerms(text).map(range => text.slice(range.startIndex, range.endIndex));
}

test('prefers the longest phrase', () => {
  expect(listLinkedTexts('A Towing light', 'en')).toEqual(['Towing light']);
});

test('links only the first occurrence of a term', () => {
  expect(listLinkedTexts('Towing, and more towing', 'en')).toEqual(['Towing']);
});

test('does not match inside a word', () => {
  expect(listLinkedTexts('stowing cargo', 'en')).toEqual([]);
});

test('includes Arabic prefixes and articles in the link', () => {
  expect(listLinkedTexts('يجوز وللسفينة الآلية أن', 'ar')).toEqual(['وللسفينة الآلية']);
});
