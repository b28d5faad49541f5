import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Circle, ClipPath, Defs, G, Line } from 'react-native-svg';
import {
  getMagnitude,
  subtractVectors,
  ZERO_VECTOR,
  type PlaneVector,
} from '../../domain/radar/planeVector';
import { advanceOffset } from '../../domain/radar/relativeMotion';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { RADAR_COLORS } from '../../styles/radarColors';
import { useTheme } from '../../styles/theme';
import { guardPress } from '../common/tapGuard';
import { useMeasuredWidth } from '../common/useMeasuredWidth';
import { Diagram, type DiagramLabel } from '../diagrams/Diagram';
import { getPolarPoint } from '../diagrams/polarGeometry';
import { useSvgId } from '../diagrams/useSvgId';
import { createRadarProjection, SCOPE_CENTER, SCOPE_RADIUS, SCOPE_SIZE } from './radarProjection';
import { ScopeGrid } from './ScopeGrid';
import { TargetGroup } from './TargetGroup';
import { isOnScope, type RadarTarget } from './targetPaths';

interface RadarDisplayProps {
  description: string;
  /** The range of the outer ring. */
  rangeNm: number;
  ringCount?: number;
  /** 0 for north-up, or own course for course-up. */
  upBearingDeg?: number;
  /** Draws a line from the centre to the bearing scale. */
  ownCourseDeg?: number | null;
  ownVectorKn?: PlaneVector | null;
  targets: readonly RadarTarget[];
  /** The time that each vector spans. */
  vectorMinutes?: number;
  selectedTargetId?: string;
  /** Receives the tapped offset, and the nearest target within half a touch target of it. */
  onTap?(offsetNm: PlaneVector, target: RadarTarget | undefined): void;
  /** Draws no panel, for a scope on a picture that has its own backdrop. */
  isTransparent?: boolean;
  /** Absolutely positioned views behind the scope. */
  backdrop?: ReactNode;
  /** `createRadarProjection(rangeNm, upBearingDeg)` gives the points for labels and children. */
  labels?: readonly DiagramLabel[];
  /** SVG elements below the targets, clipped to the scope. */
  children?: ReactNode;
}

function findNearestTarget(targets: RadarTarget[], offsetNm: PlaneVector, maxDistanceNm: number) {
  const getDistanceNm = (target: RadarTarget) =>
    getMagnitude(subtractVectors(target.offsetNm, offsetNm));
  return targets
    .filter(target => getDistanceNm(target) <= maxDistanceNm)
    .sort((left, right) => getDistanceNm(left) - getDistanceNm(right))[0];
}

/** A square plan position display with own ship at its centre. */
export function RadarDisplay({
  description,
  rangeNm,
  ringCount = 3,
  upBearingDeg = 0,
  ownCourseDeg = null,
  ownVectorKn,
  targets,
  vectorMinutes = 6,
  selectedTargetId,
  onTap,
  isTransparent,
  backdrop,
  labels,
  children,
}: RadarDisplayProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const clipId = useSvgId();
  const { width, onLayout } = useMeasuredWidth();
  const projection = createRadarProjection(rangeNm, upBearingDeg);
  const { x, y } = SCOPE_CENTER;
  const courseEnd =
    ownCourseDeg !== null && getPolarPoint(SCOPE_CENTER, SCOPE_RADIUS, ownCourseDeg - upBearingDeg);
  const vectorEnd =
    ownVectorKn && projection.getPoint(advanceOffset(ZERO_VECTOR, ownVectorKn, vectorMinutes));

  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const scale = SCOPE_SIZE / width;
    const offsetNm = projection.getOffsetNm({ x: locationX * scale, y: locationY * scale });
    const maxDistanceNm = ((MIN_TOUCH_SIZE / 2) * scale) / projection.unitsPerNm;
    const visibleTargets = targets.filter(target => isOnScope(target, projection));
    onTap?.(offsetNm, findNearestTarget(visibleTargets, offsetNm, maxDistanceNm));
  }

  return (
    <View
      onLayout={onLayout}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={guardPress(handleRelease)}
      style={[styles.panel, !isTransparent && { backgroundColor: colors.backdropBottom }]}
    >
      {backdrop}
      <Diagram width={SCOPE_SIZE} height={SCOPE_SIZE} description={description} labels={labels}>
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={x} cy={y} r={SCOPE_RADIUS} />
          </ClipPath>
        </Defs>
        <ScopeGrid ringCount={ringCount} upBearingDeg={upBearingDeg} />
        <G clipPath={`url(#${clipId})`}>
          <G stroke={colors.ownShip}>
            {courseEnd && (
              <Line x1={x} y1={y} x2={courseEnd.x} y2={courseEnd.y} strokeOpacity={0.4} />
            )}
            {vectorEnd && <Line x1={x} y1={y} x2={vectorEnd.x} y2={vectorEnd.y} strokeWidth={2} />}
          </G>
          {children}
          <TargetGroup
            targets={targets}
            projection={projection}
            vectorMinutes={vectorMinutes}
            selectedTargetId={selectedTargetId}
          />
        </G>
        <Circle cx={x} cy={y} r={4} fill={colors.ownShip} />
      </Diagram>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, the location of a touch is relative to the panel and never to a child.
  panel: { overflow: 'hidden', borderRadius: RADIUS.lg, pointerEvents: 'box-only' },
});
