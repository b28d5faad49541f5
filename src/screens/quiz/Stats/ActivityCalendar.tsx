import { Path } from 'react-native-svg';
import { useTextScale } from '../../../components/common/useTextScale';
import { Diagram } from '../../../components/diagrams/Diagram';
import {
  ACTIVITY_LEVEL_MIN_COUNTS,
  CALENDAR_WEEK_COUNT,
  type CalendarDay,
} from '../../../domain/progress/activity';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTheme } from '../../../styles/theme';
import { TEXT_VARIANTS } from '../../../styles/typography';
import { CHART_STYLE } from './chartStyle';

const CELL_PITCH = 20;
const CELL_SIZE = 17;
/** Larger labels would leave the grid too little of a phone's width. */
const MAX_LABEL_SCALE = 1.5;

/** The mark of each level above 0. It grows with the level, so colour is not the only cue. */
const LEVEL_MARKS = [
  { size: 7, opacity: 0.6 },
  { size: 11, opacity: 0.7 },
  { size: 14, opacity: 0.85 },
  { size: CELL_SIZE, opacity: 1 },
];

/** The margins grow with the labels, which would otherwise cover the cells. */
function computeLayout(labelScale: number) {
  const gridLeft = 46 * labelScale;
  const gridTop = 20 * labelScale;
  return {
    gridLeft,
    legendY: gridTop + (7 + labelScale) * CELL_PITCH,
    legendPitch: (2 + labelScale) * CELL_PITCH,
    getCellCenter: ({ weekIndex, weekdayIndex }: CalendarDay) => ({
      x: gridLeft + (weekIndex + 0.5) * CELL_PITCH,
      y: gridTop + (weekdayIndex + 0.5) * CELL_PITCH,
    }),
  };
}

/** True for a month's first Sunday, unless it is in the last column, where a label is clipped. */
function hasMonthLabel({ date, weekIndex, weekdayIndex }: CalendarDay): boolean {
  return (
    weekdayIndex === 0 && new Date(date).getUTCDate() <= 7 && weekIndex < CALENDAR_WEEK_COUNT - 1
  );
}

/** Returns one path of rounded squares, each centred on one of `centers`. */
function buildSquaresPath(centers: readonly { x: number; y: number }[], size: number): string {
  const radius = size / 4;
  const side = size / 2;
  const arc = `a${radius} ${radius} 0 0 1`;
  const outline =
    `h${side}${arc} ${radius} ${radius}v${side}${arc} ${-radius} ${radius}` +
    `h${-side}${arc} ${-radius} ${-radius}v${-side}${arc} ${radius} ${-radius}z`;
  return centers.map(({ x, y }) => `M${x - side / 2} ${y - size / 2}${outline}`).join('');
}

interface ActivityCalendarProps {
  /** The last one is today. */
  days: readonly CalendarDay[];
  description: string;
}

/** A column for each week and a row for each weekday. */
export function ActivityCalendar({ days, description }: ActivityCalendarProps) {
  const { colors } = useTheme();
  const { language } = useLanguage();
  const labelScale = Math.min(useTextScale(), MAX_LABEL_SCALE);
  const { gridLeft, legendY, legendPitch, getCellCenter } = computeLayout(labelScale);
  const legend = ACTIVITY_LEVEL_MIN_COUNTS.map((minCount, index) => ({
    x: gridLeft + CELL_PITCH / 2 + index * legendPitch,
    y: legendY,
    level: index + 1,
    text: `${minCount}+`,
  }));
  const cells = [...legend, ...days.map(day => ({ ...getCellCenter(day), level: day.level }))];
  const monthLabels = days.filter(hasMonthLabel).map(day => ({
    x: getCellCenter(day).x,
    y: 8 * labelScale,
    text: formatDate(day.date, 'month', language),
  }));
  const weekdayLabels = days
    .filter(day => day.weekIndex === 0 && day.weekdayIndex % 2 === 0)
    .map(day => ({
      x: 21 * labelScale,
      y: getCellCenter(day).y,
      text: formatDate(day.date, 'weekday', language),
    }));
  const legendLabels = legend.map(({ x, y, text }) => ({ x: x + 11 + 14 * labelScale, y, text }));
  return (
    <Diagram
      width={gridLeft + CALENDAR_WEEK_COUNT * CELL_PITCH}
      height={legendY + (CELL_PITCH / 2) * labelScale}
      description={description}
      isTextSizeFixed
      style={CHART_STYLE}
      labels={[...monthLabels, ...weekdayLabels, ...legendLabels].map(label => ({
        ...label,
        color: colors.muted,
        fontSize: TEXT_VARIANTS.micro.fontSize * labelScale,
        weight: 'regular',
      }))}
    >
      <Path d={buildSquaresPath(cells, CELL_SIZE)} fill={colors.track} />
      <Path
        d={buildSquaresPath(cells.slice(-1), CELL_SIZE)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
      />
      {LEVEL_MARKS.map(({ size, opacity }, index) => (
        <Path
          key={size}
          d={buildSquaresPath(
            cells.filter(({ level }) => level === index + 1),
            size,
          )}
          fill={colors.primary}
          opacity={opacity}
        />
      ))}
    </Diagram>
  );
}
