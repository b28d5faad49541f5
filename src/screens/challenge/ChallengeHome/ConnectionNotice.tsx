import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsConnected, selectIsHost } from '../../../store/challenge/challengeSelectors';

/** Reports that this phone, or the host's, has lost its connection. */
export function ConnectionNotice({ isHostDisconnected }: { isHostDisconnected: boolean }) {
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
  if (!isHostDisconnected) return null;
  return (
    <Notice
      tone="warning"
      icon="account-clock-outline"
      title={t('hostAwayTitle')}
      message={t('hostAwayMessage')}
    />
  );
}
