import { useState } from 'react';
import { RoundButton } from '../../../components/common/RoundButton';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import type { OralKind } from '../../../domain/oral/oralSession';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { finishOral } from '../../../store/oral/playOral';

export function EndOralButton({ kind }: { kind: OralKind }) {
  const { t } = useTranslation('oral');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RoundButton
        icon="stop-circle-outline"
        variant="header"
        label={t('end')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="stop-circle-outline"
        title={t('endTitle')}
        message={t(`endMessage.${kind}`)}
        confirmLabel={t('endConfirm')}
        onConfirm={() => dispatch(finishOral(kind))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
