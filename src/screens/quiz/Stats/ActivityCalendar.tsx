import { Path } from 'react-native-svg';
import { Diagram } from '../../../components/diagrams/Diagram';
import {
  ACTIVITY_LEVEL_MIN_COUNTS,
  CALENDAR_WEEK_COUNT,
  type CalendarDay,
} from '../../../domain/progress/activity';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTheme } from '../../../styles/theme';
import { CHART_STYLE } from './chartStyle';

const CELL_PITCH = 20;
const CELL_SIZE = 17;
const GRID_LEFT = 46;
const GRID_TOP = 20;
const WIDTH = GRID_LEFT + CALENDAR_WEEK_COUNT * CELL_PITCH;
const LEGEND_Y = GRID_TOP + 8 * CELL_PITCH;
const LEGEND_PITCH = 3 * CELL_PITCH;

/** The mark of each level above 0. It grows with the level, so colour is not the only cue. */
const LEVEL_MARKS = [
  { size: 7, opacity: 0.6 },
  { size: 11, opacity: 0.7 },
  { size: 14, opacity: 0.85 },
  { size: CELL_SIZE, opacity: 1 },
];

function getCellCenter({ weekIndex, weekdayIndex }: CalendarDay) {
  return {
    x: GRID_LEFT + (weekIndex + 0.5) * CELL_PITCH,
    y: GRID_TOP + (weekdayIndex + 0.5) * CELL_PITCH,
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
  const legend = ACTIVITY_LEVEL_MIN_COUNTS.map((minCount, index) => ({
    x: GRID_LEFT + CELL_PITCH / 2 + index * LEGEND_PITCH,
    y: LEGEND_Y,
    level: index + 1,
    text: `${minCount}+`,
  }));
  const cells = [...legend, ...days.map(day => ({ ...getCellCenter(day), level: day.level }))];
  const monthLabels = days
    .filter(hasMonthLabel)
    .map(day => ({ x: getCellCenter(day).x, y: 8, text: formatDate(day.date, 'month', language) }));
  const weekdayLabels = days
    .filter(day => day.weekIndex === 0 && day.weekdayIndex % 2 === 0)
    .map(day => ({
      x: 21,
      y: getCellCenter(day).y,
      text: formatDate(day.date, 'weekday', language),
    }));
  const legendLabels = legend.map(({ x, y, text }) => ({ x: x + 25, y, text }));
  return (
    <Diagram
      width={WIDTH}
      height={LEGEND_Y + CELL_PITCH / 2}
      description={description}
      style={CHART_STYLE}
      labels={[...monthLabels, ...weekdayLabels, ...legendLabels].map(label => ({
        ...label,
        color: colors.muted,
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
