import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { formatLightGroup } from '../../../../components/lights/describeLights';
import { FULL_CIRCLE_DEG, listArcSpans, type LightGroup } from '../../../../domain/lights/light';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { NAVIGATION_LIGHT_COLORS } from '../../../../styles/vesselColors';
import { useRangeFormatter } from './useRangeFormatter';

export function convertToTrackPercent(angleDeg: number) {
  return `${(100 * angleDeg) / FULL_CIRCLE_DEG}%` as const;
}

interface ArcRowProps {
  group: LightGroup;
  isInSight: boolean;
  /** With 0, the name is above the track. */
  nameWidth: number;
}

/** A light's arc on a track from 000° to 360°. In sight, it is bright and its range is given. */
export const ArcRow = memo(function ArcRow({ group, isInSight, nameWidth }: ArcRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('lights');
  const formatRange = useRangeFormatter();
  const name = formatLightGroup(t, group);
  return (
    <View style={nameWidth > 0 && styles.inline}>
      <View style={[styles.nameBox, nameWidth > 0 && { width: nameWidth }]}>
        <AppText
          variant="micro"
          color={isInSight ? 'text' : 'muted'}
          weight={isInSight ? 'semibold' : 'regular'}
          isCompact
          aria-label={isInSight ? undefined : t('outOfSight', { name })}
          style={styles.name}
        >
          {isInSight ? `${name} · ${formatRange(group.light)}` : name}
        </AppText>
      </View>
      <View style={styles.track}>
        {listArcSpans(group.light).map(({ startDeg, endDeg }) => (
          <View
            key={startDeg}
            style={[
              styles.span,
              !isInSight && styles.dimmed,
              { left: convertToTrackPercent(startDeg), width: convertToTrackPercent(endDeg - startDeg), backgroundColor: NAVIGATION_LIGHT_COLORS[group.light.color] },
            ]}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  inline: { flexDirection: 'row', alignItems: 'center' },
  nameBox: { flexDirection: 'row' },
  // The slider's cursor passes behind the name.
  name: { flexShrink: 1, paddingRight: SPACING.xs, backgroundColor: colors.page },
  track: { flexGrow: 1, height: 7, borderRadius: RADIUS.round, backgroundColor: colors.card },
  span: { position: 'absolute', height: '100%', borderRadius: RADIUS.round },
  dimmed: { opacity: 0.5 },
}));
