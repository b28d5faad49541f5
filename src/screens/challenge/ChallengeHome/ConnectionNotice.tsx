import { Notice } from '../../../components/common/Notice';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectIsConnected, selectIsHost } from '../../../store/challenge/challengeSelectors';
import { CALL_FAILURE_ICONS } from '../../shared/callFailureIcons';
import { StatusLine } from './StatusLine';

function useDisconnection() {
  const { t } = useTranslation('challenge');
  const failure = useIsOnline() ? 'unreachable' : 'offline';
  return {
    icon: CALL_FAILURE_ICONS[failure],
    title: t('status.disconnected'),
    cause: t(`disconnectCause.${failure}`),
  };
}

/** Replaces a question's controls. A notice above them would push an option out of view. */
export function ReconnectingLine() {
  const { icon, title, cause } = useDisconnection();
  return <StatusLine icon={icon} color="warning" text={`${title}. ${cause}`} />;
}

/** Reports that this phone, or the host's, has lost its connection. */
export function ConnectionNotice({ isHostDisconnected }: { isHostDisconnected: boolean }) {
  const { t } = useTranslation('challenge');
  const isHost = useActiveSelector(selectIsHost);
  const isConnected = useActiveSelector(selectIsConnected);
  const { icon, title, cause } = useDisconnection();
  if (!isConnected) {
    const message = `${cause} ${t(isHost ? 'reconnectingHost' : 'reconnectingPlayer')}`;
    return <Notice tone="warning" icon={icon} title={title} message={message} />;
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
