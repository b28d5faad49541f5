import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { RADAR_COLORS } from '../../styles/radarColors';
import { useTheme } from '../../styles/theme';
import { useIsMotionReduced } from '../common/useIsMotionReduced';
import { Diagram } from '../diagrams/Diagram';
import { buildRingSectorPath } from '../diagrams/polarGeometry';
import { SCOPE_CENTER, SCOPE_RADIUS, SCOPE_SIZE } from './radarProjection';

const WEDGE_COUNT = 24;
const WEDGE_STEP_DEG = 2;

/** SVG has no conic gradient, so translucent wedges that share a leading edge add up to one. */
const WEDGE_PATHS = createRange(WEDGE_COUNT).map(index =>
  buildRingSectorPath(SCOPE_CENTER, 0, SCOPE_RADIUS, -(index + 1) * WEDGE_STEP_DEG, 0),
);

const ROTATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '5s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** A rotating wedge for the `backdrop` of a `RadarDisplay`. */
export const RadarSweep = memo(function RadarSweep() {
  const { sweep } = RADAR_COLORS[useTheme().name];
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && ROTATION]}>
      <Diagram width={SCOPE_SIZE} height={SCOPE_SIZE}>
        {WEDGE_PATHS.map(path => (
          <Path key={path} d={path} fill={sweep} fillOpacity={0.024} />
        ))}
      </Diagram>
    </Animated.View>
  );
});
