import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { chapterCatalog, loadChapterBlocks } from '../../../catalog/books';
import { Button } from '../../../components/common/Button';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Screen } from '../../../components/common/Screen';
import { parseChapterAnchor } from '../../../domain/books/chapterAnchor';
import type { Language } from '../../../domain/language';
import { createCustomConfig } from '../../../domain/quiz/quiz';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { ChapterPage } from './ChapterPage';
import { createChapterSearch } from './chapterSearch';
import { NextChapterLink } from './NextChapterLink';
import { ReaderFooter } from './ReaderFooter';
import { useChapterProgress } from './useChapterProgress';
import { useChapterScroll } from './useChapterScroll';

type ChapterReaderScreenProps = StaticScreenProps<{
  chapterId: string;
  /** Read by `parseChapterAnchor`. Without one, the chapter opens where it was left. */
  anchor?: string;
  /** For a search result: the query's language, in which the text opens. */
  searchLanguage?: Language;
}>;

export function ChapterReaderScreen({ route }: ChapterReaderScreenProps) {
  const { t } = useTranslation(['books', 'quiz']);
  const { language: appLanguage } = useLanguage();
  const { searchLanguage } = route.params;
  const [languages, setLanguages] = useState({
    app: appLanguage,
    text: searchLanguage ?? appLanguage,
  });
  if (languages.app !== appLanguage) setLanguages({ app: appLanguage, text: appLanguage });
  const chapter = chapterCatalog.getById(route.params.chapterId);
  const blocks = loadChapterBlocks(chapter.id, languages.text);
  const anchor = parseChapterAnchor(route.params.anchor);
  const [search] = useState(() => createChapterSearch(anchor));

  const { storedPosition, recordPosition, recordScrollStep } = useChapterProgress(
    chapter.id,
    Boolean(anchor ?? searchLanguage),
  );
  const scroll = useChapterScroll({
    blockCount: blocks.length,
    initialPosition: anchor ? { blockIndex: anchor.blockIndex, blockFraction: 0 } : storedPosition,
    onScrollStep: recordScrollStep,
  });

  function jumpToBlock(blockIndex: number) {
    const position = { blockIndex, blockFraction: 0 };
    scroll.scrollToPosition(position);
    recordPosition(position);
  }

  const startQuiz = useStartQuiz();
  const startChapterQuiz = () =>
    startQuiz(createCustomConfig({ topics: [{ kind: 'chapter', id: chapter.id }] }));

  return (
    <Screen
      title={t('chapterNumber', { order: chapter.order })}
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
          search={search}
          initialTool={anchor?.query ? 'search' : null}
          getBlockIndex={scroll.getBlockIndex}
          onSelectBlock={jumpToBlock}
          onCloseSearch={() => recordPosition(scroll.getTopPosition())}
        />
      }
    >
      <LanguageScope language={languages.text} style={layout.fill}>
        <ChapterPage chapterId={chapter.id} blocks={blocks} search={search} scroll={scroll}>
          <LanguageScope language={appLanguage}>
            <Button
              label={t('quiz:quizMeOnChapter')}
              onPress={startChapterQuiz}
              style={styles.quizButton}
            />
            <NextChapterLink chapter={chapter} />
          </LanguageScope>
        </ChapterPage>
      </LanguageScope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quizButton: { marginVertical: SPACING.md },
});
