import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { DateTimeRow } from '../../shared/DateTimeRow';
import { NotificationNotice } from '../../shared/notifications/NotificationNotice';

export function ReminderSection() {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const reminder = useAppSelector(state => state.preferences.studyReminder);
  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={<Badge icon="bell-outline" />}
          title={t('reminder')}
          subtitle={t('reminderPurpose')}
          isOn={reminder.isEnabled}
          onChange={isEnabled => dispatch(updatePreferences({ studyReminder: { isEnabled } }))}
        />
        {reminder.isEnabled && (
          <DateTimeRow
            mode="time"
            label={t('reminderTime')}
            value={reminder.time}
            onChange={time => dispatch(updatePreferences({ studyReminder: { time } }))}
          />
        )}
      </ListGroup>
      {reminder.isEnabled && <NotificationNotice channel="study" purpose={t('reminderPurpose')} />}
    </>
  );
}
