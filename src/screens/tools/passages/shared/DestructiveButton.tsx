import { useState } from 'react';
import { Button } from '../../../../components/common/Button';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { useTranslation } from '../../../../i18n/useTranslation';

interface DestructiveButtonProps {
  action: 'discard' | 'delete' | 'stop';
  onConfirm(): void;
}

export function DestructiveButton({ action, onConfirm }: DestructiveButtonProps) {
  const { t } = useTranslation('passages');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t(action)} variant="text" onPress={() => setIsConfirming(true)} />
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
