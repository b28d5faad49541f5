import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { formatLightGroup } from '../../../../components/lights/describeLights';
import {
  FULL_CIRCLE_DEG,
  isBearingInArc,
  listArcSpans,
  type Light,
  type LightGroup,
} from '../../../../domain/lights/light';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { NAVIGATION_LIGHT_COLORS } from '../../../../styles/vesselColors';
import { useRangeFormatter } from './useRangeFormatter';

export function convertToTrackPercent(angleDeg: number) {
  return `${(100 * angleDeg) / FULL_CIRCLE_DEG}%` as const;
}

interface LightNameProps {
  group: LightGroup;
  isInSight: boolean;
  width?: number;
}

const LightName = memo(function LightName({ group, isInSight, width }: LightNameProps) {
  const { t } = useTranslation('lights');
  const formatRange = useRangeFormatter();
  const name = formatLightGroup(t, group);
  return (
    <AppText
      variant="micro"
      color={isInSight ? 'text' : 'muted'}
      weight={isInSight ? 'semibold' : 'regular'}
      isCompact
      aria-label={isInSight ? undefined : t('outOfSight', { name })}
      style={width === undefined ? { alignSelf: 'flex-start' } : { width, textAlign: 'left' }}
    >
      {isInSight ? `${name} · ${formatRange(group.light)}` : name}
    </AppText>
  );
});

const ArcSpans = memo(function ArcSpans({
  light,
  isInSight,
}: {
  light: Light;
  isInSight: boolean;
}) {
  const styles = useStyles();
  return listArcSpans(light).map(({ startDeg, endDeg }) => (
    <View
      key={startDeg}
      style={[
        styles.span,
        !isInSight && styles.dimmed,
        {
          left: convertToTrackPercent(startDeg),
          width: convertToTrackPercent(endDeg - startDeg),
          backgroundColor: NAVIGATION_LIGHT_COLORS[light.color],
        },
      ]}
    />
  ));
});

interface ArcRowProps {
  group: LightGroup;
  bearingDeg: number;
  /** Without it, the name is above the track. */
  nameWidth?: number;
}

/** A light's arc on a track from 000° to 360°. In sight, it is bright and its range is given. */
export function ArcRow({ group, bearingDeg, nameWidth }: ArcRowProps) {
  const styles = useStyles();
  const isInSight = isBearingInArc(group.light, bearingDeg);
  return (
    <View style={nameWidth === undefined ? styles.stacked : styles.inline}>
      <LightName group={group} isInSight={isInSight} width={nameWidth} />
      <View style={styles.track}>
        <ArcSpans light={group.light} isInSight={isInSight} />
        <View style={[styles.cursor, { left: convertToTrackPercent(bearingDeg) }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stacked: { gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  track: { flexGrow: 1, height: 7, borderRadius: RADIUS.round, backgroundColor: colors.card },
  span: { position: 'absolute', height: '100%', borderRadius: RADIUS.round },
  dimmed: { opacity: 0.5 },
  cursor: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 3,
    marginLeft: -1.5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
