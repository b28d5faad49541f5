import { useState } from 'react';
import { Button } from '../../../../components/common/Button';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { discardDraft } from '../../../../store/drafts/draftsSlice';
import { deleteSights } from '../../../../store/sights/sightLogSlice';
import { getSightDraftIds } from './sightDrafts';

interface DeleteSightsButtonProps {
  label: string;
  sightIds: string[];
  onDeleted?(): void;
}

export function DeleteSightsButton({ label, sightIds, onDeleted }: DeleteSightsButtonProps) {
  const { t } = useTranslation('starFix');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    dispatch(deleteSights(sightIds));
    for (const sightId of sightIds) dispatch(discardDraft(getSightDraftIds(sightId).root));
    onDeleted?.();
  }

  return (
    <>
      <Button
        variant="text"
        icon="delete-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title={label}
        message={t('delete.message')}
        confirmLabel={t('delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
