import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useUnits } from '../../../../hooks/useUnits';
import { useTheme } from '../../../../styles/theme';
import { getScaleColor, getScaleTextColor, WEATHER_SCALES } from '../../../../styles/weatherColors';
import type { LocalWeather } from '../useLocalWeather';
import { LiveTile } from './LiveTile';
import { TileDial } from './TileDial';

/** A north wind: an arrow down the page, between streaks. */
const ARROW_PATH = 'M0,-14V14M-6,7L0,14L6,7';
const STREAK_PATH = 'M-19,-9v8m0,5v6M-11,-19v9m0,5v8M11,-16v7m0,5v9M19,-6v12M-9,15v5M9,16v4';
const IDLE_WIND_FROM_DEG = 315;

export function WindTile({ weather }: { weather: LocalWeather | null }) {
  const { t } = useTranslation('tools');
  const { name: themeName, colors } = useTheme();
  const navigation = useAppNavigation();
  const speedUnits = useUnits('speed');
  const speedKn = weather && (weather.gustKn ?? weather.windKn);
  const fill =
    speedKn === null ? colors.tint : getScaleColor(WEATHER_SCALES[themeName].wind, speedKn);
  const stroke = speedKn === null ? colors.primary : getScaleTextColor(themeName, 'wind', speedKn);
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
        <TileDial fill={fill} stroke={fill}>
          <G stroke={stroke} transform={`rotate(${weather?.windFromDeg ?? IDLE_WIND_FROM_DEG})`}>
            <Path d={STREAK_PATH} strokeWidth={1.5} strokeOpacity={0.55} />
            {weather?.windFromDeg !== null && <Path d={ARROW_PATH} strokeWidth={3} />}
          </G>
        </TileDial>
      }
      onPress={() => navigation.navigate('WindMap')}
    />
  );
}
