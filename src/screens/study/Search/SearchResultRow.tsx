import { memo } from 'react';
import { View } from 'react-native';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import type { Language } from '../../../domain/language';
import { createExcerpt } from '../../../domain/search/createExcerpt';
import type { SearchResult } from '../../../domain/search/searchStudyItems';
import { useOpenStudyItem } from '../../../hooks/useOpenStudyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useSearchRowStyles } from '../../shared/SearchList';
import { STUDY_ITEM_ICONS } from '../shared/StudyItemRow';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  /** The language of the result's text. */
  language: Language;
}

const ResultHeading = memo(function ResultHeading({ item }: Pick<SearchResult, 'item'>) {
  const { t } = useTranslation('study');
  const { getText } = useLanguage();
  return (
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
  );
});

export const SearchResultRow = memo(function SearchResultRow({
  result,
  query,
  language,
}: SearchResultRowProps) {
  const { item, anchor, text, isTitleMatch } = result;
  const styles = useSearchRowStyles();
  const openStudyItem = useOpenStudyItem();
  return (
    <Touchable
      onPress={() => openStudyItem(item, anchor, { query, language, text, isTitleMatch })}
      style={styles.row}
    >
      <ResultHeading item={item} />
      <LanguageScope language={language}>
        <HighlightedText variant="caption" color="muted" {...createExcerpt(text, query)} />
      </LanguageScope>
    </Touchable>
  );
});
