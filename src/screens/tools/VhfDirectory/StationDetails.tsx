import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { ReadingRow } from '../../../components/common/ReadingRow';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import type { VhfEntry } from '../../../domain/vhf/vhfEntry';
import { useFallibleAction } from '../../../hooks/useFallibleAction';
import { useLanguage } from '../../../i18n/useLanguage';
import { ChannelBadges } from './ChannelBadges';

export function StationDetails({ entry }: { entry: VhfEntry }) {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const { hasFailed: hasLinkFailed, runAction } = useFallibleAction('vhf.openSource');
  const { callName, channel, note, source } = entry;
  return (
    <>
      <ChannelBadges channel={channel} isLarge />
      {note && <AppText isCentered>{getText(note, 'text')}</AppText>}
      <ListGroup>
        <ReadingRow label={t('callName')} value={callName ?? UNKNOWN_VALUE} />
        <ReadingRow label={t('country')} value={getText(entry, 'country')} />
      </ListGroup>
      <ListGroup>
        <ReadingRow label={t('source')} value={source.name} />
        <ReadingRow label={t('evidence')} value={t(`evidence.${source.evidence}`)} />
        {source.original !== null && <ReadingRow label={t('original')} value={source.original} />}
        <ReadingRow label={t('date')} value={String(source.year ?? t('undated'))} />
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
