import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { usePolledValue } from '../../../hooks/usePolledValue';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { NotificationNotice } from '../../shared/notifications/NotificationNotice';
import { FaultNotice } from './FaultNotice';

const MIN_SAFE_VOLUME = 0.6;

/** Lists whatever could keep the alarm from waking the user. */
export function ReadinessNotices() {
  const { t } = useTranslation('anchor');
  const { alarm, notifications } = useServices();
  const faults = useAppSelector(state => state.liveAnchor.faults);
  const volume = usePolledValue('alarm.checkVolume', alarm.checkVolume);
  const isBatteryOptimized = usePolledValue(
    'notifications.checkBattery',
    notifications.isBatteryOptimized,
  );
  return (
    <>
      {(faults.sound || volume === null) && <FaultNotice fault="sound" />}
      {faults.service && <FaultNotice fault="service" />}
      {faults.notification && <FaultNotice fault="notification" />}
      {typeof volume === 'number' && volume < MIN_SAFE_VOLUME && (
        <Notice
          tone="warning"
          icon="volume-low"
          title={t('volume.title', { volume: formatPercent(volume) })}
          message={t('volume.message')}
        />
      )}
      <NotificationNotice channel="alarm" purpose={t('notificationPurpose')} />
      {isBatteryOptimized && (
        <Notice
          tone="warning"
          icon="battery-alert"
          title={t('battery.title')}
          message={t('battery.message')}
        >
          <Button
            variant="outline"
            label={t('battery.action')}
            onPress={() => notifications.openSettings('battery')}
          />
        </Notice>
      )}
    </>
  );
}
