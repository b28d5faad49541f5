import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../../../../components/common/Touchable';
import { buildRingSectorPath } from '../../../../../components/diagrams/polarGeometry';
import { VesselPlan } from '../../../../../components/diagrams/VesselPlan';
import { getItemAt } from '../../../../../domain/arrays';
import { isClosingWithin } from '../../../../../domain/encounters/geometry';
import type { PlaneVector } from '../../../../../domain/radar/planeVector';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../../styles/bridgeColors';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { selectPassingNm, useBridgeSelector, useBridgeStore } from '../bridgeStore';
import { measureOffset, type ShipPose } from '../pose';
import type { BridgeMotion } from '../useBridgeMotion';
import type { ScopeScale } from './scopeScale';

const SECTOR_HALF_ANGLES_DEG = { nakedEye: 38, binoculars: 6 };
const MARK_SIZE = MIN_TOUCH_SIZE;
/** The length of a vector's view, before it is scaled. */
const VECTOR_LENGTH = 40;

interface MarkProps {
  scale: ScopeScale;
  motion: BridgeMotion;
}

function getPoseVelocityKn({ headingDeg, speedKn }: ShipPose): PlaneVector {
  'worklet';
  const headingRad = (headingDeg * Math.PI) / 180;
  return { east: speedKn * Math.sin(headingRad), north: speedKn * Math.cos(headingRad) };
}

interface VectorProps extends MarkProps {
  color: string;
  /** Own ship's vector has none. */
  targetIndex?: number;
  isRelative?: boolean;
}

/** A line from the centre of its parent. */
function Vector({
  scale: { pointsPerKn },
  motion: { pose },
  color,
  targetIndex = -1,
  isRelative,
}: VectorProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { own, targets } = pose.get();
    const { bearingDeg, distance: speedKn } = measureOffset(
      isRelative ? getPoseVelocityKn(own) : { east: 0, north: 0 },
      getPoseVelocityKn(targets[targetIndex] ?? own),
    );
    const length = Math.max(speedKn * pointsPerKn, 1);
    return {
      transform: [
        { rotate: `${bearingDeg.toFixed(2)}deg` },
        { translateY: -length / 2 },
        { scaleY: length / VECTOR_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.vector, { backgroundColor: color }, animatedStyle]} />;
}

export function ViewSector({ scale: { size, center, radius }, motion: { lookDeg } }: MarkProps) {
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const halfAngleDeg = useBridgeSelector(
    state => SECTOR_HALF_ANGLES_DEG[state.isMagnified ? 'binoculars' : 'nakedEye'],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${lookDeg.get().toFixed(2)}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width={size} height={size}>
        <Path
          d={buildRingSectorPath(center, 0, radius, -halfAngleDeg, halfAngleDeg)}
          fill={colors.echo}
          fillOpacity={0.11}
        />
      </Svg>
    </Animated.View>
  );
}

export function OwnShipMark({ hasVector, ...props }: MarkProps & { hasVector: boolean }) {
  const color = PLAN_VIEW_COLORS[useTheme().name].ownShip;
  const { pose } = props.motion;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().own.headingDeg.toFixed(2)}deg` }],
  }));
  return (
    <View style={[layout.centered, styles.mark]}>
      {hasVector && <Vector {...props} color={color} />}
      <Animated.View style={animatedStyle}>
        <Svg width={MARK_SIZE} height={MARK_SIZE}>
          <VesselPlan
            x={MARK_SIZE / 2}
            y={MARK_SIZE / 2}
            headingDeg={0}
            color={color}
            length={16}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

interface EchoProps extends MarkProps {
  targetIndex: number;
  /** With `none`, the colour does not show the risk either. */
  vectorMode: 'true' | 'relative' | 'none';
}

/** Pressing an echo selects its target and turns the view to it. */
export function Echo({ targetIndex, vectorMode, ...props }: EchoProps) {
  const { t } = useTranslation('simulator');
  const store = useBridgeStore();
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const { pose, turnView } = props.motion;
  const { pointsPerNm } = props.scale;
  const isSelected = useBridgeSelector(state => state.selectedIndex === targetIndex);
  const isRisk = useBridgeSelector(state =>
    isClosingWithin(
      state.frame.own,
      getItemAt(state.frame.targets, targetIndex),
      selectPassingNm(state),
    ),
  );
  const color = isRisk && vectorMode !== 'none' ? colors.danger : colors.echo;
  const animatedStyle = useAnimatedStyle(() => {
    const { own, targets } = pose.get();
    const { east, north } = targets[targetIndex] ?? own;
    return {
      transform: [
        { translateX: (east - own.east) * pointsPerNm },
        { translateY: (own.north - north) * pointsPerNm },
      ],
    };
  });

  function selectTarget() {
    store.dispatch({ type: 'setLookout', lookout: { selectedIndex: targetIndex } });
    turnView(targetIndex);
  }

  return (
    <Animated.View style={[styles.mark, animatedStyle]}>
      <Touchable
        aria-label={t('target', { number: targetIndex + 1 })}
        onPress={selectTarget}
        style={[layout.fill, layout.centered]}
      >
        {vectorMode !== 'none' && (
          <Vector
            {...props}
            color={color}
            targetIndex={targetIndex}
            isRelative={vectorMode === 'relative'}
          />
        )}
        {isSelected && <View style={[styles.selection, { borderColor: colors.ownShip }]} />}
        <View style={[styles.echo, { backgroundColor: color, boxShadow: `0 0 8px ${color}` }]} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MARK_SIZE,
    height: MARK_SIZE,
    margin: -MARK_SIZE / 2,
  },
  vector: { position: 'absolute', width: 2, height: VECTOR_LENGTH },
  echo: { width: 9, height: 9, borderRadius: RADIUS.round },
  selection: {
    position: 'absolute',
    width: 17,
    height: 17,
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
});
