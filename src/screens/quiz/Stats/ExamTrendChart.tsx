import { Circle, Line, Polyline } from 'react-native-svg';
import { Diagram } from '../../../components/diagrams/Diagram';
import type { QuizSession } from '../../../domain/progress/quizSession';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTheme } from '../../../styles/theme';
import { CHART_STYLE } from './chartStyle';

const SIZE = { width: 326, height: 168 };
const PLOT = { left: 40, top: 10, height: 128 };
/** Leaves room for a date under the first point and the last. */
const POINT_RANGE = { left: 64, width: 232 };

function getPlotY(fraction: number): number {
  return PLOT.top + (1 - fraction) * PLOT.height;
}

interface ExamTrendChartProps {
  /** Earliest first, evenly spaced. */
  sessions: readonly QuizSession[];
  /** Absent if the total alone does not decide a pass. */
  passFraction?: number;
  description: string;
}

/** Exam scores against the pass mark. A passed exam is a filled point, and a failed one a ring. */
export function ExamTrendChart({ sessions, passFraction, description }: ExamTrendChartProps) {
  const { colors } = useTheme();
  const { language } = useLanguage();
  const lastIndex = sessions.length - 1;
  const points = sessions.map((session, index) => ({
    session,
    x: POINT_RANGE.left + POINT_RANGE.width * (lastIndex === 0 ? 0.5 : index / lastIndex),
    y: getPlotY(session.correctCount / session.totalCount),
  }));
  const gridLines = [0, 0.5, passFraction, 1]
    .filter(fraction => fraction !== undefined)
    .map(fraction => ({
      y: getPlotY(fraction),
      text: formatPercent(fraction),
      isPassMark: fraction === passFraction,
    }));
  const scaleLabels = gridLines.map(({ y, text, isPassMark }) => ({
    x: 18,
    y,
    text,
    color: isPassMark ? colors.success : colors.muted,
    isOptional: !isPassMark,
  }));
  const dateLabels = points
    .filter((_, index) => index === 0 || index === lastIndex)
    .map(({ x, session }) => ({
      x,
      y: SIZE.height - 11,
      text: formatDate(session.finishedAtMs, 'dayMonth', language),
      color: colors.muted,
    }));
  return (
    <Diagram
      {...SIZE}
      style={CHART_STYLE}
      description={description}
      labels={[...scaleLabels, ...dateLabels]}
    >
      {gridLines.map(({ y, isPassMark }, index) => (
        <Line
          key={index}
          x1={PLOT.left}
          x2={SIZE.width}
          y1={y}
          y2={y}
          stroke={isPassMark ? colors.success : colors.track}
          strokeDasharray={isPassMark ? [5, 4] : undefined}
        />
      ))}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ x, y, session: { id, isPassed } }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={4.5}
          strokeWidth={2}
          stroke={isPassed ? colors.success : colors.accent}
          fill={isPassed ? colors.success : colors.card}
        />
      ))}
    </Diagram>
  );
}
