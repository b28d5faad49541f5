import { useState } from 'react';
import { RoundButton } from '../../../components/common/RoundButton';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { sendChallengeRequest } from '../../../store/challenge/challengeActions';
import { selectIsConnected, selectIsHost } from '../../../store/challenge/challengeSelectors';
import { leaveChallenge } from '../../../store/challenge/playChallenge';

/** Leaves the challenge or, for the host, ends it. */
export function ExitButton() {
  const { t } = useTranslation('challenge');
  const dispatch = useAppDispatch();
  const role = useActiveSelector(selectIsHost) ? 'host' : 'player';
  const isConnected = useActiveSelector(selectIsConnected);
  const isStarted = useActiveSelector(state => state.liveChallenge.round !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const icon = role === 'host' ? 'stop-circle-outline' : 'exit-to-app';

  function exitChallenge() {
    setIsConfirming(false);
    const canShowResults = role === 'host' && isStarted && isConnected;
    if (canShowResults) dispatch(sendChallengeRequest({ type: 'end' }));
    else dispatch(leaveChallenge());
  }

  return (
    <>
      <RoundButton
        icon={icon}
        variant="header"
        label={t(`exit.${role}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon={icon}
        title={t(`exit.${role}.title`)}
        message={t(
          role === 'host' && !isConnected ? 'exit.host.offlineMessage' : `exit.${role}.message`,
        )}
        confirmLabel={t(`exit.${role}.confirm`)}
        onConfirm={exitChallenge}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
