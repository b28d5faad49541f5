import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LanguageScope } from '../../components/common/LanguageScope';
import { BottomSheet } from '../../components/modals/BottomSheet';
import type { GlossaryTerm } from '../../domain/glossary/glossaryTerm';
import { getLocalizedText, getOtherLanguage } from '../../domain/language';
import { useAppSelector } from '../../hooks/useStore';
import { useLanguage } from '../../i18n/useLanguage';
import { BookmarkButton } from './BookmarkButton';
import { CitationLink } from './CitationLink';

interface TermSheetProps {
  term: GlossaryTerm;
  isVisible: boolean;
  onClose(): void;
}

function DefinitionSheet({ term, isVisible, onClose }: TermSheetProps) {
  const { language, getText } = useLanguage();
  const otherLanguage = getOtherLanguage(language);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={getText(term, 'term')}
      actions={<BookmarkButton item={{ type: 'term', id: term.id }} />}
      onClose={onClose}
    >
      <AppText variant="reading">{getText(term, 'definition')}</AppText>
      <Card>
        <LanguageScope language={otherLanguage}>
          <AppText variant="subheading" color="primary">
            {getLocalizedText(term, 'term', otherLanguage)}
          </AppText>
          <AppText>{getLocalizedText(term, 'definition', otherLanguage)}</AppText>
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
