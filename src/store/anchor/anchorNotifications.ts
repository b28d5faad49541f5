import { getTranslator } from '../../i18n/getTranslator';
import type { AppNotification } from '../../services/notifications/Notifications';
import type { RootState } from '../rootReducer';
import type { AlarmKind } from './anchorSelectors';

export const ALARM_NOTIFICATION_ID = 'anchor-alarm';
export const STOPPED_NOTIFICATION_ID = 'anchor-stopped';
const SERVICE_NOTIFICATION_ID = 'anchor-service';

export function buildAnchorNotification(
  state: RootState,
  kind: AlarmKind | 'service' | 'stopped',
): AppNotification {
  const t = getTranslator(state.preferences.language).getFixedT(null, 'anchorAlarm');
  const channel = kind === 'service' ? 'status' : 'alarm';
  const content: Omit<AppNotification, 'id'> = {
    channel,
    channelName: t(`channel.${channel}`),
    title: t(`${kind}.title`),
    body: t(`${kind}.message`),
    routeName: 'AnchorWatch',
  };
  if (kind === 'service') return { ...content, id: SERVICE_NOTIFICATION_ID };
  if (kind === 'stopped') return { ...content, id: STOPPED_NOTIFICATION_ID };
  return { ...content, id: ALARM_NOTIFICATION_ID, actionLabel: t('silence') };
}
