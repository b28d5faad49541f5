import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import type { IconName } from '../../../components/common/Icon';
import { Screen } from '../../../components/common/Screen';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { clearChallenge, type ChallengeFailure } from '../../../store/challenge/challengeActions';
import { selectIsHost } from '../../../store/challenge/challengeSelectors';
import { ExitButton } from './ExitButton';

const INTERRUPTION_ICONS = {
  removed: 'account-remove-outline',
  host_left: 'account-off-outline',
  server_restarted: 'restart-alert',
  challenge_ended: 'flag-checkered',
  expired: 'timer-sand-complete',
} satisfies Partial<Record<ChallengeFailure, IconName>>;

/** A failure that ends a challenge which the user had entered. */
type Interruption = keyof typeof INTERRUPTION_ICONS;

export function isInterruption(failure: ChallengeFailure | null): failure is Interruption {
  return failure !== null && failure in INTERRUPTION_ICONS;
}

export function InterruptedStage({ interruption }: { interruption: Interruption }) {
  const { t } = useTranslation(['challenge', 'common']);
  const dispatch = useAppDispatch();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={INTERRUPTION_ICONS[interruption]}
        title={t(`interrupted.${interruption}.title`)}
        message={t(`interrupted.${interruption}.message`)}
      >
        <Button label={t('common:done')} onPress={() => dispatch(clearChallenge())} />
      </EmptyState>
    </Screen>
  );
}

export function NoServerStage() {
  const { t } = useTranslation('challenge');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="account-group-outline"
        title={t('noServerTitle')}
        message={t('noServerMessage')}
      />
    </Screen>
  );
}

/** Shown after a restart of the app, until the server has sent the state of the challenge. */
export function ResumingStage() {
  const { t } = useTranslation('challenge');
  const isHost = useActiveSelector(selectIsHost);
  return (
    <Screen title={t('title')} actions={<ExitButton />}>
      <EmptyState
        title={t('status.disconnected')}
        message={t(isHost ? 'reconnectingHost' : 'reconnectingPlayer')}
      />
    </Screen>
  );
}
