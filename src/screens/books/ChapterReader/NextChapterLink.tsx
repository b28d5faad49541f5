import { StyleSheet, View } from 'react-native';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import type { Chapter } from '../../../domain/books/book';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatTimeCount } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { BookCover } from '../shared/covers/BookCover';

export function NextChapterLink({ chapter }: { chapter: Chapter }) {
  const { t } = useTranslation('books');
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const chapters = chapterCatalog.listAll();
  const nextChapter = chapters[chapters.indexOf(chapter) + 1];
  if (!nextChapter) return null;

  const book = bookCatalog.getById(nextChapter.bookId);
  return (
    <Section title={t(book.id === chapter.bookId ? 'nextChapter' : 'nextBook')}>
      <ListGroup>
        <ListRow
          leading={
            <View style={styles.cover}>
              <BookCover book={book} hasTitle={false} />
            </View>
          }
          title={getText(nextChapter, 'title')}
          subtitle={`${getText(book, 'title')} · ${formatTimeCount(nextChapter.readingMinutes, 'minute', language)}`}
          onPress={() => navigation.replace('ChapterReader', { chapterId: nextChapter.id })}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { width: 44 },
});
