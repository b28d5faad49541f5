import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { retryScheduling } from '../../../store/weather/dailyForecastStatusSlice';

/** Hidden without the permission: iOS then rejects scheduling, and `NotificationNotice` says why. */
export function SchedulingFailureNotice() {
  const { t } = useTranslation(['dailyForecast', 'common']);
  const dispatch = useAppDispatch();
  if (useNotificationPermission('forecast') !== 'granted') return null;
  return (
    <Notice tone="danger" title={t('failedTitle')} message={t('failedMessage')}>
      <Button
        variant="outline"
        label={t('common:retry')}
        onPress={() => dispatch(retryScheduling())}
      />
    </Notice>
  );
}
