import { View } from 'react-native';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import type { Language } from '../../../domain/language';
import { createExcerpt, cutExcerpt } from '../../../domain/search/createExcerpt';
import type { SearchResult } from '../../../domain/search/createStudySearch';
import { findQueryMatches } from '../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useSearchQuery, useSearchRowStyles } from '../../shared/SearchList';
import { STUDY_ITEM_ICONS } from '../shared/StudyItemRow';

function Title({ text }: { text: string }) {
  return (
    <HighlightedText
      variant="subheading"
      text={text}
      matches={findQueryMatches(text, useSearchQuery())}
    />
  );
}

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
  const { language: appLanguage, getText } = useLanguage();
  const styles = useSearchRowStyles();
  const title = getText(item, 'title');
  const isTitleMarked = isTitleMatch && language === appLanguage;
  return (
    <Touchable onPress={() => onOpen({ item, anchor, text, isTitleMatch })} style={styles.row}>
      <View style={layout.row}>
        <Badge icon={STUDY_ITEM_ICONS[item.type]} />
        <View style={layout.fill}>
          {isTitleMarked ? <Title text={title} /> : <AppText variant="subheading">{title}</AppText>}
          <AppText variant="caption" weight="semibold" color="primary">
            {item.type === 'chapter'
              ? getText(bookCatalog.getById(chapterCatalog.getById(item.id).bookId), 'title')
              : t(`itemType.${item.type}`)}
          </AppText>
        </View>
      </View>
      <LanguageScope language={language}>
        {isTitleMarked ? (
          <AppText variant="caption" color="muted">
            {cutExcerpt(text, 0)}
          </AppText>
        ) : (
          <Excerpt text={text} />
        )}
      </LanguageScope>
    </Touchable>
  );
}
