import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Notice } from '../../../../components/common/Notice';
import { Table } from '../../../../components/common/Table';
import { DrawingView } from '../../../../components/diagrams/DrawingView';
import type { Block } from '../../../../domain/books/blocks';
import type { Drawing } from '../../../../domain/drawings/drawing';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { ChapterHeading } from './ChapterHeading';
import { Formula } from './Formula';
import { ItemList } from './ItemList';
import { ReviewQuestion } from './ReviewQuestion';
import { useSpanRenderer, type SpanOptions } from './useSpanRenderer';

const MAX_FIGURE_WIDTH = 480;

interface BlockViewProps extends SpanOptions {
  block: Block;
  getDrawing(drawingId: string): Drawing;
}

export const BlockView = memo(function BlockView(props: BlockViewProps) {
  const { block, getDrawing, ...spanOptions } = props;
  const { t } = useTranslation('books');
  const renderSpans = useSpanRenderer(spanOptions);

  switch (block.kind) {
    case 'heading':
      return <ChapterHeading level={block.level}>{renderSpans(block.content)}</ChapterHeading>;
    case 'paragraph':
      return <AppText variant="reading">{renderSpans(block.content)}</AppText>;
    case 'keyPoint':
      return (
        <Notice icon="lightbulb-on-outline" title={t('keyPoint')}>
          <AppText variant="reading">{renderSpans(block.content)}</AppText>
        </Notice>
      );
    case 'formula':
      return (
        <Formula matchFraction={spanOptions.currentMatch?.columnFraction}>
          {renderSpans(block.content)}
        </Formula>
      );
    case 'list':
      return <ItemList isOrdered={block.isOrdered} items={block.items.map(renderSpans)} />;
    case 'table':
      return <Table rows={block.rows.map(row => row.map(renderSpans))} />;
    case 'figure':
      return (
        <View style={styles.figure}>
          <DrawingView drawing={getDrawing(block.drawingId)} />
          <AppText variant="label" weight="regular" color="muted" isCentered>
            {renderSpans(block.content)}
          </AppText>
        </View>
      );
    case 'review':
      return (
        <ReviewQuestion
          question={renderSpans(block.question)}
          answer={renderSpans(block.answer)}
          hasMatchInAnswer={spanOptions.matches?.some(match => match.content === block.answer)}
        />
      );
  }
});

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: MAX_FIGURE_WIDTH, alignSelf: 'center', gap: SPACING.sm },
});
