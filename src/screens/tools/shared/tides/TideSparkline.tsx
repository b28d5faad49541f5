import Svg, { Circle, Path } from 'react-native-svg';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { createRange } from '../../../../domain/arrays';
import { getCurvePoint, type TideCurve, type TidePoint } from '../../../../domain/tides/tideCurve';
import { useTheme } from '../../../../styles/theme';

const MARKER_RADIUS = 4;
const PADDING = MARKER_RADIUS + 2;
/** Points that are closer do not make a curve smoother. */
const MIN_POINT_SPACING = 1.5;

interface TideSparklineProps {
  curve: TideCurve;
  width: number;
  height: number;
  marker?: TidePoint;
}

/** A small curve without axes, fitted to its own range. Time runs left to right in both languages. */
export function TideSparkline({ curve, width, height, marker }: TideSparklineProps) {
  const { colors } = useTheme();
  const { startMs, stepMs, heightsM } = curve;
  const lastIndex = heightsM.length - 1;
  const durationMs = lastIndex * stepMs;
  const stride = Math.ceil((lastIndex * MIN_POINT_SPACING) / width);
  const maxM = Math.max(...heightsM);
  const rangeM = maxM - Math.min(...heightsM);
  const projectTidePoint = ({ timeMs, heightM }: TidePoint) => ({
    x: ((timeMs - startMs) / durationMs) * width,
    y: PADDING + ((maxM - heightM) / rangeM) * (height - 2 * PADDING),
  });
  const path = buildLinePath(
    createRange(Math.ceil(lastIndex / stride) + 1).map(index =>
      projectTidePoint(getCurvePoint(curve, Math.min(index * stride, lastIndex))),
    ),
  );
  const firstPoint = projectTidePoint(getCurvePoint(curve, 0));
  const markerPoint = marker && projectTidePoint(marker);
  return (
    <Svg aria-hidden width={width} height={height}>
      {/* The outline closes outside the canvas, so only the curve is stroked. */}
      <Path
        d={`${path}h${PADDING}V${height + PADDING}H${-PADDING}V${firstPoint.y}Z`}
        fill={colors.primary}
        fillOpacity={0.18}
        stroke={colors.primary}
        strokeWidth={1.75}
      />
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
}
