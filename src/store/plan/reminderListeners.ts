import { getNextDeliveryMs } from '../../domain/weather/getNextDeliveryMs';
import { getTranslator } from '../../i18n/getTranslator';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';

const REMINDER_NOTIFICATION_ID = 'study-reminder';

/** Keeps one daily notification pending while the study reminder is on. */
export function startReminderListeners(
  store: AppStore,
  { lifecycle, logger, notifications }: Services,
): void {
  function writeNotification(): Promise<void> {
    const { language, studyReminder } = store.getState().preferences;
    if (!studyReminder.isEnabled) return notifications.cancelNotification(REMINDER_NOTIFICATION_ID);
    const t = getTranslator(language).getFixedT(null, 'plan');
    return notifications.scheduleNotification(
      {
        id: REMINDER_NOTIFICATION_ID,
        channel: 'study',
        channelName: t('reminder'),
        title: t('reminderTitle'),
        body: t('reminderBody'),
        routeName: 'StudyHome',
      },
      { timeMs: getNextDeliveryMs(studyReminder.time, Date.now()), isDaily: true },
    );
  }

  function syncReminder(): Promise<void> {
    return writeNotification().catch(error => logger.logError('studyReminder.schedule', error));
  }

  // Android repeats every 24 hours, so each visit realigns the reminder with the device's zone.
  function realignReminder(): void {
    if (lifecycle.isInForeground() && store.getState().preferences.studyReminder.isEnabled)
      void syncReminder();
  }

  store.startListening({
    predicate: (_action, { preferences }, { preferences: previous }) =>
      preferences.studyReminder !== previous.studyReminder ||
      (preferences.studyReminder.isEnabled && preferences.language !== previous.language),
    effect: syncReminder,
  });
  lifecycle.addForegroundListener(realignReminder);
  realignReminder();
}
