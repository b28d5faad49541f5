import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useFallibleAction } from '../../../hooks/useFallibleAction';

interface ShareButtonProps {
  label: string;
  onShare(): Promise<void>;
}

export function ShareButton({ label, onShare }: ShareButtonProps) {
  const { t } = useTranslation('challenge');
  const { hasFailed, runAction } = useFallibleAction('challenge.share');
  return (
    <>
      {hasFailed && <Notice tone="danger" title={t('shareFailed')} />}
      <Button
        variant="outline"
        icon="share-variant-outline"
        label={label}
        onPress={() => runAction(onShare)}
      />
    </>
  );
}
