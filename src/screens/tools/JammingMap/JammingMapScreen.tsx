import { Screen } from '../../../components/common/Screen';
import { useJammingMap } from '../../../hooks/feeds/useJammingMap';
import { useTranslation } from '../../../i18n/useTranslation';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { JammingMap } from './JammingMap';

export function JammingMapScreen() {
  const { t } = useTranslation('jamming');
  const jamming = useJammingMap();
  // Interference changes quickly, so reports that failed to refresh are not shown.
  const data = jamming.error ? undefined : jamming.data;
  if (data) return <JammingMap data={data} />;
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <FeedStatus feed={jamming} subject="jamming" />
    </Screen>
  );
}
