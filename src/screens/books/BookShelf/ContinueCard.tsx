import { View } from 'react-native';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { getReadFraction } from '../../../domain/books/readingProgress';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { BookCover } from '../shared/covers/BookCover';
import { ReadingMeter } from '../shared/ReadingMeter';
import { useReadingSummary } from '../shared/useReadingSummary';

export function ContinueCard() {
  const styles = useStyles();
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { progress, chapterToRead, actionLabel } = useReadingSummary(chapterCatalog.listAll());
  return (
    <Touchable
      onPress={() => navigation.navigate('ChapterReader', { chapterId: chapterToRead.id })}
      style={[layout.row, styles.card]}
    >
      <View style={styles.cover}>
        <BookCover book={bookCatalog.getById(chapterToRead.bookId)} hasTitle={false} />
      </View>
      <View style={layout.fill}>
        <AppText variant="caption" weight="semibold" color="headerHighlight" isCompact>
          {actionLabel}
        </AppText>
        <AppText variant="subheading" color="onHeader" numberOfLines={2} isCompact>
          {getText(chapterToRead, 'title')}
        </AppText>
        <ReadingMeter
          surface="headerPanel"
          readingMinutes={chapterToRead.readingMinutes}
          readFraction={getReadFraction(chapterToRead, progress)}
        />
      </View>
      <Icon name="chevron-right" color="onHeaderMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.headerPanel },
  cover: { width: 52 },
}));
