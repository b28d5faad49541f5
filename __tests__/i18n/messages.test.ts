import { getTranslator } from '../../src/i18n/getTranslator';
import { NAMESPACES } from '../../src/i18n/namespaces';

/** An Arabic singular or dual form states its count in words, and only Arabic units have a case. */
function listPlaceholders(message) {
  const caselessMessage = message.replaceAll('(case: nominative)', '');
  return [...new Set(caselessMessage.match(/{{(?!count}})[\w, ]+}}/g))].sort().join();
}

describe.each(Object.entries(NAMESPACES))('the namespace %s', (_name, loadMessages) => {
  const { en, ar } = loadMessages();

  test('has the same placeholders in both languages', () => {
    const faultyKeys = Object.keys(ar).filter(key => {
      const englishMessage = en[key] ?? en[key.replace(/_[a-z]+$/, '_other')];
      return listPlaceholders(ar[key]) !== listPlaceholders(englishMessage);
    });
    expect(faultyKeys).toEqual([]);
  });

  test('uses Western digits', () => {
    expect(Object.values(ar).join()).not.toMatch(/[٠-٩۰-۹]/);
  });
});

test.each([
  [0, 'لا أسئلة'],
  [1, 'سؤال واحد'],
  [2, 'سؤالان'],
  [3, '3 أسئلة'],
  [11, '11 سؤالًا'],
  [100, '100 سؤال'],
])('picks the Arabic plural form for %d', (count, expectedText) => {
  expect(getTranslator('ar').t('quiz:questionCount', { count })).toBe(expectedText);
});
