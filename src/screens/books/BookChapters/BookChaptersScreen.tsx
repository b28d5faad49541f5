import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bookCatalog, listBookChapters } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { ListGroup } from '../../../components/common/ListGroup';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { getReadFraction } from '../../../domain/books/readingProgress';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { BookCover } from '../shared/covers/BookCover';
import { InstructorSheet } from '../shared/instructor/InstructorSheet';
import { ReadingMeter } from '../shared/ReadingMeter';
import { useReadingSummary } from '../shared/useReadingSummary';
import { ChapterRow } from './ChapterRow';

export function BookChaptersScreen({ route }: StaticScreenProps<{ bookId: string }>) {
  const { t } = useTranslation(['books', 'instructor']);
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const [isInstructorOpen, setIsInstructorOpen] = useState(false);
  const book = bookCatalog.getById(route.params.bookId);
  const chapters = listBookChapters(book.id);
  const summary = useReadingSummary(chapters);
  const openChapter = (chapterId: string) => navigation.push('ChapterReader', { chapterId });

  return (
    <Screen
      title={getText(book, 'title')}
      footer={
        <View style={layout.tightRow}>
          <Button
            label={summary.actionLabel}
            onPress={() => openChapter(summary.chapterToRead.id)}
            style={layout.fill}
          />
          <IconButton
            icon="message-question-outline"
            background="tint"
            label={t('instructor:title')}
            onPress={() => setIsInstructorOpen(true)}
          />
          <InstructorSheet
            chapter={summary.chapterToRead}
            isVisible={isInstructorOpen}
            onClose={() => setIsInstructorOpen(false)}
          />
        </View>
      }
    >
      <View style={isTextLarge ? layout.column : layout.row}>
        <View style={styles.cover}>
          <BookCover book={book} />
        </View>
        <View style={[layout.tightColumn, layout.shrink]}>
          <AppText variant="label" weight="regular">
            {getText(book, 'summary')}
          </AppText>
          <ReadingMeter
            readingMinutes={summary.readingMinutes}
            readFraction={summary.readFraction}
          />
        </View>
      </View>
      <Section title={t('chapterCount', { count: chapters.length })}>
        <ListGroup>
          {chapters.map(chapter => (
            <ChapterRow
              key={chapter.id}
              chapter={chapter}
              readFraction={getReadFraction(chapter, summary.progress)}
              onPress={() => openChapter(chapter.id)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 114, alignSelf: 'center' },
});
