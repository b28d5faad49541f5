import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { Satellite } from '../../../domain/satellites/satellite';
import { formatDecimal, UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { getConstellationColor } from '../../../styles/constellationColors';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { useReceivedSatellites } from './ReceivedSatellitesProvider';

/** A phone's antenna rarely exceeds this. */
const FULL_SCALE_DB_HZ = 50;
const FULL_SCALE_HEIGHT = 44;

type SignalBarProps = Omit<Satellite, 'id' | 'lookAngles'>;

const SignalBar = memo(function SignalBar({
  name,
  constellation,
  status,
  cn0DbHz,
}: SignalBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('satellites');
  const color = getConstellationColor(constellation, useTheme().name);
  const strength = cn0DbHz === null ? UNKNOWN_VALUE : formatDecimal(cn0DbHz, 0);
  const barStyle = {
    height: FULL_SCALE_HEIGHT * Math.min(1, (cn0DbHz ?? 0) / FULL_SCALE_DB_HZ),
    borderColor: color,
    backgroundColor: status === 'used' ? color : undefined,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('signalDescription', { name, strength, status: t(`status.${status}`) })}
      style={styles.column}
    >
      <AppText variant="micro" isCompact>
        {strength}
      </AppText>
      <View style={styles.track}>
        {cn0DbHz !== null && <View style={[styles.bar, barStyle]} />}
      </View>
      <AppText variant="micro" color="muted" isCompact>
        {name}
      </AppText>
    </View>
  );
});

export function SignalBars() {
  const styles = useStyles();
  const satellites = useReceivedSatellites();
  return (
    <View style={styles.panel}>
      {satellites.map(({ id, name, constellation, status, cn0DbHz }) => (
        <SignalBar
          key={id}
          name={name}
          constellation={constellation}
          status={status}
          cn0DbHz={cn0DbHz && Math.round(cn0DbHz)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  column: { minWidth: 33, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  track: {
    width: 12,
    height: FULL_SCALE_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.raised,
  },
  bar: { borderWidth: 1.5, borderRadius: 4 },
}));
