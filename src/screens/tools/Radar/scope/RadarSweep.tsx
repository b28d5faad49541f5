import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useIsMotionReduced } from '../../../../components/common/useIsMotionReduced';
import { buildRingSectorPath, getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import type { ScopeView } from './scopeView';

const WEDGE_ANGLE_DEG = 48;
/** Of the radius: the distance from the trailing edge at which the wedge is brightest. */
const FADE_LENGTH_FRACTION = 0.6;
/** Of the picture's width. It bounds the sweep's bitmap in a framed view, whose rings run off it. */
const MAX_RADIUS_FRACTION = 0.5;

const ROTATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '5s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

function Wedge({ radius }: { radius: number }) {
  const { sweep: color } = RADAR_COLORS[useTheme().name];
  const start = { x: radius, y: radius };
  // The gradient runs at right angles to the trailing edge.
  const end = getPolarPoint(start, radius * FADE_LENGTH_FRACTION, 90 - WEDGE_ANGLE_DEG);
  const stops = [0, 0.32].map(opacity => ({ color, opacity }));
  const wedge = {
    d: buildRingSectorPath(start, 0, radius, -WEDGE_ANGLE_DEG, 0),
    fill: { id: 'sweep', start, end, stops },
  };
  return <ShapeCanvas shapes={[wedge]} />;
}

/** A wedge that turns about own ship, as a sign that the data is live. */
export function RadarSweep({ view }: { view: ScopeView }) {
  const isMotionReduced = useIsMotionReduced();
  const isActive = useIsScreenActive();
  const ringSpacing = view.ringStepNm * view.unitsPerNm;
  const maxRingCount = Math.round((view.width * MAX_RADIUS_FRACTION) / ringSpacing);
  const radius = Math.round(ringSpacing * Math.min(view.ringCount, maxRingCount));
  const left = view.centerX - radius;
  const top = view.centerY - radius;
  const box = { left, top, width: 2 * radius, height: 2 * radius };
  return (
    <Animated.View style={[styles.sweep, box, isActive && !isMotionReduced && ROTATION]}>
      <Wedge radius={radius} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sweep: { position: 'absolute' },
});
