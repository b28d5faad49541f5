import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { sendChallengeRequest } from '../../../../store/challenge/challengeActions';
import { selectIsConnected } from '../../../../store/challenge/challengeSelectors';
import { StatusLine } from '../StatusLine';
import type { RoundProps } from './roundProps';

export function HostRoundControls({ lobby, round }: RoundProps) {
  const { index, answerCount, outcome } = round;
  const { t } = useTranslation(['challenge', 'quiz']);
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);

  if (outcome) {
    const isLastQuestion = index + 1 === lobby.settings.questionCount;
    return (
      <Button
        label={t(isLastQuestion ? 'quiz:seeResults' : 'quiz:nextQuestion')}
        isDisabled={!isConnected}
        onPress={() => dispatch(sendChallengeRequest({ type: 'next', index }))}
      />
    );
  }

  const playerCount = lobby.players.filter(player => player.status !== 'left').length;
  return (
    <>
      <StatusLine
        icon="account-check-outline"
        color="text"
        text={t('answerCount', {
          answerCount,
          totalCount: Math.max(answerCount, playerCount),
        })}
      />
      <Button
        variant="outline"
        label={t('reveal')}
        isDisabled={!isConnected}
        onPress={() => dispatch(sendChallengeRequest({ type: 'reveal' }))}
      />
    </>
  );
}
