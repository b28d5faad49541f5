import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsConnected, selectIsHost } from '../../../store/challenge/challengeSelectors';
import { CALL_FAILURE_ICONS } from '../../shared/callFailureIcons';

/** Reports that this phone, or the host's, has lost its connection. */
export function ConnectionNotice({ isHostDisconnected }: { isHostDisconnected: boolean }) {
  const { t } = useTranslation('challenge');
  const isHost = useAppSelector(selectIsHost);
  const isConnected = useAppSelector(selectIsConnected);
  const failure = useIsOnline() ? 'unreachable' : 'offline';
  if (!isConnected) {
    return (
      <Notice
        tone="warning"
        icon={CALL_FAILURE_ICONS[failure]}
        title={t('status.disconnected')}
        message={t(isHost ? 'reconnectingHost' : 'reconnectingPlayer', {
          cause: t(`disconnectCause.${failure}`),
        })}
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
