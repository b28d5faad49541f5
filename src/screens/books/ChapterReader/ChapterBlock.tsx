import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawingCatalog } from '../../../catalog/drawings';
import type { Block } from '../../../domain/books/blocks';
import type { ExampleKind } from '../../../domain/problems/workedExamples';
import { SPACING } from '../../../styles/metrics';
import { BlockView } from './blocks/BlockView';
import type { SpanOptions } from './blocks/useSpanRenderer';
import { PracticeLink } from './PracticeLink';

interface ChapterBlockProps extends SpanOptions {
  block: Block;
  index: number;
  /** The chapter's worked examples. Each is followed by a link to practise it. */
  examples: readonly { kind: ExampleKind; lastBlockIndex: number }[];
  onHeightChange(blockIndex: number, height: number): void;
}

export const ChapterBlock = memo(function ChapterBlock(props: ChapterBlockProps) {
  const { block, index, examples, onHeightChange, ...spanOptions } = props;
  return (
    <View
      testID="chapter-block"
      onLayout={event => onHeightChange(index, event.nativeEvent.layout.height)}
      style={block.kind === 'heading' ? styles.heading : styles.block}
    >
      <BlockView {...spanOptions} block={block} getDrawing={drawingCatalog.getById} />
      {examples
        .filter(example => example.lastBlockIndex === index)
        .map(({ kind }) => (
          <PracticeLink key={kind} kind={kind} />
        ))}
    </View>
  );
});

// Spacing is padding, because a block's offset is computed as the sum of the heights above it.
const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  block: { paddingBottom: SPACING.lg },
});
