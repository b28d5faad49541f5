import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Diagram } from '../../../components/diagrams/Diagram';
import { useSvgId } from '../../../components/diagrams/useSvgId';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTheme } from '../../../styles/theme';

export const SPARKLINE_POINT_COUNT = 5;
const SIZE = { width: 190, height: 104 };
const PLOT = { left: 16, right: 174, top: 22, bottom: 76 };
const MIN_RANGE_PERCENT = 10;
/** The positions of the pass mark's label, in order of preference. */
const PASS_LABEL_POSITIONS = [
  { x: 44, offsetY: -11 },
  { x: 146, offsetY: 11 },
  { x: 44, offsetY: 11 },
  { x: 146, offsetY: -11 },
] as const;
/** A point within this distance along the x axis has a line segment that passes the label. */
const PASS_LABEL_CLEARANCE = 56;

interface ScoreSparklineProps {
  /** Earliest first. */
  percents: readonly number[];
  passPercent: number;
}

/** The latest exam scores against the pass mark. Its labels grow with its width. */
export function ScoreSparkline({ percents, passPercent }: ScoreSparklineProps) {
  const { t } = useTranslation('result');
  const { colors } = useTheme();
  const id = useSvgId();
  const minPercent = Math.min(passPercent - MIN_RANGE_PERCENT, ...percents);
  const maxPercent = Math.max(passPercent + MIN_RANGE_PERCENT, ...percents);
  const getY = (percent: number) =>
    PLOT.bottom - ((percent - minPercent) / (maxPercent - minPercent)) * (PLOT.bottom - PLOT.top);
  const stepX = (PLOT.right - PLOT.left) / (SPARKLINE_POINT_COUNT - 1);
  const firstX = PLOT.right - (percents.length - 1) * stepX;
  const points = percents.map((percent, index) => ({
    percent,
    x: firstX + index * stepX,
    y: getY(percent),
    isLatest: index === percents.length - 1,
  }));
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const passY = getY(passPercent);
  const passLabel =
    PASS_LABEL_POSITIONS.find(({ x, offsetY }) =>
      points.every(
        point => Math.abs(point.x - x) > PASS_LABEL_CLEARANCE || (point.y - passY) * offsetY <= 0,
      ),
    ) ?? PASS_LABEL_POSITIONS[0];

  return (
    <Diagram
      {...SIZE}
      isTextSizeFixed
      labels={[
        {
          x: passLabel.x,
          y: passY + passLabel.offsetY,
          text: t('mark.exam', { percent: passPercent }),
          color: colors.onHeaderMuted,
        },
        ...points.map(({ x, percent, isLatest }) => ({
          x,
          y: SIZE.height - 10,
          text: String(percent),
          color: isLatest ? colors.text : colors.muted,
        })),
      ]}
    >
      <Defs>
        <LinearGradient id={id} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.headerHighlight} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.headerHighlight} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${SIZE.height - 10}H${firstX}Z`} fill={`url(#${id})`} />
      <Path d={`M4 ${passY}H${SIZE.width}`} stroke={colors.muted} strokeDasharray={[3, 4]} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.headerHighlight}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ x, y, percent, isLatest }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={isLatest ? 5.5 : 3.8}
          fill={percent >= passPercent ? colors.headerHighlight : colors.header}
          stroke={isLatest ? colors.text : colors.headerHighlight}
          strokeWidth={2}
        />
      ))}
    </Diagram>
  );
}
