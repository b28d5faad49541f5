import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import type { IconName } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import type { FeedState } from '../../../hooks/feeds/useFeedQuery';
import type { FeedErrorCode } from '../../../store/feeds/feedResult';
import type { Tone } from '../../../styles/colors';

const ERROR_STYLES: Record<FeedErrorCode, { icon: IconName; tone: Tone }> = {
  needs_connection: { icon: 'wifi-off', tone: 'warning' },
  not_available: { icon: 'server-off', tone: 'neutral' },
  preparing: { icon: 'cloud-download-outline', tone: 'primary' },
};

interface FeedStatusProps {
  feed: FeedState<unknown>;
  subject: 'vessels' | 'weather' | 'wind' | 'jamming' | 'orbitalElements';
  /** Shows a notice among other content, instead of filling the screen or the section. */
  isInline?: boolean;
}

/** Shows that a feed is loading or why it failed, and nothing otherwise. */
export function FeedStatus({ feed, subject, isInline }: FeedStatusProps) {
  const { t } = useTranslation(['feeds', 'common']);
  const { data, error, isFetching, refetch } = feed;

  if (!error) {
    if (data !== undefined) return null;
    if (!isInline) return <EmptyState title={t('loading')} />;
    return <Notice tone="neutral" icon="timer-sand" title={t('loading')} />;
  }

  const { icon, tone } = ERROR_STYLES[error];
  const content = {
    icon,
    title: t(`title.${error}`),
    message: t(`message.${error}`, { subject: t(`subject.${subject}`) }),
    children: error === 'needs_connection' && (
      <Button
        label={t('common:retry')}
        variant={isInline ? 'outline' : 'filled'}
        isBusy={isFetching}
        onPress={refetch}
      />
    ),
  };
  return isInline ? <Notice tone={tone} {...content} /> : <EmptyState {...content} />;
}
