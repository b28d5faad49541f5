import { View } from 'react-native';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import type { GlossaryTerm } from '../../../domain/glossary/glossaryTerm';
import { getLocalizedText, getOtherLanguage } from '../../../domain/language';
import { findQueryMatches } from '../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { useSearchRowStyles } from '../../shared/SearchList';

interface TermCardProps {
  term: GlossaryTerm;
  query: string;
  onPress(): void;
}

export function TermCard({ term, query, onPress }: TermCardProps) {
  const styles = useSearchRowStyles();
  const { language, getText } = useLanguage();
  const otherLanguage = getOtherLanguage(language);
  const getTextProps = (text: string) => ({ text, matches: findQueryMatches(text, query) });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={layout.row}>
        <HighlightedText
          variant="subheading"
          style={layout.fill}
          {...getTextProps(getText(term, 'term'))}
        />
        <LanguageScope language={otherLanguage} style={layout.fill}>
          <HighlightedText
            variant="subheading"
            color="primary"
            {...getTextProps(getLocalizedText(term, 'term', otherLanguage))}
          />
        </LanguageScope>
      </View>
      <HighlightedText
        variant="caption"
        color="muted"
        {...getTextProps(getText(term, 'definition'))}
      />
    </Touchable>
  );
}
