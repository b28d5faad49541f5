import { renderHook } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/domain/language';
import { getTranslator } from '../../src/i18n/getTranslator';
import { NAMESPACES } from '../../src/i18n/namespaces';
import { LanguageContext } from '../../src/i18n/useLanguage';
import { useTranslation } from '../../src/i18n/useTranslation';

function renderTranslation(language, namespace) {
  const wrapper = ({ children }) => <LanguageContext value={language}>{children}</LanguageContext>;
  return renderHook(() => useTranslation(namespace), { wrapper }).result.current.t;
}

/** Returns the key and the options of each message, with `value` for every placeholder. */
function listCalls(language, value) {
  return Object.entries(NAMESPACES).flatMap(([namespace, loadMessages]) =>
    Object.entries(loadMessages()[language]).map(([key, message]) => {
      const baseKey = key.replace(/_(zero|one|two|few|many|other)$/, '');
      const names = [...message.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
      const options = Object.fromEntries(names.map(name => [name, value]));
      return [`${namespace}:${baseKey}`, baseKey === key ? options : { ...options, count: value }];
    }),
  );
}

test.each(LANGUAGES.flatMap(language => [2, 5].map(value => [language, value])))(
  'every message in %s with the value %d equals the text that i18next gives',
  (language, value) => {
    const t = renderTranslation(language, 'common');
    const calls = listCalls(language, value);

    expect(calls.map(([key, options]) => t(key, options))).toEqual(
      calls.map(([key, options]) => getTranslator(language).t(key, options)),
    );
  },
);

test('a plural key without a prefix is read from the first namespace', () => {
  const t = renderTranslation('en', ['quiz', 'common']);

  expect(t('questionCount', { count: 1 })).toBe('1 question');
});

test('a value that contains placeholder syntax stays text', () => {
  const t = renderTranslation('en', 'rules');

  expect(t('source', { source: '{{source}} $t(cancel) $&' })).toContain('{{source}} $t(cancel) $&');
});
