import { splitLayoutWords } from '../../../src/domain/rules/recall/splitLayoutWords';

test('English splits at every space and keeps line breaks', () => {
  expect(splitLayoutWords('of Part B.\nNext', 'en')).toEqual(['of', 'Part', 'B.', '\n', 'Next']);
});

test('a Latin word and its full stop stay with the preceding Arabic word', () => {
  expect(splitLayoutWords('من الجزء B.', 'ar')).toEqual(['من', 'الجزء B.']);
});

test('a Latin phrase in Arabic text stays whole', () => {
  expect(splitLayoutWords('على 2187.5 kHz أو', 'ar')).toEqual(['على 2187.5 kHz', 'أو']);
});
