import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { formatLightGroup } from '../../../../components/lights/describeLights';
import { FULL_CIRCLE_DEG, listArcSpans, type LightGroup } from '../../../../domain/lights/light';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { NAVIGATION_LIGHT_COLORS } from '../../../../styles/vesselColors';
import { useIsLightInSight, type BearingStore } from './bearingStore';

export function convertToTrackPercent(angleDeg: number) {
  return `${(100 * angleDeg) / FULL_CIRCLE_DEG}%` as const;
}

interface ArcRowProps {
  group: LightGroup;
  bearingStore: BearingStore;
  nameWidth: number;
}

/** A light's name, and its arc on a track from 000° to 360°. In sight, both are bright. */
export function ArcRow({ group, bearingStore, nameWidth }: ArcRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('lights');
  const isInSight = useIsLightInSight(bearingStore, group.light);
  const textAlign = useLanguage().isRtl ? 'right' : 'left';
  const name = formatLightGroup(t, group);
  return (
    <View style={styles.row}>
      {/* The weight is constant, so that no row wraps differently during a drag. */}
      <AppText
        variant="micro"
        weight="semibold"
        color={isInSight ? 'text' : 'muted'}
        isCompact
        aria-label={t(isInSight ? 'inSight' : 'outOfSight', { name })}
        style={[styles.name, { width: nameWidth, textAlign }]}
      >
        {name}
      </AppText>
      <View style={styles.track}>
        {listArcSpans(group.light).map(({ startDeg, endDeg }) => (
          <View
            key={startDeg}
            style={[
              styles.span,
              !isInSight && styles.dimmed,
              {
                left: convertToTrackPercent(startDeg),
                width: convertToTrackPercent(endDeg - startDeg),
                backgroundColor: NAVIGATION_LIGHT_COLORS[group.light.color],
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { paddingRight: SPACING.sm },
  track: { flex: 1, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.card },
  span: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.round },
  dimmed: { top: 2, bottom: 2, opacity: 0.55 },
}));
