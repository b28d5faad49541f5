import { StyleSheet, View } from 'react-native';
import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import { buildCirclePath, getPolarPoint } from '../../../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../../../components/diagrams/ShapeCanvas';
import { getItemAt } from '../../../../../domain/arrays';
import {
  getOffsetNm,
  getRelativeVelocityKn,
  predictApproach,
} from '../../../../../domain/encounters/geometry';
import type { TrialSteps } from '../../../../../domain/encounters/predictTrialRangeNm';
import { getOrderedSpeedKn } from '../../../../../domain/encounters/ship';
import { advanceOffset } from '../../../../../domain/radar/relativeMotion';
import { PLAN_VIEW_COLORS } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { useIsExamMode } from '../../shared/useIsExamMode';
import { selectTrial, useBridgeSelector } from '../bridgeStore';
import { getScopePoint, type ScopeScale } from './scopeScale';

const MIN_VECTOR_LENGTH = 26;
const OWN_SHIP_CLEARANCE = 6;
const ARROWHEAD = [
  { radius: 7, angleDeg: 0 },
  { radius: 5, angleDeg: -114 },
  { radius: 5, angleDeg: 114 },
];
/** A relative track is drawn for this multiple of its TCPA. */
const TRACK_EXTENSION_FACTOR = 1.4;

/** Returns the target's relative track through the trial, and its closest point after the turn. */
function projectRelativeTrack(scale: ScopeScale, steps: TrialSteps) {
  const { own, target } = getItemAt(steps, steps.length - 1);
  const tcpaMinutes = Math.max(predictApproach(own, target).tcpaMinutes, 0);
  const getPointAfter = (durationMinutes: number) =>
    getScopePoint(
      scale,
      advanceOffset(getOffsetNm(own, target), getRelativeVelocityKn(own, target), durationMinutes),
    );
  const points = steps.map(step => getScopePoint(scale, getOffsetNm(step.own, step.target)));
  return {
    path: buildLinePath([...points, getPointAfter(tcpaMinutes * TRACK_EXTENSION_FACTOR)]),
    closestPoint: tcpaMinutes > 0 ? getPointAfter(tcpaMinutes) : undefined,
  };
}

function TrialPaths({ scale }: { scale: ScopeScale }) {
  const color = PLAN_VIEW_COLORS[useTheme().name].trial;
  const { own, stepsByEcho } = useBridgeSelector(selectTrial);
  const tracks = useIsExamMode()
    ? []
    : stepsByEcho.map(steps => projectRelativeTrack(scale, steps));
  const length = Math.max(getOrderedSpeedKn(own) * scale.pointsPerKn, MIN_VECTOR_LENGTH);
  const end = getPolarPoint(scale.center, length, own.orderedHeadingDeg);
  const arrowheadPoints = ARROWHEAD.map(({ radius, angleDeg }) =>
    getPolarPoint(end, radius, own.orderedHeadingDeg + angleDeg),
  );
  const dotPaths = tracks.map(({ closestPoint }) =>
    closestPoint ? buildCirclePath(closestPoint, 3) : '',
  );
  const start = getPolarPoint(scale.center, OWN_SHIP_CLEARANCE, own.orderedHeadingDeg);
  const trackPath = tracks.map(track => track.path).join('');
  return (
    <ShapeCanvas
      shapes={[
        { d: trackPath, stroke: color, strokeWidth: 1.3, strokeDasharray: [2, 3] },
        {
          d: buildLinePath([start, end]),
          stroke: color,
          strokeWidth: 2.2,
          strokeDasharray: [6, 3],
        },
        { d: buildLinePath(arrowheadPoints) + dotPaths.join(''), fill: color },
      ]}
    />
  );
}

/** Own ship's vector on the course that the helm previews, and how each echo would then move. */
export function TrialVectors({ scale }: { scale: ScopeScale }) {
  const hasTrial = useBridgeSelector(({ session }) => session.trialTurnDeg !== 0);
  return (
    hasTrial && (
      <View testID="trial-vector" style={StyleSheet.absoluteFill}>
        <TrialPaths scale={scale} />
      </View>
    )
  );
}
