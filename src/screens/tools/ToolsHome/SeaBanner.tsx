import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Touchable } from '../../../components/common/Touchable';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import { getSidePadding, usePane, useWindowClass } from '../../../components/frame/pane';
import { useMeasuredHeight } from '../../../components/frame/useMeasuredHeight';
import { createRange } from '../../../domain/arrays';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { FORCE_LIMITS, getBeaufortForce } from '../../../domain/weather/getBeaufortForce';
import { STATE_LIMITS } from '../../../domain/weather/getDouglasState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { HORIZON_Y, SCENE_HEIGHT, SCENE_WIDTH } from '../shared/sea/sceneSize';
import { SeaScene } from '../shared/sea/SeaScene';
import { useLocalWeather, type LocalWeather } from './LocalWeather';

const SEA_HEIGHT = 96;
const SHORT_SEA_HEIGHT = 52;
const TABLET_SEA_HEIGHT = 160;
const INITIAL_SKY_HEIGHT = 76;
/** A wider banner repeats the scene, mirrored so that its edges meet. */
const MAX_SCENE_WIDTH = 560;
/** Decorates the banner while there is no forecast. */
const IDLE_FORCE = 3;
/** In hex. The page colour veils the sky, or a storm's would be too dark for the text. */
const VEIL_ALPHA = '80';

function useWeatherLines(weather: LocalWeather | null): [headline: string, detail: string] {
  const { t } = useTranslation(['tools', 'seaState', 'weatherScales']);
  const speedUnits = useUnits('speed');
  const heightUnits = useUnits('depth');
  if (!weather) return [t('tool.SeaState'), t('purpose.SeaState')];
  const { windKn, windFromDeg, waveM } = weather;
  const force = getBeaufortForce(windKn);
  const details = [
    t(`weatherScales:force.${force}`),
    windFromDeg !== null && force > 0 && t('windFrom', { bearing: formatBearing(windFromDeg) }),
    waveM !== null && t('waves', { height: heightUnits.formatText(waveM, 1, STATE_LIMITS) }),
  ];
  return [
    `${t('seaState:force', { force })} · ${speedUnits.formatText(windKn, 0, FORCE_LIMITS)}`,
    details.filter(Boolean).join(' · '),
  ];
}

function WeatherButton() {
  const weather = useLocalWeather();
  const { t } = useTranslation('tools');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { isRtl } = useLanguage();
  const { width, insets } = usePane();
  const [headline, detail] = useWeatherLines(weather);
  const [textHeight = INITIAL_SKY_HEIGHT, measureText] = useMeasuredHeight();
  const { isShort, isWide } = useWindowClass();
  const tallSeaHeight = isWide ? TABLET_SEA_HEIGHT : SEA_HEIGHT;
  const seaHeight = isShort ? SHORT_SEA_HEIGHT : tallSeaHeight;
  const force = weather ? getBeaufortForce(weather.windKn) : IDLE_FORCE;
  const sceneCount = Math.ceil(width / MAX_SCENE_WIDTH);
  // The scene covers the banner, with its horizon just below the text.
  const scale = Math.max(
    width / sceneCount / SCENE_WIDTH,
    textHeight / HORIZON_Y,
    seaHeight / (SCENE_HEIGHT - HORIZON_Y),
  );
  const sceneStyle = { width: Math.ceil(SCENE_WIDTH * scale) };

  return (
    <Touchable
      aria-label={t('tool.SeaState')}
      aria-valuetext={weather ? `${headline}. ${detail}` : detail}
      onPress={() => navigation.navigate('SeaState')}
      style={[styles.button, { paddingBottom: seaHeight }]}
    >
      <LeftToRight aria-hidden style={StyleSheet.absoluteFill}>
        <View style={[styles.scenes, { top: textHeight - HORIZON_Y * scale }]}>
          {/* The buoy is on the side opposite the floating control. */}
          {createRange(sceneCount).map(index => (
            <View key={index} style={[sceneStyle, index % 2 === Number(isRtl) && styles.mirrored]}>
              <SeaScene force={force} hasBuoy={sceneCount === 1 && !isShort} style={styles.scene} />
            </View>
          ))}
        </View>
      </LeftToRight>
      <View
        onLayout={measureText}
        style={[getSidePadding(insets), { backgroundColor: colors.page + VEIL_ALPHA }]}
      >
        <View style={[layout.contentWidth, styles.text]}>
          <AppText variant="title" isCompact>
            {headline}
          </AppText>
          <AppText variant="label" isCompact>
            {detail}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

interface SeaBannerProps {
  /** A control that floats on the sea. */
  children: ReactNode;
}

/** The present wind and sea, drawn. Pressing it opens the forecast. */
export function SeaBanner({ children }: SeaBannerProps) {
  const { insets } = usePane();
  return (
    <View>
      <PaletteScope palette="light">
        <WeatherButton />
      </PaletteScope>
      <View style={[styles.overlay, getSidePadding(insets)]}>
        <View style={[layout.contentWidth, styles.control]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { overflow: 'hidden' },
  scenes: { position: 'absolute', flexDirection: 'row' },
  scene: { width: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
  text: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  overlay: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'box-none' },
  control: { flexDirection: 'row', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
});
