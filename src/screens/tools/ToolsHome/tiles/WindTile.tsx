import { useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { createRange } from '../../../../domain/arrays';
import type { Position } from '../../../../domain/geodesy/position';
import { projectPosition } from '../../../../domain/map/mercator';
import type { Size } from '../../../../domain/map/viewport';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../styles/theme';
import { getScaleColor, WEATHER_SCALES } from '../../../../styles/weatherColors';
import { ChartThumbnail } from '../../shared/ChartThumbnail';
import { useLocalWeather } from '../LocalWeather';
import { LiveTile } from './LiveTile';

const CHART_WIDTH_DEG = 6;
const MARKER_RADIUS = 10;
/** These paths show a north wind, around the origin. */
const ARROW_PATH = 'M0,-5.5V5.5M-4,1.5L0,5.5L4,1.5';
const STREAK_PATH = createRange(45)
  .map(index => `M${index * 6 - 132},${((index * 37) % 29) - 160}V160`)
  .join('');
/** Decorates the tile while there is no forecast: a shamal off Dubai. */
const IDLE_WIND = { position: { lat: 25.8, lon: 54.8 }, speedKn: 8, windFromDeg: 315 };

interface WindChartProps extends Size {
  position: Position;
  speedKn: number;
  windFromDeg: number | null;
  hasMarker: boolean;
}

/** The local coast, with the sea in the colour of the wind at `position`. */
function WindChart({ position, speedKn, windFromDeg, hasMarker, width, height }: WindChartProps) {
  const { name: themeName, colors } = useTheme();
  const viewport = useMemo(
    () => ({
      ...projectPosition(position),
      resolution: CHART_WIDTH_DEG / 360 / width,
      width,
      height,
    }),
    [position, width, height],
  );
  const lineProps = {
    transform: `translate(${width / 2} ${height / 2}) rotate(${windFromDeg})`,
    fill: 'none',
    stroke: colors.onSlate,
    strokeLinecap: 'round',
  } as const;
  const hasDirection = windFromDeg !== null;
  return (
    <ChartThumbnail
      viewport={viewport}
      seaColor={getScaleColor(WEATHER_SCALES[themeName].wind, speedKn)}
      landColor={colors.slate}
      underlay={
        hasDirection && (
          <Path {...lineProps} d={STREAK_PATH} strokeOpacity={0.6} strokeDasharray="9 6 4 10" />
        )
      }
    >
      {hasMarker && (
        <Circle
          cx={width / 2}
          cy={height / 2}
          r={MARKER_RADIUS}
          fill={colors.slate}
          stroke={colors.onSlate}
          strokeWidth={1.5}
        />
      )}
      {hasMarker && hasDirection && <Path {...lineProps} d={ARROW_PATH} strokeWidth={1.75} />}
    </ChartThumbnail>
  );
}

export function WindTile({ position }: { position: Position | null }) {
  const { t } = useTranslation('tools');
  const navigation = useAppNavigation();
  const speedUnits = useUnits('speed');
  const weather = useLocalWeather();
  const wind = weather &&
    position && {
      position,
      speedKn: weather.gustKn ?? weather.windKn,
      windFromDeg: weather.windFromDeg,
    };
  return (
    <LiveTile
      title={t('tool.WindMap')}
      reading={
        wind && {
          ...speedUnits.formatParts(wind.speedKn, 0),
          detail: t(weather.gustKn === null ? 'windHere' : 'gustsHere'),
        }
      }
      purpose={t('purpose.WindMap')}
      renderChart={size => (
        <WindChart {...(wind ?? IDLE_WIND)} hasMarker={wind !== null} {...size} />
      )}
      onPress={() => navigation.navigate('WindMap')}
    />
  );
}
