import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { useElapsedMs } from '../../../../../components/common/useElapsedMs';
import { useIsMotionReduced } from '../../../../../components/common/useIsMotionReduced';
import { useIsScreenActive } from '../../../../../hooks/useIsScreenActive';
import { SkyAndSea } from '../../shared/scene/SkyAndSea';
import { useBridgeSelector } from '../bridgeStore';
import type { BridgeMotion } from '../useBridgeMotion';
import { ChannelMarks } from './ChannelMarks';
import { CompassTape } from './CompassTape';
import { OwnDeck } from './OwnDeck';
import { SeaLayers } from './SeaLayers';
import { HazeLayer, SkyLayers } from './SkyLayers';
import { useViewDescription } from './useViewDescription';
import { VesselLayers } from './VesselLayers';
import { createViewGeometry } from './viewGeometry';
import { ViewShading } from './ViewShading';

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

/** The view from the bridge. Dragging it looks around. */
export function BridgeView({ width, height, topInset, leftInset = 0, motion }: BridgeViewProps) {
  const { visibility, waterway, targets, own } = useBridgeSelector(state => state.session.setup);
  const isMagnified = useBridgeSelector(state => state.isMagnified);
  const isActive = useIsScreenActive();
  const elapsedMs = useElapsedMs(!useIsMotionReduced() && isActive);
  const geometry = createViewGeometry({
    width,
    height,
    topInset,
    leftInset,
    isMagnified,
    targetCount: targets.length,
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
  const layerProps = { geometry, motion, visibility, elapsedMs };

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <LeftToRight aria-hidden style={styles.layers}>
          <Svg width={width} height={height}>
            <SkyAndSea {...geometry} visibility={visibility} />
          </Svg>
          <SeaLayers {...layerProps} />
          {visibility !== 'fog' && <SkyLayers {...layerProps} initialCourseDeg={own.courseDeg} />}
          <HazeLayer {...layerProps} />
          {waterway?.kind === 'channel' && <ChannelMarks {...layerProps} channel={waterway} />}
          <VesselLayers {...layerProps} isAnimated={isActive} />
          {!isMagnified && <OwnDeck {...layerProps} />}
          <ViewShading {...layerProps} />
          <CompassTape {...layerProps} />
        </LeftToRight>
        <ViewDescription />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, overflow: 'hidden' },
});
