import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { useWindGrids } from '../../../hooks/feeds/useWindGrids';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { WindMap } from './WindMap';

export function WindMapScreen() {
  const { t } = useTranslation('tools');
  const wind = useWindGrids();
  return (
    <Screen title={t('tool.WindMap')} isScrollable={!wind.data}>
      {wind.data ? <WindMap data={wind.data} /> : <FeedStatus feed={wind} subject="wind" />}
    </Screen>
  );
}
