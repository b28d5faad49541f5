import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import { getItemAt } from '../../../../../domain/arrays';
import {
  getOffsetNm,
  getRelativeVelocityKn,
  predictApproach,
} from '../../../../../domain/encounters/geometry';
import { predictTrialSteps } from '../../../../../domain/encounters/predictTrialRangeNm';
import { applyCommand, getOrderedSpeedKn, type Ship } from '../../../../../domain/encounters/ship';
import { advanceOffset } from '../../../../../domain/radar/relativeMotion';
import { PLAN_VIEW_COLORS } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { useIsExamMode } from '../../shared/useIsExamMode';
import { useBridgeSelector } from '../bridgeStore';
import { getScopePoint, type ScopeScale } from './scopeScale';

const MIN_VECTOR_LENGTH = 26;
/** A relative track is drawn for this multiple of its TCPA. */
const TRACK_EXTENSION_FACTOR = 1.4;

/** Returns the target's relative track through the trial, and its closest point after the turn. */
function projectRelativeTrack(
  scale: ScopeScale,
  trialOwn: Ship,
  echo: Ship,
  windFromDeg: number | undefined,
) {
  const steps = predictTrialSteps(trialOwn, echo, windFromDeg);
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

/** Own ship's vector on the course that the helm previews, and how each echo would then move. */
export function TrialVectors({ scale }: { scale: ScopeScale }) {
  const color = PLAN_VIEW_COLORS[useTheme().name].trial;
  const isExamMode = useIsExamMode();
  const turnDeg = useBridgeSelector(({ session }) => session.trialTurnDeg);
  const windFromDeg = useBridgeSelector(({ session }) => session.setup.windFromDeg);
  const frame = useBridgeSelector(state => (turnDeg === 0 ? undefined : state.frame));
  if (!frame) return null;

  const own = applyCommand(frame.own, { turnDeg });
  const length = Math.max(getOrderedSpeedKn(own) * scale.pointsPerKn, MIN_VECTOR_LENGTH);
  const tracks = frame.targets
    .filter(target => !isExamMode && !target.record.isHiddenFromRadar)
    .map(target => projectRelativeTrack(scale, own, target, windFromDeg));
  return (
    <Svg
      testID="trial-vector"
      width={scale.size}
      height={scale.size}
      style={StyleSheet.absoluteFill}
    >
      {tracks.map(({ path, closestPoint }, index) => (
        <G key={index}>
          <Path d={path} fill="none" stroke={color} strokeWidth={1.3} strokeDasharray="2 3" />
          {closestPoint && <Circle cx={closestPoint.x} cy={closestPoint.y} r={3} fill={color} />}
        </G>
      ))}
      <G transform={`translate(${scale.radius} ${scale.radius}) rotate(${own.orderedHeadingDeg})`}>
        <Path d={`M0 0V${-length}`} stroke={color} strokeWidth={2.2} strokeDasharray="6 3" />
        <Path d={`M0 ${-length - 7}l4.5 9h-9Z`} fill={color} />
      </G>
    </Svg>
  );
}
