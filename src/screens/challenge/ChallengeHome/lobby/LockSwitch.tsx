import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { sendChallengeRequest } from '../../../../store/challenge/challengeActions';

export function LockSwitch({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation('challenge');
  const dispatch = useAppDispatch();
  return (
    <ListGroup>
      <SwitchRow
        leading={<Badge icon={isLocked ? 'lock-outline' : 'lock-open-variant-outline'} />}
        title={t('lock')}
        subtitle={t('lockHint')}
        isOn={isLocked}
        onChange={isOn => dispatch(sendChallengeRequest({ type: 'lock', isLocked: isOn }))}
      />
    </ListGroup>
  );
}
