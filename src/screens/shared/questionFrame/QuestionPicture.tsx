import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawingCatalog } from '../../../catalog/drawings';
import { resolveStudyFigure } from '../../../catalog/studyFigures';
import { LanguageScope } from '../../../components/common/LanguageScope';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import { LightsRevealScene } from '../../../components/quiz/LightsRevealScene';
import { DRAWING_WIDTH } from '../../../domain/drawings/drawing';
import type { StudyFigureReference } from '../../../domain/studyFigure';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { SPACING } from '../../../styles/metrics';
import { StudyFigure } from '../StudyFigure';

export function getAspectRatio(figure: StudyFigureReference): number {
  const drawing = figure.kind === 'drawing' && drawingCatalog.findById(figure.drawingId);
  return drawing ? DRAWING_WIDTH / drawing.height : SCENE_ASPECT_RATIO;
}

interface QuestionPictureProps {
  area: PictureArea;
  figure: StudyFigureReference;
  isRevealed: boolean;
  /** Beside a centred figure. The space below it is slightly less. */
  margin?: number;
}

/** Lights fill `area`. Any other figure is centred in it, and scaled down if it is too tall. */
export function QuestionPicture({ area, figure, isRevealed, margin = 0 }: QuestionPictureProps) {
  const isActive = useIsScreenActive();
  const { questionLanguage } = useQuestionLanguages();
  const [figureHeight, setFigureHeight] = useState(0);
  const resolvedFigure = resolveStudyFigure(figure);
  if (resolvedFigure?.kind === 'lights') {
    return (
      <LightsRevealScene
        {...resolvedFigure}
        area={area}
        isRevealed={isRevealed}
        isAnimated={isActive}
      />
    );
  }
  const padding = { paddingHorizontal: margin, paddingBottom: Math.min(margin, SPACING.md) };
  const freeHeight = area.height - area.insets.top - area.insets.bottom - padding.paddingBottom;
  const maxWidth = freeHeight * Math.max(SCENE_ASPECT_RATIO, getAspectRatio(figure));
  const scale = Math.min(1, freeHeight / figureHeight);
  return (
    <View style={[styles.uncovered, area.insets, padding]}>
      <LanguageScope
        language={questionLanguage}
        onLayout={({ nativeEvent }) => setFigureHeight(nativeEvent.layout.height)}
        style={{ transform: [{ scale }] }}
      >
        <StudyFigure figure={figure} maxWidth={maxWidth} />
      </LanguageScope>
    </View>
  );
}

const styles = StyleSheet.create({
  uncovered: { position: 'absolute', justifyContent: 'center' },
});
