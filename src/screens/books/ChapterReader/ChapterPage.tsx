import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { listWorkedExamples } from '../../../catalog/workedExamples';
import { useMountedRange } from '../../../components/common/useMountedRange';
import { groupItems } from '../../../domain/arrays';
import type { Block } from '../../../domain/books/blocks';
import type { Citation } from '../../../domain/rules/citations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { selectReaderTextScale } from '../../../store/books/readerSelectors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ThemeContext, useTheme } from '../../../styles/theme';
import { ChapterBlock } from './ChapterBlock';
import { useChapterMatches, type ChapterSearch } from './chapterSearch';
import type { useChapterScroll } from './useChapterScroll';

/** Keeps a few lines in view above the current match. */
const MATCH_TOP_INSET = 120;
/** About 75 characters a line on a tablet. */
const MAX_PAGE_WIDTH = 640;
const ESTIMATED_BLOCK_HEIGHT = 100;

interface ChapterPageProps {
  chapterId: string;
  blocks: readonly Block[];
  search: ChapterSearch;
  scroll: ReturnType<typeof useChapterScroll>;
  /** Follows the last block. */
  children: ReactNode;
}

function ChapterText({ chapterId, blocks, search, scroll, children }: ChapterPageProps) {
  const { setBlockHeight, scrollToPosition } = scroll;
  const navigation = useAppNavigation();
  const theme = { ...useTheme(), textScale: useAppSelector(selectReaderTextScale) };
  const { highlightedMatches, currentMatch } = useChapterMatches(search, blocks);
  const matchesByBlock = useMemo(
    () => groupItems(highlightedMatches, match => match.position.blockIndex),
    [highlightedMatches],
  );
  const examples = useMemo(() => listWorkedExamples(chapterId), [chapterId]);
  const { startIndex, endIndex } = useMountedRange({
    blockCount: blocks.length,
    initialIndex: scroll.initialBlockIndex,
    blockHeight: ESTIMATED_BLOCK_HEIGHT,
  });
  const openCitation = ({ ruleId, label }: Citation) =>
    navigation.push('RuleDetail', { ruleId, label: label || undefined });

  useEffect(() => {
    if (currentMatch) scrollToPosition(currentMatch.position, MATCH_TOP_INSET);
  }, [currentMatch, scrollToPosition]);

  return (
    <>
      <ThemeContext value={theme}>
        {blocks.slice(startIndex, endIndex).map((block, offset) => {
          const index = startIndex + offset;
          return (
            <ChapterBlock
              key={index}
              block={block}
              index={index}
              examples={examples}
              matches={matchesByBlock.get(index)}
              currentMatch={currentMatch?.position.blockIndex === index ? currentMatch : undefined}
              onOpenCitation={openCitation}
              onHeightChange={setBlockHeight}
            />
          );
        })}
      </ThemeContext>
      {endIndex >= blocks.length && children}
    </>
  );
}

/** The scrolling text of a chapter, with the matches of its search. */
export function ChapterPage(props: ChapterPageProps) {
  const { blocks, search } = props;
  const { scrollRef, scrollProps, getBlockIndex } = props.scroll;
  return (
    <ScrollView
      ref={scrollRef}
      testID="chapter"
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      // Holds the text still while the blocks above it mount.
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      contentContainerStyle={[layout.contentWidth, styles.page]}
      {...scrollProps}
      onScroll={event => {
        scrollProps.onScroll?.(event);
        search.setViewedBlock(blocks, getBlockIndex());
      }}
    >
      <ChapterText {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: MAX_PAGE_WIDTH, paddingHorizontal: 20, paddingBottom: SPACING.xl },
});
