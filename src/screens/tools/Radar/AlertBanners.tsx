import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Pill } from '../../../components/common/Pill';
import { useIosAnnouncement } from '../../../components/common/useIosAnnouncement';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { DistressSignal } from '../../../domain/radar/TargetTable';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { useRadarMonitor, useRadarSelector } from './useRadar';

function DistressBanner({ mmsi, kind, position }: DistressSignal) {
  const styles = useStyles();
  const { t } = useTranslation('radar');
  const monitor = useRadarMonitor();
  const title = t('distressTitle', { kind: t(`beacon.${kind}`) });
  useIosAnnouncement(title);
  return (
    <View role="alert" aria-live="assertive" style={[layout.tightRow, styles.banner]}>
      <Icon name="alarm-light" color="onEmergency" />
      <View style={layout.fill}>
        <AppText variant="subheading" color="onEmergency" isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="onEmergency" isCompact>
          {position ? formatPosition(position, 3) : t('noBeaconPosition')}
        </AppText>
      </View>
      <IconButton
        icon="bell-off"
        color="emergency"
        background="onEmergency"
        label={t('acknowledge')}
        onPress={() => monitor.acknowledgeDistress(mmsi)}
      />
    </View>
  );
}

/** The first unacknowledged distress signal, and a warning if an alert could not sound. */
export function AlertBanners() {
  const { t } = useTranslation('radar');
  const signal = useRadarSelector(snapshot => snapshot.unacknowledgedSignals[0]);
  const hasSoundFailed = useRadarSelector(snapshot => snapshot.hasSoundFailed);
  return (
    <>
      {signal && <DistressBanner {...signal} />}
      {hasSoundFailed && <Pill label={t('soundFailed')} icon="volume-off" tone="warning" />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    padding: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.emergency,
  },
}));
