import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { getItemAt } from '../../../../domain/arrays';
import type { TidePoint } from '../../../../domain/tides/tideCurve';
import { useTheme } from '../../../../styles/theme';

const MARKER_RADIUS = 4;
const PADDING = MARKER_RADIUS + 2;
/** Every third point of a curve is smooth at this size. */
const POINT_STRIDE = 3;

interface TideSparklineProps {
  curve: readonly TidePoint[];
  width: number;
  height: number;
  marker?: TidePoint;
}

/** A small curve without axes, fitted to its own range. Time runs left to right in both languages. */
export const TideSparkline = memo(function TideSparkline({
  curve,
  width,
  height,
  marker,
}: TideSparklineProps) {
  const { colors } = useTheme();
  const lastIndex = curve.length - 1;
  const startMs = getItemAt(curve, 0).timeMs;
  const durationMs = getItemAt(curve, lastIndex).timeMs - startMs;
  const heightsM = curve.map(point => point.heightM);
  const maxM = Math.max(...heightsM);
  const rangeM = maxM - Math.min(...heightsM);
  const projectTidePoint = ({ timeMs, heightM }: TidePoint) => ({
    x: ((timeMs - startMs) / durationMs) * width,
    y: PADDING + ((maxM - heightM) / rangeM) * (height - 2 * PADDING),
  });
  const path = buildLinePath(
    curve
      .filter((_, index) => index % POINT_STRIDE === 0 || index === lastIndex)
      .map(projectTidePoint),
  );
  const markerPoint = marker && projectTidePoint(marker);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={`${path}V${height}H0Z`} fill={colors.primary} fillOpacity={0.18} />
      <Path d={path} fill="none" stroke={colors.primary} strokeWidth={1.75} />
      {markerPoint && (
        <Circle
          cx={markerPoint.x}
          cy={markerPoint.y}
          r={MARKER_RADIUS}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
});
