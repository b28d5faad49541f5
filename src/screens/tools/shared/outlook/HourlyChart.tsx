import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { useFittedFigureStyle } from '../../../../components/frame/useFittedFigureStyle';
import { toRadians } from '../../../../domain/geodesy/angles';
import { formatDecimal, UNKNOWN_VALUE } from '../../../../domain/text/formatNumbers';
import { useTheme } from '../../../../styles/theme';

const CHART_WIDTH = 326;
const START_PADDING = 10;
const BAR_GAP = 2.5;
const BAR_RADIUS = 2.5;
const MIN_BAR_HEIGHT = 1.5;
const ROW_HEIGHT = 20;
const BARS_PER_LABEL = 3;
/** Points south, which is downwind of a wind from 000°. */
const ARROW_POINTS = [
  { x: 0, y: 7 },
  { x: -5, y: -6 },
  { x: 0, y: -3 },
  { x: 5, y: -6 },
];

/** Values are in the display unit, and null if unknown. */
interface HourlyBar {
  timeText: string;
  value: number | null;
  color: string;
  /** Drawn as a pale bar behind `value`. */
  peakValue?: number | null;
  windFromDeg?: number | null;
}

interface HourlyChartProps {
  title: string;
  bars: HourlyBar[];
  plotHeight: number;
  /** The axis reaches at least this value, so that a calm day has short bars. */
  minAxisValue: number;
  fractionDigitCount: number;
}

function buildArrowPath(centerX: number, centerY: number, windFromDeg: number | null): string {
  if (windFromDeg === null) return '';
  const [sin, cos] = [Math.sin(toRadians(windFromDeg)), Math.cos(toRadians(windFromDeg))];
  return buildLinePath(
    ARROW_POINTS.map(({ x, y }) => ({
      x: centerX + x * cos - y * sin,
      y: centerY + x * sin + y * cos,
    })),
  );
}

export function HourlyChart(props: HourlyChartProps) {
  const { title, plotHeight, minAxisValue, fractionDigitCount } = props;
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const textScale = useTextScale();
  const rowHeight = ROW_HEIGHT * textScale;
  const barsPerLabel = Math.ceil(BARS_PER_LABEL * Math.max(1, textScale));
  // An enlarged label does not fit under the first bar.
  const firstLabelIndex = Math.ceil((barsPerLabel - BARS_PER_LABEL) / 2);
  const pitch = (CHART_WIDTH - START_PADDING) / props.bars.length;
  const bars = props.bars.map(({ peakValue = null, windFromDeg = null, ...bar }, index) => ({
    ...bar,
    peakValue,
    windFromDeg,
    x: START_PADDING + (index + 0.5) * pitch,
  }));
  const isMulticolored = new Set(bars.map(bar => bar.color)).size > 1;
  const labelledBars = bars.filter((_, index) => index % barsPerLabel === firstLabelIndex);
  const knownValues = bars
    .flatMap(bar => [bar.value, bar.peakValue])
    .filter(value => value !== null);
  const axisValue = Math.max(minAxisValue, ...knownValues);
  const baselineY = rowHeight + plotHeight;
  const rowCount = bars.some(bar => bar.windFromDeg !== null) ? 3 : 2;
  const chartHeight = baselineY + rowCount * rowHeight;
  const fittedStyle = useFittedFigureStyle(CHART_WIDTH / chartHeight);

  const getBarHeight = (value: number) =>
    Math.max(MIN_BAR_HEIGHT, (plotHeight * value) / axisValue);
  const getRowY = (rowIndex: number) => baselineY + (rowIndex + 0.6) * rowHeight;
  const formatValue = (value: number | null) =>
    value === null ? UNKNOWN_VALUE : formatDecimal(value, fractionDigitCount);

  function buildBarPath(x: number, value: number | null): string {
    if (value === null) return '';
    const height = getBarHeight(value);
    const radius = Math.min(BAR_RADIUS, height);
    const left = (x - (pitch - BAR_GAP) / 2).toFixed(1);
    const top = (baselineY - height + radius).toFixed(1);
    const topWidth = (pitch - BAR_GAP - 2 * radius).toFixed(1);
    return `M${left} ${baselineY}V${top}q0 ${-radius} ${radius} ${-radius}h${topWidth}q${radius} 0 ${radius} ${radius}V${baselineY}Z`;
  }

  const labels = labelledBars.flatMap(({ x, value, peakValue, timeText }): DiagramLabel[] => {
    const mutedLabel = { x, color: colors.muted, weight: 'regular' } as const;
    const axisLabels = [
      { x, y: getRowY(0), text: formatValue(value), color: colors.text, fontSize: 14 },
      { ...mutedLabel, y: getRowY(rowCount - 1), text: timeText, fontSize: 11 },
    ];
    if (peakValue === null) return axisLabels;
    const y = baselineY - getBarHeight(peakValue) - rowHeight / 2;
    return [...axisLabels, { ...mutedLabel, y, text: formatValue(peakValue) }];
  });
  const readings = labelledBars.map(bar => `${bar.timeText}: ${formatValue(bar.value)}`);

  return (
    <View style={styles.chart}>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <Diagram
        width={CHART_WIDTH}
        height={chartHeight}
        style={fittedStyle}
        description={[title, ...readings].join('. ')}
        labels={labels}
      >
        <Path
          d={bars.map(bar => buildBarPath(bar.x, bar.peakValue)).join('')}
          fill={colors.track}
        />
        {isMulticolored && (
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={CHART_WIDTH}>
              {bars.map(({ x, color }) => (
                <Stop key={x} offset={x / CHART_WIDTH} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
        )}
        <Path
          d={bars.map(bar => buildBarPath(bar.x, bar.value)).join('')}
          fill={isMulticolored ? `url(#${gradientId})` : bars[0]?.color}
        />
        <Path
          d={labelledBars.map(bar => buildArrowPath(bar.x, getRowY(1), bar.windFromDeg)).join('')}
          fill={colors.primary}
        />
      </Diagram>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 0.9 * CHART_WIDTH },
});
