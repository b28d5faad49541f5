import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveStudyFigure } from '../../../catalog/studyFigures';
import { LanguageScope } from '../../../components/common/LanguageScope';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import { LightsRevealScene } from '../../../components/quiz/LightsRevealScene';
import type { StudyFigureReference } from '../../../domain/studyFigure';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { SPACING } from '../../../styles/metrics';
import { StudyFigure } from '../StudyFigure';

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
  const scale = Math.min(1, freeHeight / figureHeight);
  return (
    <View style={[styles.uncovered, area.insets, padding]}>
      <LanguageScope
        language={questionLanguage}
        onLayout={({ nativeEvent }) => setFigureHeight(nativeEvent.layout.height)}
        style={{ transform: [{ scale }] }}
      >
        <StudyFigure figure={figure} maxWidth={freeHeight * SCENE_ASPECT_RATIO} />
      </LanguageScope>
    </View>
  );
}

const styles = StyleSheet.create({
  uncovered: { position: 'absolute', justifyContent: 'center' },
});
