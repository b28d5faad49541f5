import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import type { LocationSnapshot } from '../../../domain/location/locationStatus';
import { countUsedSatellites } from '../../../domain/satellites/satellite';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { layout } from '../../../styles/layout';
import { FixPanel } from '../shared/FixPanel';
import { ScopeBackdrop } from '../shared/ScopeBackdrop';
import { ConstellationList } from './ConstellationList';
import { SatelliteIcon } from './SatelliteMarker';
import { SignalBars } from './SignalBars';
import { SkyPlot } from './SkyPlot';
import { useReceivedSatellites } from './useReceivedSatellites';

const LEGEND_STATUSES = ['used', 'heard', 'silent'] as const;

function StatusLegend() {
  const { t } = useTranslation('satellites');
  return (
    <View style={[layout.wrappedRow, layout.centered]}>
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

export function ReceivedSky({ status, fix }: LocationSnapshot) {
  const { t } = useTranslation('satellites');
  const satellites = useReceivedSatellites(status === 'searching' || status === 'tracking');
  const hasReport = satellites.length > 0;
  const formatCount = (satelliteCount: number) =>
    hasReport ? String(satelliteCount) : UNKNOWN_VALUE;
  return (
    <>
      <FixPanel
        fix={fix}
        figures={[
          { label: t('inView'), value: formatCount(satellites.length) },
          { label: t('usedInFix'), value: formatCount(countUsedSatellites(satellites)) },
        ]}
      />
      <SkyPlot title={t('source.received')} satellites={satellites} backdrop={<ScopeBackdrop />} />
      {hasReport ? (
        <>
          <StatusLegend />
          <ConstellationList source="received" satellites={satellites} />
          <Section title={t('signalTitle')}>
            <SignalBars satellites={satellites} />
            <AppText variant="caption" color="muted">
              {t('signalHint')}
            </AppText>
          </Section>
        </>
      ) : (
        <Notice
          icon="satellite-uplink"
          title={t('listening.title')}
          message={t('listening.message')}
        />
      )}
    </>
  );
}
