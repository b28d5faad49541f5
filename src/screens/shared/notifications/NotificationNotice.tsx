import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import type { NotificationChannel } from '../../../services/notifications/Notifications';
import { NotificationPrompt } from './NotificationPrompt';

interface NotificationNoticeProps {
  channel: NotificationChannel;
  /** What the feature uses notifications for. */
  purpose: string;
}

/** Offers the remedy while `channel` is not permitted, and renders nothing otherwise. */
export function NotificationNotice({ channel, purpose }: NotificationNoticeProps) {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const permission = useNotificationPermission(channel);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Notice tone="warning" icon="bell-off" title={t('off')} message={purpose}>
      {permission === 'denied' ? (
        <Button variant="outline" label={t('allow')} onPress={() => setIsPromptVisible(true)} />
      ) : (
        <Button
          variant="outline"
          label={t('openSettings')}
          onPress={() => notifications.openSettings()}
        />
      )}
      <NotificationPrompt
        isVisible={isPromptVisible}
        purpose={purpose}
        onClose={() => setIsPromptVisible(false)}
      />
    </Notice>
  );
}
