import { useState } from 'react';
import { Button } from '../../../../components/common/Button';
import { RoundButton } from '../../../../components/common/RoundButton';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { sendChallengeRequest } from '../../../../store/challenge/challengeActions';
import { StageText } from '../../shared/StageText';
import { LockSwitch } from '../lobby/LockSwitch';
import { PlayerList } from '../lobby/PlayerList';
import type { RoundProps } from './roundProps';

export function HostButton({ lobby, round: { index, outcome } }: RoundProps) {
  const { t } = useTranslation(['challenge', 'quiz']);
  const dispatch = useAppDispatch();
  const nextLabel = t(
    index + 1 === lobby.settings.questionCount ? 'quiz:seeResults' : 'quiz:nextQuestion',
  );
  return (
    <Button
      variant={outcome ? undefined : 'outline'}
      label={outcome ? nextLabel : t('reveal')}
      onPress={() =>
        dispatch(sendChallengeRequest(outcome ? { type: 'next', index } : { type: 'reveal' }))
      }
    />
  );
}

export function AnswerCount({ lobby, round }: RoundProps) {
  const { t } = useTranslation('challenge');
  const answerCount =
    round.outcome?.choiceCounts.reduce((sum, choiceCount) => sum + choiceCount) ??
    round.answerCount;
  const playerCount = lobby.players.filter(player => player.status !== 'left').length;
  return (
    <StageText aria-live="polite" variant="label" isCompact>
      {t('answerCount', { answerCount, totalCount: Math.max(answerCount, playerCount) })}
    </StageText>
  );
}

export function PlayersButton({ lobby }: Pick<RoundProps, 'lobby'>) {
  const { t } = useTranslation('challenge');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="account-group-outline"
        variant="header"
        label={t('managePlayers')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={t('managePlayers')} onClose={() => setIsOpen(false)}>
        <LockSwitch isLocked={lobby.isLocked} />
        <PlayerList players={lobby.players} />
      </BottomSheet>
    </>
  );
}
