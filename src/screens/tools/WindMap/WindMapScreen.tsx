import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { useWindGrids } from '../../../hooks/feeds/useWindGrids';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { WindMap } from './WindMap';

export function WindMapScreen() {
  const { t } = useTranslation('tools');
  const wind = useWindGrids();
  const title = t('tool.WindMap');
  if (wind.data) return <WindMap title={title} data={wind.data} />;
  return (
    <Screen title={title}>
      <FeedStatus feed={wind} subject="wind" />
    </Screen>
  );
}
