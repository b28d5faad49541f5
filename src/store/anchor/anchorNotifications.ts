import { getTranslator } from '../../i18n/getTranslator';
import type { AppNotification } from '../../services/notifications/Notifications';
import type { RootState } from '../rootReducer';
import type { AlarmKind } from './anchorSelectors';

export const ALARM_NOTIFICATION_ID = 'anchor-alarm';

/** The notifications of `WatchRuntime`, which have no action. */
const RUNTIME_CHANNELS = {
  service: 'status',
  checkService: 'status',
  stopped: 'alarm',
  checkStopped: 'alarm',
} as const;

type RuntimeKind = keyof typeof RUNTIME_CHANNELS;

function isRuntimeKind(kind: string): kind is RuntimeKind {
  return kind in RUNTIME_CHANNELS;
}

export function buildAnchorNotification(
  state: RootState,
  kind: AlarmKind | RuntimeKind,
): AppNotification {
  const t = getTranslator(state.preferences.language).getFixedT(null, 'anchorAlarm');
  const channel = isRuntimeKind(kind) ? RUNTIME_CHANNELS[kind] : 'alarm';
  const content: Omit<AppNotification, 'id'> = {
    channel,
    channelName: t(`channel.${channel}`),
    title: t(`${kind}.title`),
    body: t(`${kind}.message`),
    routeName: 'AnchorWatch',
  };
  if (isRuntimeKind(kind)) return { ...content, id: `anchor-${kind}` };
  return { ...content, id: ALARM_NOTIFICATION_ID, actionLabel: t('silence') };
}
