import { Linking } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { ReadingRow } from '../../../components/common/ReadingRow';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { getStationNote, type Station } from '../../../domain/vhf/listStations';
import type { VhfEntry } from '../../../domain/vhf/vhfEntry';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { ChannelBadges } from './ChannelBadges';
import { OwnStationPill } from './OwnStationPill';

function SourceDetails({
  entry: { source, channel },
  isCorrected,
}: {
  entry: VhfEntry;
  isCorrected: boolean;
}) {
  const { t } = useTranslation('vhf');
  const { hasFailed: hasLinkFailed, runAction } = useFallibleAction('vhf.openSource');
  return (
    <>
      <ListGroup>
        {isCorrected && <ReadingRow label={t('listedChannel')} value={channel} />}
        <ReadingRow label={t('source')} value={source.name} />
        <ReadingRow label={t('evidence')} value={t(`evidence.${source.evidence}`)} />
        {source.original !== null && <ReadingRow label={t('original')} value={source.original} />}
        <ReadingRow label={t('date')} value={String(source.year ?? t('noDate'))} />
      </ListGroup>
      {hasLinkFailed && (
        <Notice tone="warning" title={t('openSourceFailed')} message={source.url} />
      )}
      <Button
        label={t('openSource')}
        icon="open-in-new"
        variant="outline"
        onPress={() => runAction(() => Linking.openURL(source.url))}
      />
    </>
  );
}

export function StationDetails({ station }: { station: Station }) {
  const { t } = useTranslation('vhf');
  const { language, getText } = useLanguage();
  const { callName, channel, entry, ownStation } = station;
  const note = getStationNote(station, language);
  return (
    <>
      <ChannelBadges channel={channel} isLarge />
      <OwnStationPill station={station} />
      {note !== '' && <AppText isCentered>{note}</AppText>}
      <ListGroup>
        <ReadingRow label={t('callName')} value={callName ?? UNKNOWN_VALUE} />
        {entry && <ReadingRow label={t('country')} value={getText(entry, 'country')} />}
      </ListGroup>
      {entry && <SourceDetails entry={entry} isCorrected={ownStation !== undefined} />}
    </>
  );
}
