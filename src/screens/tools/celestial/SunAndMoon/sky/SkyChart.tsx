import { useMemo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Diagram, type DiagramLabel } from '../../../../../components/diagrams/Diagram';
import { useFittedFigureStyle } from '../../../../../components/frame/useFittedFigureStyle';
import type { SkyDay } from '../../../../../domain/celestial/computeSkyDay';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { HOUR_MS } from '../../../../../domain/time';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';
import { BodyMarker } from '../../shared/BodyMarker';
import { SkyBackdrop } from './SkyBackdrop';
import {
  buildSkyPath,
  CHART_WIDTH,
  createSkyChartScale,
  PLOT_HEIGHT,
  type SkyChartScale,
} from './skyChartScale';

const AXIS_HEIGHT = 24;
const AXIS_HOURS = [3, 6, 9, 12, 15, 18, 21];
const LABEL_MARGIN = 22;
/** In polar night, the passage's label would otherwise lie on the horizon. */
const HORIZON_CLEARANCE = 12;
/** Keeps each label clear of the Sun's path. */
const EVENT_LABEL_OFFSETS = {
  rise: { x: 19, y: 14 },
  meridianPassage: { x: 0, y: -20 },
  set: { x: -19, y: 14 },
};

interface SkyChartProps {
  skyDay: SkyDay;
  zone: ClockZone;
  cursor: { timeMs: number; sunAltitudeDeg: number; moonAltitudeDeg: number };
  description: string;
}

function buildAxisLabels(
  { range }: SkyDay,
  zone: ClockZone,
  scale: SkyChartScale,
  color: string,
): DiagramLabel[] {
  return AXIS_HOURS.map(hour => range.startMs + hour * HOUR_MS).map(timeMs => ({
    x: scale.getX(timeMs),
    y: PLOT_HEIGHT + AXIS_HEIGHT / 2,
    text: formatClockTime(timeMs, zone),
    color,
    fontSize: 11,
    weight: 'regular',
    isOptional: true,
  }));
}

function buildEventLabels(
  { range, sunDay }: SkyDay,
  zone: ClockZone,
  scale: SkyChartScale,
  color: string,
): DiagramLabel[] {
  // On a short day there is no room between sunrise and sunset, so their labels go outside.
  const isDayShort = scale.getX(range.startMs + sunDay.daylightMs) < 4 * LABEL_MARGIN;
  const horizonY = scale.getY(0);
  return sunDay.events.map(({ kind, timeMs, altitudeDeg }) => {
    const offsetScale = isDayShort ? -1 : 1;
    const offset = EVENT_LABEL_OFFSETS[kind];
    const x = scale.getX(timeMs) + offset.x * offsetScale;
    const y = scale.getY(altitudeDeg) + offset.y;
    const isOnHorizon = Math.abs(y - horizonY) < HORIZON_CLEARANCE;
    return {
      x: Math.min(Math.max(x, LABEL_MARGIN), CHART_WIDTH - LABEL_MARGIN),
      y: isOnHorizon ? horizonY - HORIZON_CLEARANCE : y,
      text: formatClockTime(timeMs, zone),
      color,
    };
  });
}

/** The altitudes of the Sun and Moon through one day, over the bands of twilight. */
export function SkyChart({ skyDay, zone, cursor, description }: SkyChartProps) {
  const { name: themeName, colors } = useTheme();
  const skyColors = SKY_COLORS[themeName];
  const { range, sunDay, moonDay } = skyDay;
  const scale = useMemo(
    () => createSkyChartScale(range, [...sunDay.path, ...moonDay.path]),
    [range, sunDay, moonDay],
  );
  const labels = useMemo(
    () => [
      ...buildAxisLabels(skyDay, zone, scale, colors.onSlateMuted),
      ...buildEventLabels(skyDay, zone, scale, skyColors.label),
    ],
    [skyDay, zone, scale, colors, skyColors],
  );
  const fittedStyle = useFittedFigureStyle(CHART_WIDTH / (PLOT_HEIGHT + AXIS_HEIGHT));
  const cursorX = scale.getX(cursor.timeMs);

  return (
    <Diagram
      width={CHART_WIDTH}
      height={PLOT_HEIGHT + AXIS_HEIGHT}
      description={description}
      labels={labels}
      style={fittedStyle}
    >
      <SkyBackdrop sunDay={sunDay} scale={scale} />
      <Path
        d={buildSkyPath(scale, moonDay.path)}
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
