import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ConstellationList } from './ConstellationList';
import { useReceivedSky } from './ReceivedSatellitesProvider';
import { SatelliteIcon } from './SatelliteMarker';
import { SignalBars } from './SignalBars';

const LEGEND_STATUSES = ['used', 'heard', 'silent'] as const;

function StatusLegend() {
  const { t } = useTranslation('satellites');
  return (
    <View style={[layout.wrappedRow, styles.legend]}>
      {LEGEND_STATUSES.map(status => (
        <View key={status} style={layout.tightRow}>
          <SatelliteIcon constellation="gps" status={status} size={20} />
          <AppText variant="caption" color="muted">
            {t(`status.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ReceivedSky() {
  const { t } = useTranslation('satellites');
  const satellites = useReceivedSky();
  if (satellites.length === 0) {
    return (
      <Notice
        icon="satellite-uplink"
        title={t('listening.title')}
        message={t('listening.message')}
      />
    );
  }
  return (
    <>
      <StatusLegend />
      <Section title={t('signalTitle')}>
        <SignalBars />
        <AppText variant="caption" color="muted">
          {t('signalHint')}
        </AppText>
      </Section>
      <ConstellationList source="received" satellites={satellites} />
    </>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.lg },
});
