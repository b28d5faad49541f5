import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { RESULT_COLORS } from '../../../styles/quizColors';
import type { PictureArea } from '../../frame/instrumentLayout';
import { FadeInLayer } from '../FadeInLayer';
import { HorizonBackdrop } from '../HorizonBackdrop';
import { ResultFigures, useFiguresHeight, type ResultFigure } from './ResultFigures';
import { COUNT_UP_DURATION_MS } from './ScoreRing';

/** Relative to the stern at the waterline. */
const SHIP_PATH = 'm0 -6h48l3 -2h7l-5 9h-51zm4 0v-11h7v11zm10 0v-6h30v6zm-7 -11v-5h1v5z';
const SHIP_OFFSET_X = 86;
const MAX_RING_SIZE = 320;
/** The width on each side of the ring for the label of its pass mark. */
const MIN_RING_MARGIN = 76;
const MIN_SEA_FRACTION = 0.22;

interface ResultSceneProps {
  area: PictureArea;
  isPassed: boolean;
  figures: readonly ResultFigure[];
  renderRing(size: number, marginWidth: number): ReactNode;
}

/** The ring in a twilight sky or, for a pass, a brightening dawn, and the figures on the sea. */
export function ResultScene({
  area: { width, height, insets },
  isPassed,
  figures,
  renderRing,
}: ResultSceneProps) {
  const { top, left, right, bottom } = insets;
  const innerWidth = width - left - right;
  const figuresHeight = useFiguresHeight(figures, innerWidth);
  const seaHeight =
    figures.length === 0
      ? (height - top - bottom) * (MIN_SEA_FRACTION / 2)
      : Math.max(figuresHeight + 2 * SPACING.lg, (height - top - bottom) * MIN_SEA_FRACTION);
  const horizonY = Math.round(height - bottom - seaHeight);
  const skyHeight = horizonY - top - SPACING.md;
  const ringSize = Math.min(MAX_RING_SIZE, skyHeight, innerWidth - 2 * MIN_RING_MARGIN);
  const backdrop = (
    <HorizonBackdrop timeOfDay={isPassed ? 'dawn' : 'twilight'} {...{ width, height, horizonY }}>
      <Path
        d={`M${width - right - SHIP_OFFSET_X} ${horizonY}${SHIP_PATH}`}
        fill={RESULT_COLORS.ship}
      />
    </HorizonBackdrop>
  );

  return (
    <>
      {isPassed ? (
        <FadeInLayer durationMs={COUNT_UP_DURATION_MS}>{backdrop}</FadeInLayer>
      ) : (
        backdrop
      )}
      <View style={[styles.band, layout.centered, { top, left, right, height: skyHeight }]}>
        {renderRing(ringSize, (innerWidth - ringSize) / 2)}
      </View>
      <View style={[styles.band, styles.sea, { top: horizonY, left, right, bottom }]}>
        <ResultFigures figures={figures} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute' },
  sea: { justifyContent: 'center', paddingTop: SPACING.md, paddingHorizontal: SPACING.sm },
});
