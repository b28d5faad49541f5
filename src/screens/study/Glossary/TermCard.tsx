import { View } from 'react-native';
import { MarkedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import type { GlossaryTerm } from '../../../domain/glossary/glossaryTerm';
import type { GlossaryResult } from '../../../domain/glossary/searchGlossary';
import { getLocalizedText, getOtherLanguage } from '../../../domain/language';
import { markQueryMatches } from '../../../domain/search/markMatches';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { useSearchRowStyles } from '../../shared/SearchList/SearchList';

interface TermCardProps extends GlossaryResult {
  query: string;
  onOpen(term: GlossaryTerm): void;
}

export function TermCard({ term, isNameMatch, query, onOpen }: TermCardProps) {
  const styles = useSearchRowStyles();
  const { language } = useLanguage();
  const hasColumns = !useIsTextLarge();
  const otherLanguage = getOtherLanguage(language);
  const name = markQueryMatches(getLocalizedText(term, 'term', language), query);
  const otherName = markQueryMatches(getLocalizedText(term, 'term', otherLanguage), query);
  const definition = markQueryMatches(
    getLocalizedText(term, 'definition', language),
    isNameMatch ? '' : query,
  );
  return (
    <Touchable onPress={() => onOpen(term)} style={styles.row}>
      <View style={hasColumns && layout.row}>
        <MarkedText variant="subheading" style={hasColumns && layout.fill} text={name} />
        <LanguageScope language={otherLanguage} style={hasColumns && layout.fill}>
          <MarkedText variant="subheading" color="primary" text={otherName} />
        </LanguageScope>
      </View>
      <MarkedText variant="caption" color="muted" text={definition} />
    </Touchable>
  );
}
