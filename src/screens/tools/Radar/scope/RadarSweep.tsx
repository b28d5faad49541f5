import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { useIsMotionReduced } from '../../../../components/common/useIsMotionReduced';
import { buildRingSectorPath, getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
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

/** A wedge that turns about own ship, as a sign that the data is live. */
export function RadarSweep({ view }: { view: ScopeView }) {
  const { sweep } = RADAR_COLORS[useTheme().name];
  const isMotionReduced = useIsMotionReduced();
  const isActive = useIsScreenActive();
  const gradientId = useSvgId();
  const ringSpacing = view.ringStepNm * view.unitsPerNm;
  const maxRingCount = Math.round((view.width * MAX_RADIUS_FRACTION) / ringSpacing);
  const radius = Math.round(ringSpacing * Math.min(view.ringCount, maxRingCount));
  const center = { x: radius, y: radius };
  // SVG has no conic gradient, so a linear one runs at right angles to the trailing edge.
  const fadeEnd = getPolarPoint(center, radius * FADE_LENGTH_FRACTION, 90 - WEDGE_ANGLE_DEG);
  const origin = { left: view.centerX - radius, top: view.centerY - radius };
  return (
    <Animated.View style={[styles.sweep, origin, isActive && !isMotionReduced && ROTATION]}>
      <Svg width={2 * radius} height={2 * radius}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={center.x}
            y1={center.y}
            x2={fadeEnd.x}
            y2={fadeEnd.y}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={sweep} stopOpacity={0} />
            <Stop offset={1} stopColor={sweep} stopOpacity={0.32} />
          </LinearGradient>
        </Defs>
        <Path
          d={buildRingSectorPath(center, 0, radius, -WEDGE_ANGLE_DEG, 0)}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sweep: { position: 'absolute' },
});
