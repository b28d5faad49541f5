import { useState } from 'react';
import { Button } from '../../../../components/common/Button';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { useTranslation } from '../../../../i18n/useTranslation';

const BUTTON_ICONS = { discard: undefined, delete: 'trash-can-outline', stop: 'close' } as const;

interface DestructiveButtonProps {
  action: 'discard' | 'delete' | 'stop';
  onConfirm(): void;
}

export function DestructiveButton({ action, onConfirm }: DestructiveButtonProps) {
  const { t } = useTranslation('passages');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t(action)}
        icon={BUTTON_ICONS[action]}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon={action === 'stop' ? 'navigation-outline' : 'trash-can-outline'}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
