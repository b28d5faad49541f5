import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { createRange, getItemAt } from '../../../domain/arrays';
import { roundDownToScaleStep } from '../../../domain/map/viewport';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { WEATHER_SCALES } from '../../../styles/weatherColors';
import { useLayerUnits } from './useLayerUnits';

const BAR_HEIGHT = 5;
const MIN_STEP_COUNT = 3;
const TICK_WIDTH = 48;
/** The ticks leave the start of the bar to the unit. */
const MIN_TICK_FRACTION = 0.22;
const MAX_TICK_FRACTION = 0.95;

export const LayerLegend = memo(function LayerLegend({ layer }: { layer: WeatherLayer }) {
  const { t } = useTranslation('wind');
  const { name, colors } = useTheme();
  const { symbol, convertToDisplay, formatText } = useLayerUnits(layer);
  const { Gradient } = useServices();
  const scale = WEATHER_SCALES[name][layer];
  const [min, max] = [getItemAt(scale, 0).value, getItemAt(scale, scale.length - 1).value];
  const [minFigure, span] = [convertToDisplay(min), convertToDisplay(max - min)];
  const step = roundDownToScaleStep(span / MIN_STEP_COUNT);
  const ticks = createRange(Math.ceil(span / step))
    .map(index => (Math.ceil(minFigure / step) + index) * step)
    .map(figure => ({ figure, fraction: (figure - minFigure) / span }))
    .filter(({ fraction }) => fraction >= MIN_TICK_FRACTION && fraction <= MAX_TICK_FRACTION);

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={t('legend', { min: formatText(min, 0), max: formatText(max, 0) })}
      style={styles.legend}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.page }]} />
      <View style={styles.ticks}>
        <AppText variant="micro" weight="semibold" isCompact>
          {min === 0 ? formatText(0, 0) : symbol}
        </AppText>
        {ticks.map(({ figure, fraction }) => (
          <AppText
            key={figure}
            variant="micro"
            weight="semibold"
            isCompact
            isCentered
            style={[styles.tick, { left: `${100 * fraction}%` }]}
          >
            {figure}
          </AppText>
        ))}
      </View>
      <Gradient
        colors={scale.map(({ color }) => color)}
        locations={scale.map(({ value }) => (value - min) / (max - min))}
        isHorizontal
        style={styles.bar}
      />
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  legend: { gap: 2, maxWidth: 360, padding: SPACING.sm, paddingTop: SPACING.xs },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: RADIUS.sm, opacity: 0.75 },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  ticks: { flexDirection: 'row' },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
});
