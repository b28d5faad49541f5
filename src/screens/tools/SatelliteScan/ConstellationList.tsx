import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Disclosure } from '../../../components/common/Disclosure';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { getItemAt, groupItems } from '../../../domain/arrays';
import {
  CONSTELLATIONS,
  countUsedSatellites,
  isSameSky,
  type Satellite,
} from '../../../domain/satellites/satellite';
import { formatBearing, formatDecimal, UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SatelliteIcon } from './SatelliteMarker';

function SatelliteRow({ name, lookAngles }: Satellite) {
  const { t } = useTranslation('satellites');
  return (
    <View accessible style={[layout.wrappedRow, styles.row]}>
      <AppText variant="label">{name}</AppText>
      <AppText variant="caption" color="muted" style={layout.shrink}>
        {lookAngles
          ? t('lookAngles', {
              azimuth: formatBearing(lookAngles.azimuthDeg),
              elevation: `${formatDecimal(lookAngles.elevationDeg, 0)}°`,
            })
          : UNKNOWN_VALUE}
      </AppText>
    </View>
  );
}

interface ConstellationListProps {
  source: 'received' | 'predicted';
  satellites: Satellite[];
}

/** `satellites` are those of one constellation. */
const ConstellationRow = memo(
  function ConstellationRow({ source, satellites }: ConstellationListProps) {
    const { t } = useTranslation('satellites');
    const { constellation } = getItemAt(satellites, 0);
    const iconStatus = source === 'received' ? 'used' : 'predicted';
    const counts = { inViewCount: satellites.length, usedCount: countUsedSatellites(satellites) };
    return (
      <Disclosure
        leading={<SatelliteIcon constellation={constellation} status={iconStatus} size={36} />}
        title={t(`constellation.${constellation}`)}
        subtitle={t(`counts.${source}`, counts)}
      >
        {satellites.map(satellite => (
          <SatelliteRow key={satellite.id} {...satellite} />
        ))}
      </Disclosure>
    );
  },
  (previous, next) =>
    previous.source === next.source && isSameSky(previous.satellites, next.satellites),
);

export function ConstellationList({ source, satellites }: ConstellationListProps) {
  const { t } = useTranslation('satellites');
  const groups = groupItems(satellites, satellite => satellite.constellation);
  return (
    <Section title={t('constellationsTitle')}>
      <ListGroup>
        {CONSTELLATIONS.map(constellation => {
          const group = groups.get(constellation);
          return (
            group && <ConstellationRow key={constellation} source={source} satellites={group} />
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
});
