import { Canvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { AppText } from '../../../../../components/common/AppText';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { useIsMotionReduced } from '../../../../../components/common/useIsMotionReduced';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { usePane } from '../../../../../components/frame/pane';
import { useIsScreenActive } from '../../../../../hooks/useIsScreenActive';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../../styles/typography';
import { useBridgeSelector, useBridgeStore } from '../bridgeStore';
import type { BridgeMotion } from '../useBridgeMotion';
import { SCALE_HEIGHT } from './tapeGeometry';
import { useViewDescription } from './useViewDescription';
import { createViewGeometry, type ViewGeometry } from './viewGeometry';
import { ViewPicture } from './ViewPicture';

/** A drag turns the view if it first moves this far sideways. */
const DRAG_THRESHOLD = 8;

interface BridgeViewProps {
  width: number;
  height: number;
  topInset: number;
  leftInset?: number;
  motion: BridgeMotion;
}

function ViewDescription() {
  return (
    <View accessible role="img" aria-label={useViewDescription()} style={StyleSheet.absoluteFill} />
  );
}

function ViewCanvas({ geometry, motion }: { geometry: ViewGeometry; motion: BridgeMotion }) {
  const store = useBridgeStore();
  const theme = useTheme();
  const setup = useBridgeSelector(state => state.session.setup);
  const ownLengthM = useBridgeSelector(state => state.frame.own.vessel.hull.lengthM);
  const markedIndex = useBridgeSelector(
    ({ sightings, selectedIndex }) =>
      sightings.find(sighting => sighting.targetIndex === selectedIndex)?.targetIndex,
  );
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const isActive = useIsScreenActive();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Canvas style={layout.fill}>
      <ViewPicture
        options={{ geometry, setup, ownLengthM, theme }}
        store={store}
        motion={motion}
        markedIndex={markedIndex}
        textScale={textScale}
        isActive={isActive}
        isMotionReduced={isMotionReduced}
      />
    </Canvas>
  );
}

function EnlargementNote({ topInset }: { topInset: number }) {
  const { t } = useTranslation('simulator');
  const backgroundColor = useTheme().colors.slate;
  const right = usePane().insets.right + SPACING.sm;
  const top = topInset + SCALE_HEIGHT + SPACING.xs;
  return (
    <View aria-hidden style={[styles.note, { top, right, backgroundColor }]}>
      <AppText variant="micro" isCompact>
        {t('view.enlarged')}
      </AppText>
    </View>
  );
}

/** The view from the bridge. Dragging it looks around. */
export function BridgeView({ width, height, topInset, leftInset = 0, motion }: BridgeViewProps) {
  const targetCount = useBridgeSelector(state => state.frame.targets.length);
  const isMagnified = useBridgeSelector(state => state.isMagnified);
  const hasSighting = useBridgeSelector(state => state.sightings.length > 0);
  const geometry = createViewGeometry({
    width,
    height,
    topInset,
    leftInset,
    isMagnified,
    targetCount,
  });
  const { offsetDeg } = motion;
  const { pointsPerDeg } = geometry;
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: ({ changeX }) => {
        'worklet';
        offsetDeg.set(offsetDeg.get() - changeX / pointsPerDeg);
      },
    }),
    [offsetDeg, pointsPerDeg],
  );
  const panGesture = usePanGesture(panConfig);

  return (
    <GestureDetector gesture={panGesture}>
      <LeftToRight collapsable={false} style={StyleSheet.absoluteFill}>
        <ViewCanvas geometry={geometry} motion={motion} />
        {hasSighting && !isMagnified && <EnlargementNote topInset={topInset} />}
        <ViewDescription />
      </LeftToRight>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.round },
});
