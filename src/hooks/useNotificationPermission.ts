import { useCallback } from 'react';
import type { NotificationChannel } from '../services/notifications/Notifications';
import { usePolledValue } from './usePolledValue';
import { useServices } from './useServices';

export function useNotificationPermission(channel: NotificationChannel) {
  const { notifications } = useServices();
  return usePolledValue(
    'notifications.checkPermission',
    useCallback(() => notifications.checkPermission(channel), [channel, notifications]),
  );
}
