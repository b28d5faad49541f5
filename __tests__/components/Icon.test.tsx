import { render } from '@testing-library/react-native';
import { Icon } from '../../src/components/common/Icon';
import { LanguageContext } from '../../src/i18n/useLanguage';

function renderStyle(language, name) {
  const view = render(
    <LanguageContext value={language}>
      <Icon name={name} />
    </LanguageContext>,
  );
  return view.toJSON().props.style;
}

test('a directional icon is mirrored in Arabic', () => {
  expect(renderStyle('ar', 'chevron-right').transform).toEqual([{ scaleX: -1 }]);
});

test.each([
  ['en', 'chevron-right'],
  ['ar', 'check'],
])('in %s, the style of %s has no transform key, not even an undefined one', (language, name) => {
  expect(Object.keys(renderStyle(language, name))).not.toContain('transform');
});
