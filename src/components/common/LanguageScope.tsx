import { View, type ViewProps } from 'react-native';
import { getDirection, type Language } from '../../domain/language';
import { LanguageContext } from '../../i18n/useLanguage';

interface LanguageScopeProps extends ViewProps {
  language: Language;
}

/** Sets the language and layout direction of its children: the whole app, or one excerpt. */
export function LanguageScope({ language, style, ...viewProps }: LanguageScopeProps) {
  return (
    <LanguageContext value={language}>
      <View style={[style, { direction: getDirection(language) }]} {...viewProps} />
    </LanguageContext>
  );
}
