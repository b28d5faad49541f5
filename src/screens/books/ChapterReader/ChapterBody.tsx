import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawingCatalog } from '../../../catalog/drawings';
import { listWorkedExamples } from '../../../catalog/workedExamples';
import { groupItems } from '../../../domain/arrays';
import type { Block } from '../../../domain/books/blocks';
import type { ChapterMatch } from '../../../domain/books/findChapterMatches';
import type { Citation } from '../../../domain/rules/citations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SPACING } from '../../../styles/metrics';
import { ThemeContext, useTheme } from '../../../styles/theme';
import { BlockView } from './blocks/BlockView';
import { PracticeLink } from './PracticeLink';

interface ChapterBodyProps {
  chapterId: string;
  blocks: readonly Block[];
  textScale: number;
  matches: readonly ChapterMatch[];
  currentMatch?: ChapterMatch;
  onBlockLayout(blockIndex: number, height: number): void;
}

export const ChapterBody = memo(function ChapterBody(props: ChapterBodyProps) {
  const { chapterId, blocks, textScale, matches, currentMatch, onBlockLayout } = props;
  const navigation = useAppNavigation();
  const appTheme = useTheme();
  const theme = useMemo(() => ({ ...appTheme, textScale }), [appTheme, textScale]);
  const matchesByBlock = useMemo(
    () => groupItems(matches, match => match.position.blockIndex),
    [matches],
  );
  const examples = useMemo(() => listWorkedExamples(chapterId), [chapterId]);
  const openCitation = useCallback(
    ({ ruleId, label }: Citation) =>
      navigation.push('RuleDetail', { ruleId, label: label || undefined }),
    [navigation],
  );

  return (
    <ThemeContext value={theme}>
      {blocks.map((block, index) => (
        <View
          key={index}
          testID="chapter-block"
          onLayout={event => onBlockLayout(index, event.nativeEvent.layout.height)}
          style={block.kind === 'heading' ? styles.heading : styles.block}
        >
          <BlockView
            block={block}
            matches={matchesByBlock.get(index)}
            currentMatch={currentMatch?.position.blockIndex === index ? currentMatch : undefined}
            getDrawing={drawingCatalog.getById}
            onOpenCitation={openCitation}
          />
          {examples
            .filter(example => example.lastBlockIndex === index)
            .map(({ kind }) => (
              <PracticeLink key={kind} kind={kind} />
            ))}
        </View>
      ))}
    </ThemeContext>
  );
});

// Spacing is padding, because a block's offset is computed as the sum of the heights above it.
const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  block: { paddingBottom: SPACING.lg },
});
