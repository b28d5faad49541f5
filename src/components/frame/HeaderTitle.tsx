import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { containsArabic } from '../../domain/text/isolateLatinRuns';
import { layout } from '../../styles/layout';
import { MAX_COMPACT_TEXT_SCALE } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { useTextScale } from '../common/useTextScale';
import { usePane } from './pane';

/** Between the heights of one line and of two, in both languages, at a text scale of 1. */
const MAX_SINGLE_LINE_HEIGHT = 40;
const LEFT_TO_RIGHT_TEXT = { writingDirection: 'ltr' } as const;

export interface HeaderTitleProps {
  title: string;
  onTruncationChange?(isTitleTruncated: boolean): void;
}

/** A truncated line is as wide as one that exactly fits, so `title` may wrap in its first layout. */
function MeasuredTitle({ title, onTruncationChange }: HeaderTitleProps) {
  const [isTruncated, setIsTruncated] = useState(false);
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);

  function detectWrapping({ nativeEvent }: LayoutChangeEvent) {
    if (isTruncated) return;
    const hasWrapped = nativeEvent.layout.height > MAX_SINGLE_LINE_HEIGHT * textScale;
    setIsTruncated(hasWrapped);
    onTruncationChange?.(hasWrapped);
  }

  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={isTruncated ? 1 : 2}
      isCompact
      onLayout={detectWrapping}
      // In a right-to-left line, the ellipsis would replace the start of a Latin title.
      style={[layout.shrink, !containsArabic(title) && LEFT_TO_RIGHT_TEXT]}
    >
      {title}
    </AppText>
  );
}

/** One line, which is measured again when its text, its size or its pane changes. */
export function HeaderTitle(props: HeaderTitleProps) {
  const { width } = usePane();
  const textScale = useTextScale();
  return <MeasuredTitle key={`${width}:${textScale}:${props.title}`} {...props} />;
}
