import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/useTranslation';
import type { MapPalette } from '../styles/mapColors';
import { RADIUS, SPACING } from '../styles/metrics';
import { MapObstacle } from './MapObstacle';
import { MapText } from './MapText';
import { ScaleBar, type DistanceUnit } from './ScaleBar';
import type { MapCamera } from './useMapCamera';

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
    <View style={[StyleSheet.absoluteFill, insets, styles.inert]}>
      <MapObstacle camera={camera} style={[styles.corner, { [edge]: SPACING.md }]}>
        <View style={[styles.backdrop, { backgroundColor: palette.halo }]} />
        <MapText palette={palette}>{t('credit')}</MapText>
        <ScaleBar camera={camera} palette={palette} unit={distanceUnit} />
      </MapObstacle>
    </View>
  );
});

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    start: SPACING.md,
    alignItems: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  backdrop: { position: 'absolute', inset: 0, borderRadius: RADIUS.sm, opacity: 0.65 },
});
