import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { isCallFailure } from '../../../domain/callFailure';
import type { FeedState } from '../../../hooks/feeds/useFeedQuery';
import { useTranslation } from '../../../i18n/useTranslation';
import { CALL_FAILURE_ICONS } from '../callFailureIcons';

const FEED_STATE_STYLES = {
  not_available: { icon: 'information-outline', tone: 'neutral' },
  preparing: { icon: 'cloud-download-outline', tone: 'primary' },
} as const;

interface FeedStatusProps {
  feed: FeedState<unknown>;
  subject: 'vessels' | 'weather' | 'wind' | 'jamming' | 'orbitalElements';
  /** Shows a notice among other content, instead of filling the screen or the section. */
  isInline?: boolean;
}

/** Shows that a feed is loading or why it failed, and nothing otherwise. */
export function FeedStatus({ feed, subject, isInline }: FeedStatusProps) {
  const { t } = useTranslation(['feeds', 'callFailure', 'common']);
  const { data, error, isFetching, refetch } = feed;

  if (!error) {
    if (data !== undefined) return null;
    if (!isInline) return <EmptyState title={t('loading')} />;
    return <Notice tone="neutral" icon="timer-sand" title={t('loading')} />;
  }

  const values = { subject: t(`subject.${subject}`) };
  if (!isCallFailure(error)) {
    const { icon, tone } = FEED_STATE_STYLES[error];
    const content = { icon, title: t(`title.${error}`), message: t(`message.${error}`, values) };
    return isInline ? <Notice tone={tone} {...content} /> : <EmptyState {...content} />;
  }

  const content = {
    icon: CALL_FAILURE_ICONS[error],
    title: t('title.failed'),
    message: t('message.failed', { ...values, cause: t(`callFailure:${error}`) }),
    children: (
      <Button
        label={t('common:retry')}
        variant={isInline ? 'outline' : 'filled'}
        isBusy={isFetching}
        onPress={refetch}
      />
    ),
  };
  return isInline ? <Notice tone="warning" {...content} /> : <EmptyState {...content} />;
}
