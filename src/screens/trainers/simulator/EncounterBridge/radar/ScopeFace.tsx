import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop, Text } from 'react-native-svg';
import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import { buildCirclePath, getPolarPoint } from '../../../../../components/diagrams/polarGeometry';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import { createRange } from '../../../../../domain/arrays';
import type { Waterway } from '../../../../../domain/encounters/waterway';
import { getMagnitude, subtractVectors } from '../../../../../domain/radar/planeVector';
import { PLAN_VIEW_COLORS } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { FONT_FAMILIES } from '../../../../../styles/typography';
import { WaterwayGroup } from '../../shared/scene/WaterwayGroup';
import { selectPassingNm, useBridgeSelector } from '../bridgeStore';
import { getScopePoint, RIM_WIDTH, type ScopeScale } from './scopeScale';

const RING_FRACTIONS = [1 / 3, 2 / 3, 1];
const TICK_STEP_DEG = 10;

/** The rings, the bearing scale and the limit of the standing orders. */
export function ScopeFace({ scale: { size, radius, center, pointsPerNm } }: { scale: ScopeScale }) {
  const gradientId = useSvgId();
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const passingNm = useBridgeSelector(selectPassingNm);
  const tickPaths = createRange(360 / TICK_STEP_DEG).map(index =>
    buildLinePath(
      [0, index % 3 === 0 ? RIM_WIDTH : RIM_WIDTH / 2].map(inset =>
        getPolarPoint(center, radius - inset, index * TICK_STEP_DEG),
      ),
    ),
  );
  return (
    <Svg width={size} height={size}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.center} />
          <Stop offset={1} stopColor={colors.edge} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={radius}
        cy={radius}
        r={radius - 0.5}
        fill={`url(#${gradientId})`}
        stroke={colors.grid}
      />
      <Path
        d={RING_FRACTIONS.map(fraction =>
          buildCirclePath(center, (radius - RIM_WIDTH) * fraction),
        ).join('')}
        fill="none"
        stroke={colors.grid}
        strokeOpacity={0.35}
      />
      <Circle
        cx={radius}
        cy={radius}
        r={passingNm * pointsPerNm}
        fill={colors.danger}
        fillOpacity={0.14}
        stroke={colors.danger}
        strokeDasharray="3 3"
      />
      <Path d={tickPaths.join('')} stroke={colors.scale} strokeOpacity={0.6} />
      <Text
        x={radius}
        y={RIM_WIDTH + 14}
        fill={colors.scale}
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={12}
        textAnchor="middle"
      >
        N
      </Text>
    </Svg>
  );
}

/** Redraws when own ship has moved by one point on the scope. */
export function ScopeWaterway({ scale, waterway }: { scale: ScopeScale; waterway: Waterway }) {
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const ownPositionNm = useBridgeSelector(
    ({ frame }) => frame.own.positionNm,
    (left, right) => getMagnitude(subtractVectors(left, right)) * scale.pointsPerNm < 1,
  );
  return (
    <Svg width={scale.size} height={scale.size} style={StyleSheet.absoluteFill}>
      <WaterwayGroup
        waterway={waterway}
        color={colors.scale}
        getPoint={positionNm => getScopePoint(scale, subtractVectors(positionNm, ownPositionNm))}
      />
    </Svg>
  );
}
