import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';

interface NotificationPromptProps {
  isVisible: boolean;
  /** What the feature uses notifications for. */
  purpose: string;
  onClose(): void;
}

/** Explains the permission, then shows the system's prompt, which iOS allows only once. */
export function NotificationPrompt({ isVisible, purpose, onClose }: NotificationPromptProps) {
  const { t } = useTranslation(['notifications', 'location']);
  const { notifications } = useServices();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="bell-ring-outline"
      title={t('promptTitle')}
      message={purpose}
      confirmLabel={t('location:prompt.continue')}
      cancelLabel={t('location:prompt.notNow')}
      onConfirm={() => {
        onClose();
        void notifications.requestPermission();
      }}
      onCancel={onClose}
    />
  );
}
