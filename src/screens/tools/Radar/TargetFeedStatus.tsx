import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import type { RadarPicture } from './useRadarPicture';

interface TargetFeedStatusProps {
  feed: RadarPicture['feed'];
  targetCount: number;
}

/** Says why the scope is empty or out of date, so that it never reads as an empty sea. */
export function TargetFeedStatus({ feed, targetCount }: TargetFeedStatusProps) {
  const { t } = useTranslation('radar');
  const { error, coverage } = feed;
  if (error || !coverage) return <FeedStatus feed={feed} subject="vessels" isInline />;
  if (coverage === 'covered' && targetCount > 0) return null;
  return (
    <Notice
      tone={coverage === 'covered' ? 'neutral' : 'warning'}
      title={t(`empty.${coverage}.title`)}
      message={t(`empty.${coverage}.message`)}
    />
  );
}
