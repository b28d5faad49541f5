import { View } from 'react-native';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import type { Language } from '../../../domain/language';
import { createExcerpt } from '../../../domain/search/createExcerpt';
import type { SearchResult } from '../../../domain/search/createStudySearch';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useSearchQuery, useSearchRowStyles } from '../../shared/SearchList';
import { STUDY_ITEM_ICONS } from '../shared/StudyItemRow';

function Excerpt({ text }: { text: string }) {
  return (
    <HighlightedText variant="caption" color="muted" {...createExcerpt(text, useSearchQuery())} />
  );
}

interface SearchResultRowProps extends SearchResult {
  /** The language of `text`. */
  language: Language;
  onOpen(result: SearchResult): void;
}

export function SearchResultRow({
  item,
  anchor,
  text,
  isTitleMatch,
  language,
  onOpen,
}: SearchResultRowProps) {
  const { t } = useTranslation('study');
  const { getText } = useLanguage();
  const styles = useSearchRowStyles();
  return (
    <Touchable onPress={() => onOpen({ item, anchor, text, isTitleMatch })} style={styles.row}>
      <View style={layout.row}>
        <Badge icon={STUDY_ITEM_ICONS[item.type]} />
        <View style={layout.fill}>
          <AppText variant="subheading">{getText(item, 'title')}</AppText>
          <AppText variant="caption" weight="semibold" color="primary">
            {item.type === 'chapter'
              ? getText(bookCatalog.getById(chapterCatalog.getById(item.id).bookId), 'title')
              : t(`itemType.${item.type}`)}
          </AppText>
        </View>
      </View>
      <LanguageScope language={language}>
        <Excerpt text={text} />
      </LanguageScope>
    </Touchable>
  );
}
