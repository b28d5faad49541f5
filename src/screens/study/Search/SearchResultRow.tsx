import { View } from 'react-native';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { MarkedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Touchable } from '../../../components/common/Touchable';
import type { Language } from '../../../domain/language';
import { createExcerpt, cutExcerpt } from '../../../domain/search/createExcerpt';
import type { SearchResult } from '../../../domain/search/createStudySearch';
import { markMatches, markQueryMatches } from '../../../domain/search/markMatches';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useSearchRowStyles } from '../../shared/SearchList/SearchList';
import { STUDY_ITEM_ICONS } from '../shared/StudyItemRow';

function createMarkedExcerpt(fullText: string, query: string): string {
  const { text, matches } = createExcerpt(fullText, query);
  return markMatches(text, matches);
}

interface SearchResultRowProps extends SearchResult {
  query: string;
  /** The language of `text`. */
  language: Language;
  onOpen(result: SearchResult): void;
}

export function SearchResultRow({
  item,
  anchor,
  text,
  isTitleMatch,
  query,
  language,
  onOpen,
}: SearchResultRowProps) {
  const { t } = useTranslation('study');
  const { language: appLanguage, getText } = useLanguage();
  const styles = useSearchRowStyles();
  const isTitleMarked = isTitleMatch && language === appLanguage;
  const title = markQueryMatches(getText(item, 'title'), isTitleMarked ? query : '');
  const excerpt = isTitleMarked ? cutExcerpt(text, 0) : createMarkedExcerpt(text, query);
  return (
    <Touchable onPress={() => onOpen({ item, anchor, text, isTitleMatch })} style={styles.row}>
      <View style={layout.row}>
        <Badge icon={STUDY_ITEM_ICONS[item.type]} />
        <View style={layout.fill}>
          <MarkedText variant="subheading" text={title} />
          <AppText variant="caption" weight="semibold" color="primary">
            {item.type === 'chapter'
              ? getText(bookCatalog.getById(chapterCatalog.getById(item.id).bookId), 'title')
              : t(`itemType.${item.type}`)}
          </AppText>
        </View>
      </View>
      <LanguageScope language={language}>
        <MarkedText variant="caption" color="muted" text={excerpt} />
      </LanguageScope>
    </Touchable>
  );
}
