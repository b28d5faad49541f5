import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { HighlightedText } from '../../components/common/HighlightedText';
import { LanguageScope } from '../../components/common/LanguageScope';
import { BottomSheet } from '../../components/modals/BottomSheet';
import type { GlossaryTerm } from '../../domain/glossary/glossaryTerm';
import { getLocalizedText, getOtherLanguage } from '../../domain/language';
import { findQueryMatches } from '../../domain/search/findQueryMatches';
import { useAppSelector } from '../../hooks/useStore';
import { useLanguage } from '../../i18n/useLanguage';
import { BookmarkButton } from './BookmarkButton';
import { CitationLink } from './CitationLink';

interface TermSheetProps {
  term: GlossaryTerm;
  /** Its words are highlighted in the definitions. */
  query?: string;
  isVisible: boolean;
  onClose(): void;
}

function DefinitionSheet({ term, query = '', isVisible, onClose }: TermSheetProps) {
  const { language, getText } = useLanguage();
  const otherLanguage = getOtherLanguage(language);
  const getTextProps = (text: string) => ({ text, matches: findQueryMatches(text, query) });
  return (
    <BottomSheet
      isVisible={isVisible}
      title={getText(term, 'term')}
      actions={<BookmarkButton item={{ type: 'term', id: term.id }} />}
      onClose={onClose}
    >
      <HighlightedText variant="reading" {...getTextProps(getText(term, 'definition'))} />
      <Card>
        <LanguageScope language={otherLanguage}>
          <AppText variant="subheading" color="primary">
            {getLocalizedText(term, 'term', otherLanguage)}
          </AppText>
          <HighlightedText {...getTextProps(getLocalizedText(term, 'definition', otherLanguage))} />
        </LanguageScope>
      </Card>
      {term.citation !== undefined && <CitationLink citation={term.citation} onOpen={onClose} />}
    </BottomSheet>
  );
}

/** A glossary term in both languages. It follows the app's language, not the tapped passage's. */
export function TermSheet(props: TermSheetProps) {
  const language = useAppSelector(state => state.preferences.language);
  return (
    <LanguageScope language={language} style={styles.outOfFlow}>
      <DefinitionSheet {...props} />
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  outOfFlow: { position: 'absolute' },
});
