import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { RESULT_COLORS } from '../../../styles/quizColors';
import type { PictureArea } from '../../frame/instrumentLayout';
import { FadeInLayer } from '../FadeInLayer';
import { HorizonBackdrop } from '../HorizonBackdrop';
import { ResultFigures, type ResultFigure } from './ResultFigures';
import { COUNT_UP_DURATION_MS } from './ScoreRing';

/** The origin is the stern at the waterline. */
const SHIP_PATH = 'M0 -6h48l3 -2h7l-5 9h-51zM4 -6v-11h7v11zM14 -6v-6h30v6zM7 -17v-5h1v5z';
const SHIP_OFFSET_X = 86;
const MAX_RING_SIZE = 320;
/** The width on each side of the ring for the label of its pass mark. */
const MIN_RING_MARGIN = 76;
const ESTIMATED_FIGURES_HEIGHT = 44;
const MIN_SEA_FRACTION = 0.22;

interface ResultSceneProps {
  area: PictureArea;
  isPassed: boolean;
  figures: readonly ResultFigure[];
  renderRing(size: number, marginWidth: number): ReactNode;
}

/** The ring in a twilight sky, which a pass turns to dawn, and the figures on the sea. */
export function ResultScene({
  area: { width, height, insets },
  isPassed,
  figures,
  renderRing,
}: ResultSceneProps) {
  const [figuresHeight, setFiguresHeight] = useState(ESTIMATED_FIGURES_HEIGHT);
  const { top, left, right, bottom } = insets;
  const innerWidth = width - left - right;
  const seaHeight =
    figures.length === 0
      ? (height - top - bottom) * (MIN_SEA_FRACTION / 2)
      : Math.max(figuresHeight + 2 * SPACING.lg, (height - top - bottom) * MIN_SEA_FRACTION);
  const horizonY = Math.round(height - bottom - seaHeight);
  const skyHeight = horizonY - top - SPACING.md;
  const ringSize = Math.min(MAX_RING_SIZE, skyHeight, innerWidth - 2 * MIN_RING_MARGIN);
  const backdropProps = {
    width,
    height,
    horizonY,
    children: (
      <Path
        d={SHIP_PATH}
        fill={RESULT_COLORS.ship}
        transform={`translate(${width - right - SHIP_OFFSET_X} ${horizonY})`}
      />
    ),
  };

  return (
    <>
      <HorizonBackdrop timeOfDay="twilight" {...backdropProps} />
      {isPassed && (
        <FadeInLayer durationMs={COUNT_UP_DURATION_MS}>
          <HorizonBackdrop timeOfDay="dawn" {...backdropProps} />
        </FadeInLayer>
      )}
      <View style={[styles.band, layout.centered, { top, left, right, height: skyHeight }]}>
        {renderRing(ringSize, (innerWidth - ringSize) / 2)}
      </View>
      <View style={[styles.band, styles.sea, { top: horizonY, left, right, bottom }]}>
        <View onLayout={({ nativeEvent }) => setFiguresHeight(nativeEvent.layout.height)}>
          <ResultFigures figures={figures} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute' },
  sea: { justifyContent: 'center', paddingTop: SPACING.md, paddingHorizontal: SPACING.sm },
});
