import { View } from 'react-native';
import { ListGroup } from '../../../components/common/ListGroup';
import { Pill } from '../../../components/common/Pill';
import { ReadingRow } from '../../../components/common/ReadingRow';
import { Section } from '../../../components/common/Section';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { formatBearing, UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useShipData } from '../../../hooks/useShipData';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

/** The latest readings, and the number of messages of each sentence type. */
export function ReceivedData() {
  const { t } = useTranslation(['ship', 'location', 'ownPosition']);
  const speed = useUnits('speed');
  const { status, fix, headingDeg, ownMmsi, messageCounts } = useShipData(snapshot => snapshot);
  const countEntries = Object.entries(messageCounts).sort();
  if (countEntries.length === 0) return null;
  return (
    <Section title={t(status === 'receiving' ? 'received' : 'lastReceived')}>
      <ListGroup>
        <ReadingRow
          label={t('location:position')}
          value={fix ? formatPosition(fix, 3) : t('ownPosition:label.none')}
        />
        <ReadingRow
          label={t('ownPosition:speed')}
          value={speed.formatText(fix?.sogKn ?? null, 1)}
        />
        <ReadingRow label={t('ownPosition:course')} value={formatBearing(fix?.cogDeg ?? null)} />
        <ReadingRow label={t('heading')} value={formatBearing(headingDeg)} />
        <ReadingRow label={t('ownMmsi')} value={ownMmsi ?? UNKNOWN_VALUE} />
        <ReadingRow label={t('aisReports')} value={String(messageCounts.VDM ?? 0)} />
      </ListGroup>
      <View style={layout.wrappedRow}>
        {countEntries.map(([type, messageCount]) => (
          <Pill key={type} tone="neutral" label={`${type} ${messageCount}`} />
        ))}
      </View>
    </Section>
  );
}
