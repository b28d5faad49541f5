import { useTranslation } from 'react-i18next';
import type { ChallengeEvent } from '../../../../protocol/challengeEvents';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsConnected, selectIsHost } from '../../../store/challenge/challengeSelectors';

/** Reports that this phone, or the host's, has lost its connection. */
export function ConnectionNotice({ lobby }: { lobby: ChallengeEvent<'lobby'> }) {
  const { t } = useTranslation('challenge');
  const isHost = useAppSelector(selectIsHost);
  const isConnected = useAppSelector(selectIsConnected);
  if (!isConnected) {
    return (
      <Notice
        tone="warning"
        icon="wifi-sync"
        title={t('status.disconnected')}
        message={t(isHost ? 'reconnectingHost' : 'reconnectingPlayer')}
      />
    );
  }
  if (lobby.isHostConnected) return null;
  return (
    <Notice
      tone="warning"
      icon="account-clock-outline"
      title={t('hostAwayTitle')}
      message={t('hostAwayMessage')}
    />
  );
}
