import { useMemo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { SkyPoint } from '../../domain/celestial/computeBodyDay';
import type { SunDay } from '../../domain/celestial/computeSunDay';
import { HOUR_MS } from '../../domain/time';
import type { TimeRange } from '../../domain/timeZones';
import { SKY_COLORS } from '../../styles/skyColors';
import { useTheme } from '../../styles/theme';
import { Diagram, type DiagramLabel } from '../diagrams/Diagram';
import { BodyMarker } from './BodyMarker';
import { SkyBackdrop } from './SkyBackdrop';
import { buildSkyPath, CHART_WIDTH, createSkyChartScale, PLOT_HEIGHT } from './skyChartScale';

const AXIS_HEIGHT = 24;
const AXIS_HOURS = [3, 6, 9, 12, 15, 18, 21];
const LABEL_MARGIN = 22;
/** Keeps each label clear of the Sun's path. */
const EVENT_LABEL_OFFSETS = {
  rise: { x: 19, y: 14 },
  meridianPassage: { x: 0, y: -20 },
  set: { x: -19, y: 14 },
};

interface SkyChartProps {
  range: TimeRange;
  sunDay: SunDay;
  moonPath: SkyPoint[];
  cursor: { timeMs: number; sunAltitudeDeg: number; moonAltitudeDeg: number };
  description: string;
  formatTime(timeMs: number): string;
}

/** The altitudes of the Sun and Moon through one day, over the bands of twilight. */
export function SkyChart({
  range,
  sunDay,
  moonPath,
  cursor,
  description,
  formatTime,
}: SkyChartProps) {
  const { name: themeName, colors } = useTheme();
  const skyColors = SKY_COLORS[themeName];
  const scale = useMemo(
    () => createSkyChartScale(range, [...sunDay.path, ...moonPath]),
    [range, sunDay, moonPath],
  );
  const cursorX = scale.getX(cursor.timeMs);
  // On a short day there is no room between sunrise and sunset, so their labels go outside.
  const isDayShort = scale.getX(range.startMs + sunDay.daylightMs) < 4 * LABEL_MARGIN;
  const offsetScale = isDayShort ? -1.8 : 1;

  const axisLabels = AXIS_HOURS.map((hour): DiagramLabel => {
    const timeMs = range.startMs + hour * HOUR_MS;
    return {
      x: scale.getX(timeMs),
      y: PLOT_HEIGHT + AXIS_HEIGHT / 2,
      text: formatTime(timeMs),
      color: colors.onSlateMuted,
      fontSize: 11,
      weight: 'regular',
    };
  });
  const eventLabels = sunDay.events.map(({ kind, timeMs, altitudeDeg }): DiagramLabel => {
    const offset = EVENT_LABEL_OFFSETS[kind];
    const x = scale.getX(timeMs) + offset.x * offsetScale;
    return {
      x: Math.min(Math.max(x, LABEL_MARGIN), CHART_WIDTH - LABEL_MARGIN),
      y: scale.getY(altitudeDeg) + offset.y,
      text: formatTime(timeMs),
      color: skyColors.label,
    };
  });

  return (
    <Diagram
      width={CHART_WIDTH}
      height={PLOT_HEIGHT + AXIS_HEIGHT}
      description={description}
      labels={[...axisLabels, ...eventLabels]}
    >
      <SkyBackdrop sunDay={sunDay} scale={scale} />
      <Path
        d={buildSkyPath(scale, moonPath)}
        fill="none"
        stroke={skyColors.moonHighlight}
        strokeOpacity={0.75}
        strokeWidth={1.5}
        strokeDasharray="0.5 4.5"
        strokeLinecap="round"
      />
      <Path
        d={buildSkyPath(scale, sunDay.path)}
        fill="none"
        stroke={skyColors.sun}
        strokeWidth={2.5}
      />
      {sunDay.events.map(({ timeMs, altitudeDeg }) => (
        <Circle
          key={timeMs}
          cx={scale.getX(timeMs)}
          cy={scale.getY(altitudeDeg)}
          r={3.5}
          fill={skyColors.night}
          stroke={skyColors.sun}
          strokeWidth={2}
        />
      ))}
      <Path d={`M${cursorX} 0V${PLOT_HEIGHT}`} stroke={colors.accent} strokeWidth={1.25} />
      <BodyMarker body="moon" center={{ x: cursorX, y: scale.getY(cursor.moonAltitudeDeg) }} />
      <BodyMarker body="sun" center={{ x: cursorX, y: scale.getY(cursor.sunAltitudeDeg) }} />
      <Rect y={PLOT_HEIGHT} width={CHART_WIDTH} height={AXIS_HEIGHT + 1} fill={colors.slate} />
    </Diagram>
  );
}
