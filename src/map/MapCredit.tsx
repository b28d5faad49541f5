import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { useTextScale } from '../components/common/useTextScale';
import { useTranslation } from '../i18n/useTranslation';
import type { MapPalette } from '../styles/mapColors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles/metrics';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../styles/typography';
import { MapObstacle } from './MapObstacle';
import { ScaleBar, type DistanceUnit } from './ScaleBar';
import type { MapCamera } from './useMapCamera';

const BAR_AND_PADDING_HEIGHT = 16;
/** Two columns of round buttons. */
const CONTROLS_WIDTH = 2 * (MIN_TOUCH_SIZE + SPACING.sm);

/** Returns the distance from the map's edge to the far side of the credit. */
export function useCreditInset(): number {
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const textHeight = 2 * TEXT_VARIANTS.micro.lineHeights.ar * textScale;
  return SPACING.md + BAR_AND_PADDING_HEIGHT + textHeight;
}

interface MapCreditProps {
  camera: MapCamera;
  palette: MapPalette;
  distanceUnit: DistanceUnit;
  insets: EdgeInsets;
  edge: 'top' | 'bottom';
}

/** The coastline's source and the scale bar, in a corner of the map. */
export const MapCredit = memo(function MapCredit({
  camera,
  palette,
  distanceUnit,
  insets,
  edge,
}: MapCreditProps) {
  const { t } = useTranslation('map');
  return (
    <View
      style={[StyleSheet.absoluteFill, insets, styles.area, edge === 'bottom' && styles.bottom]}
    >
      <MapObstacle camera={camera} style={styles.panel}>
        <View style={[styles.backdrop, { backgroundColor: palette.halo }]} />
        <AppText variant="micro" isCompact style={{ color: palette.label }}>
          {t('credit')}
        </AppText>
        <ScaleBar camera={camera} palette={palette} unit={distanceUnit} />
      </MapObstacle>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { alignItems: 'flex-start', padding: SPACING.md, pointerEvents: 'none' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    marginEnd: CONTROLS_WIDTH,
    alignItems: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  backdrop: { position: 'absolute', inset: 0, borderRadius: RADIUS.sm, opacity: 0.65 },
});
