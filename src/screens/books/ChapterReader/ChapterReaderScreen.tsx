import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { chapterCatalog, loadChapterBlocks } from '../../../catalog/books';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { parseChapterAnchor } from '../../../domain/books/chapterAnchor';
import { createCustomConfig } from '../../../domain/quiz/quiz';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectReaderTextScale } from '../../../store/books/readerSelectors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { ChapterBody } from './ChapterBody';
import { NextChapterLink } from './NextChapterLink';
import { ReaderFooter } from './ReaderFooter';
import { useChapterProgress } from './useChapterProgress';
import { useChapterScroll } from './useChapterScroll';
import { useChapterSearch } from './useChapterSearch';

/** Keeps a few lines in view above the current match. */
const MATCH_TOP_INSET = 120;
/** About 75 characters a line on a tablet. */
const MAX_PAGE_WIDTH = 640;

/** `anchor` is read by `parseChapterAnchor`. Without one, the chapter opens where it was left. */
type ChapterReaderScreenProps = StaticScreenProps<{ chapterId: string; anchor?: string }>;

export function ChapterReaderScreen({ route }: ChapterReaderScreenProps) {
  const { t } = useTranslation(['books', 'quiz']);
  const { language, getText } = useLanguage();
  const textScale = useAppSelector(selectReaderTextScale);
  const chapter = chapterCatalog.getById(route.params.chapterId);
  const blocks = loadChapterBlocks(chapter.id, language);
  const anchor = parseChapterAnchor(route.params.anchor);

  const { storedPosition, readFraction, updateProgress } = useChapterProgress(chapter.id);
  const search = useChapterSearch(blocks, anchor);
  const { scrollRef, scrollProps, setBlockHeight, scrollToPosition, moveToBlock, getBlockIndex } =
    useChapterScroll({
      blockCount: blocks.length,
      initialPosition: anchor
        ? { blockIndex: anchor.blockIndex, blockFraction: 0 }
        : storedPosition,
      onMove: updateProgress,
    });

  const startQuiz = useStartQuiz();
  const startChapterQuiz = () =>
    startQuiz(createCustomConfig({ topics: [{ kind: 'chapter', id: chapter.id }] }));

  useEffect(() => {
    if (search.currentMatch) scrollToPosition(search.currentMatch.position, MATCH_TOP_INSET);
  }, [search.currentMatch, scrollToPosition]);

  return (
    <Screen
      title={t('chapterNumber', { order: chapter.order })}
      subtitle={getText(chapter, 'title')}
      actions={
        <>
          <QuizMeButton onPress={startChapterQuiz} />
          <BookmarkButton item={{ type: 'chapter', id: chapter.id }} />
        </>
      }
      isScrollable={false}
      footer={
        <ReaderFooter
          chapter={chapter}
          blocks={blocks}
          readFraction={readFraction}
          search={search}
          getBlockIndex={getBlockIndex}
          onSelectBlock={moveToBlock}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.contentWidth, styles.page]}
        {...scrollProps}
      >
        <ChapterBody
          chapterId={chapter.id}
          blocks={blocks}
          textScale={textScale}
          matches={search.matches}
          currentMatch={search.currentMatch}
          onBlockLayout={setBlockHeight}
        />
        <Button
          label={t('quiz:quizMeOnChapter')}
          onPress={startChapterQuiz}
          style={styles.quizButton}
        />
        <NextChapterLink chapter={chapter} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quizButton: { marginVertical: SPACING.md },
  page: { maxWidth: MAX_PAGE_WIDTH, paddingHorizontal: 20, paddingBottom: SPACING.xl },
});
