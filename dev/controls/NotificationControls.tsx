import { useEffect, useReducer } from 'react';
import { formatDate } from '../../src/i18n/formatDate';
import type { NotificationPermission } from '../../src/services/notifications/Notifications';
import type { PreviewServices } from '../preview/createPreviewServices';

const REFRESH_INTERVAL_MS = 500;
const PERMISSIONS: NotificationPermission[] = ['granted', 'denied', 'blocked'];
const PERMISSION_FIELDS = [
  { name: 'permission', label: 'Notification permission' },
  { name: 'promptAnswer', label: 'Answer to the notification prompt' },
] as const;

export function NotificationControls({ notifications, watchRuntime }: PreviewServices) {
  const { state } = notifications;
  const [, refreshView] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(refreshView, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <fieldset>
      <legend>Notifications</legend>
      {PERMISSION_FIELDS.map(({ name, label }) => (
        <label key={name}>
          {label}{' '}
          <select
            value={state[name]}
            onChange={event => {
              state[name] = event.target.value as NotificationPermission;
              refreshView();
            }}
          >
            {PERMISSIONS.map(permission => (
              <option key={permission}>{permission}</option>
            ))}
          </select>
        </label>
      ))}
      <p>Foreground service: {watchRuntime.state.serviceNotification?.title ?? 'stopped'}</p>
      {[...state.shown.values()].map(({ id, title, body, actionLabel }) => (
        <p key={id}>
          Shown: <b>{title}</b> {body}{' '}
          <button onClick={() => notifications.pressNotification(id)}>Press</button>{' '}
          {actionLabel && (
            <button onClick={() => notifications.pressNotification(id, 'action')}>
              {actionLabel}
            </button>
          )}
        </p>
      ))}
      {[...state.pending.values()].map(({ id, title, timeMs, isDaily }) => (
        <p key={id}>
          Pending {isDaily ? 'daily from' : 'for'} {formatDate(timeMs, 'dateTime', 'en')}:{' '}
          <b>{title}</b>{' '}
          <button onClick={() => notifications.deliverNotification(id)}>Deliver now</button>
        </p>
      ))}
    </fieldset>
  );
}
