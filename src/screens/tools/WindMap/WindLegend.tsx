import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { useSvgId } from '../../../components/diagrams/useSvgId';
import { createRange } from '../../../domain/arrays';
import { roundDownToScaleStep } from '../../../domain/map/viewport';
import { useUnits } from '../../../hooks/useUnits';
import { useTheme } from '../../../styles/theme';
import { MAX_SCALE_SPEED_KN, WIND_COLOR_SCALES } from '../../../styles/windColors';

const BAR_HEIGHT = 8;
const MIN_TICK_COUNT = 4;

export function WindLegend({ hasBarbs }: { hasBarbs: boolean }) {
  const { t } = useTranslation('wind');
  const { name, colors } = useTheme();
  const { symbol, convertToDisplay, formatText } = useUnits('speed');
  const gradientId = useSvgId();
  const maxValue = convertToDisplay(MAX_SCALE_SPEED_KN);
  const tickStep = roundDownToScaleStep(maxValue / MIN_TICK_COUNT);
  const tickCount = Math.floor(maxValue / tickStep);
  const tickStyle = {
    width: `${(100 * tickStep) / maxValue}%`,
    borderColor: colors.muted,
  } as const;

  return (
    <>
      <LeftToRight
        accessible
        role="img"
        aria-label={t('legend', { max: formatText(MAX_SCALE_SPEED_KN, 0) })}
        style={styles.legend}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {WIND_COLOR_SCALES[name].map(({ speedKn, color }) => (
                <Stop key={speedKn} offset={speedKn / MAX_SCALE_SPEED_KN} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={2} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.ticks}>
          {createRange(tickCount).map(index => (
            <View key={index} style={[styles.tick, tickStyle]}>
              <AppText variant="micro" color="muted" isCompact>
                {index * tickStep}
              </AppText>
            </View>
          ))}
          <View style={styles.unit}>
            <AppText variant="micro" weight="semibold" isCompact>
              {symbol}
            </AppText>
          </View>
        </View>
      </LeftToRight>
      {hasBarbs && (
        <AppText variant="micro" color="muted" isCompact>
          {t('barbKey')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: 2 },
  ticks: { flexDirection: 'row' },
  tick: { alignItems: 'flex-start', paddingLeft: 3, borderLeftWidth: StyleSheet.hairlineWidth },
  unit: { position: 'absolute', right: 0 },
});
