import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createRange } from '../../../../../domain/arrays';
import {
  getWaterwayPosition,
  resolveOffset,
  type Waterway,
} from '../../../../../domain/encounters/waterway';
import type { PlaneVector } from '../../../../../domain/radar/planeVector';
import { PAINT_COLORS } from '../../../../../styles/markColors';
import { useBridgeSelector } from '../bridgeStore';
import { measureOffset } from '../pose';
import { getBearingX, getDrawnLength, getWaterlineY } from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const MARK_SPACING_NM = 0.4;
const PAIR_COUNT = 8;
const MARK_HEIGHT_M = 0.1;
const CANVAS_SIZE = 64;

/** Region A, each 1 high: red cans to port and green cones to starboard along the axis. */
const LATERAL_MARKS = [
  { side: -1, path: { d: 'M-0.5 0V-0.15H-0.33V-0.9H0.33V-0.15H0.5V0Z', fill: PAINT_COLORS.red } },
  { side: 1, path: { d: 'M-0.5 0V-0.15H-0.4L0 -1L0.4 -0.15H0.5V0Z', fill: PAINT_COLORS.green } },
];

interface MarkLayerProps extends ViewLayerProps {
  positionNm: PlaneVector;
  path: { d: string; fill: string };
}

function MarkLayer({ geometry, motion: { pose, lookDeg }, positionNm, path }: MarkLayerProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { bearingDeg, distance: rangeNm } = measureOffset(pose.get().own, positionNm);
    return {
      transform: [
        { translateX: getBearingX(geometry, lookDeg.get(), bearingDeg) - CANVAS_SIZE / 2 },
        { translateY: getWaterlineY(geometry, rangeNm) - CANVAS_SIZE / 2 },
        { scale: getDrawnLength(geometry, MARK_HEIGHT_M, rangeNm) / (CANVAS_SIZE / 2) },
      ],
    };
  });
  return (
    <Animated.View style={[layerStyles.layer, animatedStyle]}>
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="-1 -1 2 2">
        <Path {...path} />
      </Svg>
    </Animated.View>
  );
}

/** The nearest buoys on the limits of a narrow channel, by day. */
export function ChannelMarks({ channel, ...props }: ViewLayerProps & { channel: Waterway }) {
  const nearestPairIndex = useBridgeSelector(({ frame }) =>
    Math.round(resolveOffset(frame.own.positionNm, channel.axisDeg).aheadNm / MARK_SPACING_NM),
  );
  return createRange(PAIR_COUNT).flatMap(index => {
    const pairIndex = nearestPairIndex + PAIR_COUNT / 2 - index;
    return LATERAL_MARKS.map(({ side, path }) => (
      <MarkLayer
        key={`${pairIndex}:${side}`}
        {...props}
        path={path}
        positionNm={getWaterwayPosition(
          channel,
          (pairIndex + 0.5) * MARK_SPACING_NM,
          side * channel.halfWidthNm,
        )}
      />
    ));
  });
}
