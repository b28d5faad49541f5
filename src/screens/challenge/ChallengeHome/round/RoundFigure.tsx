import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { resolveStudyFigure } from '../../../../catalog/studyFigures';
import type { StudyFigureReference } from '../../../../domain/studyFigure';
import { RADIUS } from '../../../../styles/metrics';
import { QuestionPicture } from '../../../shared/questionFrame/QuestionPicture';
import { StudyFigure } from '../../../shared/StudyFigure';
import { useStage } from '../../shared/useStage';

const MIN_HEIGHT = 150;
const NARROW_MIN_HEIGHT = 124;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface RoundFigureProps {
  figure: StudyFigureReference;
  isRevealed: boolean;
}

/** A picture takes the height that the text and the tiles leave. */
export function RoundFigure({ figure, isRevealed }: RoundFigureProps) {
  const { scale, isNarrow } = useStage();
  const [size, setSize] = useState<LayoutRectangle>();
  if (figure.kind === 'sound' || !resolveStudyFigure(figure))
    return <StudyFigure figure={figure} />;
  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.frame,
        { minHeight: (isNarrow && !isRevealed ? NARROW_MIN_HEIGHT : MIN_HEIGHT) * scale },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        {size && (
          <QuestionPicture
            area={{ width: size.width, height: size.height, insets: NO_INSETS }}
            figure={figure}
            isRevealed={isRevealed}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 6, borderRadius: RADIUS.md, overflow: 'hidden' },
});
