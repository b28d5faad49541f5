import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import type { Position } from '../../../../domain/geodesy/position';
import { projectPosition } from '../../../../domain/map/mercator';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { useTheme } from '../../../../styles/theme';
import { getScaleColor, getScaleTextColor, WEATHER_SCALES } from '../../../../styles/weatherColors';
import { ChartThumbnail } from '../../shared/ChartThumbnail';
import type { LocalWeather } from '../useLocalWeather';
import { LiveTile, TILE_PICTURE_SIZE } from './LiveTile';
import { DIAL_RADIUS, TileDial } from './TileDial';

/** A north wind: an arrow down the page, between streaks. */
const ARROW_PATH = 'M0,-14V14M-6,7L0,14L6,7';
const STREAK_PATH = 'M-19,-9v8m0,5v6M-11,-19v9m0,5v8M11,-16v7m0,5v9M19,-6v12M-9,15v5M9,16v4';
const IDLE_WIND_FROM_DEG = 315;
const CHART_WIDTH_DEG = 6;
const CHART_ARROW_SCALE = 0.42;

interface WindTileProps {
  position: Position | null;
  weather: LocalWeather | null;
}

export function WindTile({ position, weather }: WindTileProps) {
  const { t } = useTranslation('tools');
  const { name: themeName, colors } = useTheme();
  const navigation = useAppNavigation();
  const speedUnits = useUnits('speed');
  const speedKn = weather && (weather.gustKn ?? weather.windKn);
  const fill =
    speedKn === null ? colors.tint : getScaleColor(WEATHER_SCALES[themeName].wind, speedKn);
  const stroke = speedKn === null ? colors.primary : getScaleTextColor(themeName, 'wind', speedKn);
  const viewport = useMemo(
    () =>
      position && {
        ...projectPosition(position),
        resolution: CHART_WIDTH_DEG / 360 / TILE_PICTURE_SIZE,
        width: TILE_PICTURE_SIZE,
        height: TILE_PICTURE_SIZE,
      },
    [position],
  );
  const arrow = (
    <G stroke={stroke} transform={`rotate(${weather?.windFromDeg ?? IDLE_WIND_FROM_DEG})`}>
      <Path d={STREAK_PATH} strokeWidth={1.5} strokeOpacity={0.55} />
      {weather?.windFromDeg !== null && <Path d={ARROW_PATH} strokeWidth={3} />}
    </G>
  );
  return (
    <LiveTile
      title={t('tool.WindMap')}
      reading={
        weather && {
          value: speedUnits.formatText(speedKn, 0),
          detail: t(weather.gustKn === null ? 'windHere' : 'gustsHere'),
        }
      }
      purpose={t('purpose.WindMap')}
      picture={
        viewport && weather ? (
          <ChartThumbnail viewport={viewport} seaColor={fill}>
            <G
              transform={`translate(${TILE_PICTURE_SIZE / 2} ${TILE_PICTURE_SIZE / 2}) scale(${CHART_ARROW_SCALE})`}
              fill="none"
              strokeLinecap="round"
            >
              <Circle r={DIAL_RADIUS} fill={fill} stroke={stroke} strokeWidth={2} />
              {arrow}
            </G>
          </ChartThumbnail>
        ) : (
          <TileDial fill={fill} stroke={fill}>
            {arrow}
          </TileDial>
        )
      }
      onPress={() => navigation.navigate('WindMap')}
    />
  );
}
