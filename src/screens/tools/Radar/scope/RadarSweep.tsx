import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useIsMotionReduced } from '../../../../components/common/useIsMotionReduced';
import { Diagram } from '../../../../components/diagrams/Diagram';
import { buildRingSectorPath } from '../../../../components/diagrams/polarGeometry';
import {
  SCOPE_CENTER,
  SCOPE_RADIUS,
  SCOPE_SIZE,
} from '../../../../components/radar/radarProjection';
import { createRange } from '../../../../domain/arrays';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { getOuterRadius, type ScopeView } from './scopeView';

const WEDGE_COUNT = 24;
const WEDGE_STEP_DEG = 2;
/** Of the picture's width. It bounds the sweep's bitmap in a framed view, whose rings run off it. */
const MAX_RADIUS_FRACTION = 0.5;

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

/** A wedge that turns about own ship, as a sign that the data is live. */
export const RadarSweep = memo(function RadarSweep(view: ScopeView) {
  const { sweep } = RADAR_COLORS[useTheme().name];
  const isMotionReduced = useIsMotionReduced();
  const isActive = useIsScreenActive();
  const size =
    (Math.min(getOuterRadius(view), view.width * MAX_RADIUS_FRACTION) * SCOPE_SIZE) / SCOPE_RADIUS;
  const box = { left: view.centerX - size / 2, top: view.centerY - size / 2, width: size };
  return (
    <Animated.View style={[styles.sweep, box, isActive && !isMotionReduced && ROTATION]}>
      <Diagram width={SCOPE_SIZE} height={SCOPE_SIZE}>
        {WEDGE_PATHS.map(path => (
          <Path key={path} d={path} fill={sweep} fillOpacity={0.024} />
        ))}
      </Diagram>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sweep: { position: 'absolute', opacity: 0.7 },
});
