import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { chapterCatalog, loadChapterBlocks } from '../../../catalog/books';
import { Button } from '../../../components/common/Button';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Screen } from '../../../components/common/Screen';
import { parseChapterAnchor } from '../../../domain/books/chapterAnchor';
import type { Language } from '../../../domain/language';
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

type ChapterReaderScreenProps = StaticScreenProps<{
  chapterId: string;
  /** Read by `parseChapterAnchor`. Without one, the chapter opens where it was left. */
  anchor?: string;
  /** For a search result: the query's language, in which the text opens. */
  searchLanguage?: Language;
}>;

export function ChapterReaderScreen({ route }: ChapterReaderScreenProps) {
  const { t } = useTranslation(['books', 'quiz']);
  const { language: appLanguage, getText } = useLanguage();
  const { searchLanguage } = route.params;
  const [languages, setLanguages] = useState({
    app: appLanguage,
    text: searchLanguage ?? appLanguage,
  });
  if (languages.app !== appLanguage) setLanguages({ app: appLanguage, text: appLanguage });
  const textScale = useAppSelector(selectReaderTextScale);
  const chapter = chapterCatalog.getById(route.params.chapterId);
  const blocks = loadChapterBlocks(chapter.id, languages.text);
  const anchor = parseChapterAnchor(route.params.anchor);

  const { storedPosition, readFraction, recordPosition, recordScrollStep } = useChapterProgress(
    chapter.id,
    Boolean(anchor ?? searchLanguage),
  );
  const search = useChapterSearch(blocks, anchor);
  const {
    scrollRef,
    scrollProps,
    setBlockHeight,
    scrollToPosition,
    getBlockIndex,
    getTopPosition,
  } = useChapterScroll({
    blockCount: blocks.length,
    initialPosition: anchor ? { blockIndex: anchor.blockIndex, blockFraction: 0 } : storedPosition,
    onScrollStep(step) {
      recordScrollStep(step);
      search.setViewedBlock(step.position.blockIndex);
    },
  });

  function jumpToBlock(blockIndex: number) {
    const position = { blockIndex, blockFraction: 0 };
    scrollToPosition(position);
    recordPosition(position);
  }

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
          onSelectBlock={jumpToBlock}
          onCloseSearch={() => recordPosition(getTopPosition())}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        testID="chapter"
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.contentWidth, styles.page]}
        {...scrollProps}
      >
        <LanguageScope language={languages.text}>
          <ChapterBody
            chapterId={chapter.id}
            blocks={blocks}
            textScale={textScale}
            matches={search.highlightedMatches}
            currentMatch={search.currentMatch}
            onBlockLayout={setBlockHeight}
          />
        </LanguageScope>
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
