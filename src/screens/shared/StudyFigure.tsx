import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { resolveStudyFigure, type ResolvedStudyFigure } from '../../catalog/studyFigures';
import { BuoyDayFigure } from '../../components/buoys/BuoyDayFigure';
import { BuoyLightFigure } from '../../components/buoys/BuoyLightFigure';
import { Notice } from '../../components/common/Notice';
import { DrawingView } from '../../components/diagrams/DrawingView';
import { HoistFigure } from '../../components/flags/HoistFigure';
import { describeHoists } from '../../components/shapes/describeHoists';
import { ShapeFigure } from '../../components/shapes/ShapeFigure';
import type { StudyFigureReference } from '../../domain/studyFigure';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS } from '../../styles/metrics';
import { SignalPlayer } from './SignalPlayer';
import { VesselScene } from './VesselScene';

/** Keeps a 5:3 picture to about a quarter of the window's height, so the options stay in view. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.44;

function Picture({ figure }: { figure: Exclude<ResolvedStudyFigure, { kind: 'sound' }> }) {
  const { t } = useTranslation('shapes');
  const isActive = useIsScreenActive();
  switch (figure.kind) {
    case 'lights':
      return <VesselScene {...figure} mode="lightsOnly" />;
    case 'vesselByDay':
      return <VesselScene {...figure} mode="day" isMakingWay />;
    case 'shape':
      return (
        <ShapeFigure shape={figure.shape} description={describeHoists(t, figure.shape.hoists)} />
      );
    case 'buoy':
      return <BuoyDayFigure buoy={figure.buoy} shape={figure.shape} />;
    case 'rhythm':
      return <BuoyLightFigure rhythm={figure.rhythm} isActive={isActive} hasTimeline />;
    case 'flags':
      return <HoistFigure flags={figure.flags} />;
    case 'drawing':
      return <DrawingView drawing={figure.drawing} />;
  }
}

interface StudyFigureProps {
  figure: StudyFigureReference;
  /** Replaces the limit that the window's height sets on a picture's width. */
  maxWidth?: number;
}

/** Draws or plays `figure`. Its label says only what is seen or heard, never what it means. */
export function StudyFigure({ figure, maxWidth }: StudyFigureProps) {
  const { t } = useTranslation('figures');
  const { height } = useWindowDimensions();
  const resolvedFigure = resolveStudyFigure(figure);
  // Another figure in the same position must not inherit a playing sound or a rhythm's phase.
  const key = JSON.stringify(figure);

  if (!resolvedFigure) {
    return <Notice tone="warning" title={t('unknownTitle')} message={t('unknownMessage')} />;
  }
  if (resolvedFigure.kind === 'sound') {
    return <SignalPlayer key={key} signal={resolvedFigure.signal} />;
  }
  return (
    <View
      key={key}
      style={[styles.picture, { maxWidth: maxWidth ?? height * MAX_WIDTH_PER_WINDOW_HEIGHT }]}
    >
      <Picture figure={resolvedFigure} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: '100%', overflow: 'hidden', borderRadius: RADIUS.md },
});
