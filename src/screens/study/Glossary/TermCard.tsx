import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/common/AppText';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import type { GlossaryTerm } from '../../../domain/glossary/glossaryTerm';
import type { GlossaryResult } from '../../../domain/glossary/searchGlossary';
import { getLocalizedText, getOtherLanguage } from '../../../domain/language';
import { findQueryMatches } from '../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { useSearchQuery, useSearchRowStyles } from '../../shared/SearchList';

function MatchedText(props: AppTextProps & { text: string }) {
  return <HighlightedText {...props} matches={findQueryMatches(props.text, useSearchQuery())} />;
}

interface TermCardProps extends GlossaryResult {
  onOpen(term: GlossaryTerm): void;
}

export function TermCard({ term, isNameMatch, onOpen }: TermCardProps) {
  const styles = useSearchRowStyles();
  const { language, getText } = useLanguage();
  const otherLanguage = getOtherLanguage(language);
  const definition = getText(term, 'definition');
  const hasColumns = !useIsTextLarge();
  return (
    <Touchable onPress={() => onOpen(term)} style={styles.row}>
      <View style={hasColumns && layout.row}>
        <MatchedText
          variant="subheading"
          style={hasColumns && layout.fill}
          text={getText(term, 'term')}
        />
        <LanguageScope language={otherLanguage} style={hasColumns && layout.fill}>
          <MatchedText
            variant="subheading"
            color="primary"
            text={getLocalizedText(term, 'term', otherLanguage)}
          />
        </LanguageScope>
      </View>
      {isNameMatch ? (
        <AppText variant="caption" color="muted">
          {definition}
        </AppText>
      ) : (
        <MatchedText variant="caption" color="muted" text={definition} />
      )}
    </Touchable>
  );
}
