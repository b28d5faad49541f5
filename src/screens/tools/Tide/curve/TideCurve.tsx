import { memo } from 'react';
import {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Rect,
  Stop,
} from 'react-native-svg';
import { Diagram } from '../../../../components/diagrams/Diagram';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import type { TidePoint } from '../../../../domain/tides/tideCurve';
import type { TimeRange } from '../../../../domain/timeZones';
import { useTheme } from '../../../../styles/theme';
import { buildTideLabels, type TideAnnotations } from './buildTideLabels';
import { CHART_HEIGHT, PLOT_HEIGHT, type TideChartScale } from './tideChartScale';

const NIGHT_OPACITIES = { light: 0.07, dark: 0.35, night: 0.7 };
const HOUR_TICK_LENGTH = 5;

interface TideCurveProps {
  curve: readonly TidePoint[];
  nightPeriods: readonly TimeRange[];
  annotations: TideAnnotations;
  scale: TideChartScale;
}

/** One day's curve. It is memoized, because a drag moves only the cursor above it. */
export const TideCurve = memo(function TideCurve({
  curve,
  nightPeriods,
  annotations,
  scale,
}: TideCurveProps) {
  const { name: themeName, colors } = useTheme();
  const gradientId = useSvgId();
  const { width, getX, getY } = scale;
  const points = curve
    .map(({ timeMs, heightM }) => `${getX(timeMs).toFixed(2)},${getY(heightM).toFixed(2)}`)
    .join(' ');

  return (
    <Diagram
      width={width}
      height={CHART_HEIGHT}
      labels={buildTideLabels(annotations, curve, scale, colors)}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.34} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {themeName !== 'light' && <Rect width={width} height={PLOT_HEIGHT} fill={colors.card} />}
      {nightPeriods.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={getX(startMs)}
          width={getX(endMs) - getX(startMs)}
          height={PLOT_HEIGHT}
          fill={colors.scrim}
          opacity={NIGHT_OPACITIES[themeName]}
        />
      ))}
      {annotations.heightTicks.map(({ heightM }) => (
        <Line
          key={heightM}
          x1={0}
          x2={width}
          y1={getY(heightM)}
          y2={getY(heightM)}
          stroke={colors.muted}
          opacity={heightM === 0 ? 0.5 : 0.18}
        />
      ))}
      {annotations.hourTicks.map(({ timeMs }) => (
        <Line
          key={timeMs}
          x1={getX(timeMs)}
          x2={getX(timeMs)}
          y1={PLOT_HEIGHT - HOUR_TICK_LENGTH}
          y2={PLOT_HEIGHT}
          stroke={colors.muted}
        />
      ))}
      <Polygon
        points={`0,${PLOT_HEIGHT} ${points} ${width},${PLOT_HEIGHT}`}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {annotations.extremes.map(({ timeMs, heightM, kind }) => (
        <Circle
          key={kind + timeMs}
          cx={getX(timeMs)}
          cy={getY(heightM)}
          r={3.5}
          fill={colors.page}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
    </Diagram>
  );
});
