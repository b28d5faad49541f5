import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { WEATHER_LAYERS, type WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface LayerSwitchProps {
  layer: WeatherLayer;
  onChange(layer: WeatherLayer): void;
}

export function LayerSwitch({ layer, onChange }: LayerSwitchProps) {
  const { t } = useTranslation('wind');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('layer')} style={styles.group}>
      <View style={styles.track} />
      {WEATHER_LAYERS.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === layer}
          onPress={() => onChange(option)}
          style={[layout.centered, styles.target]}
        >
          {option === layer && <View style={styles.selection} />}
          <AppText variant="label" color={option === layer ? 'page' : 'text'} isCompact>
            {t(`layer.${option}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 3,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SPACING.xs,
    bottom: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
  target: { flexGrow: 1, height: MIN_TOUCH_SIZE },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SPACING.xs + 3,
    bottom: SPACING.xs + 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
