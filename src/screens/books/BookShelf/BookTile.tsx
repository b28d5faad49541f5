import { StyleSheet, View } from 'react-native';
import { listBookChapters } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import type { Book } from '../../../domain/books/book';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SPACING } from '../../../styles/metrics';
import { BookCover } from '../shared/covers/BookCover';
import { ReadingMeter } from '../shared/ReadingMeter';
import { useReadingSummary } from '../shared/useReadingSummary';

export function BookTile({ book }: { book: Book }) {
  const { t } = useTranslation(['books', 'common']);
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const chapters = listBookChapters(book.id);
  const { readingMinutes, readFraction } = useReadingSummary(chapters);
  const chapterCountText = t('chapterCount', { count: chapters.length });
  return (
    <Touchable
      aria-label={[
        getText(book, 'title'),
        chapterCountText,
        t('percentRead', { percent: formatPercent(readFraction) }),
      ].join(t('common:listSeparator'))}
      onPress={() => navigation.navigate('BookChapters', { bookId: book.id })}
      style={styles.tile}
    >
      <BookCover book={book} />
      <View style={styles.caption}>
        <AppText variant="label">{chapterCountText}</AppText>
        <ReadingMeter readingMinutes={readingMinutes} readFraction={readFraction} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Large text leaves one column, in which a cover would fill the screen.
  tile: { width: '100%', maxWidth: 250, alignSelf: 'center' },
  caption: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
});
