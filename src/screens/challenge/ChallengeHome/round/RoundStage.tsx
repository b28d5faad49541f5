import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/common/Badge';
import { Disclosure } from '../../../../components/common/Disclosure';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { SECOND_MS } from '../../../../domain/time';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { selectIsHost } from '../../../../store/challenge/challengeSelectors';
import { answerChallengeQuestion } from '../../../../store/challenge/playChallenge';
import { QuestionExplanation } from '../../../shared/QuestionExplanation';
import { QuestionView } from '../../../shared/QuestionView';
import { ConnectionNotice } from '../ConnectionNotice';
import { ExitButton } from '../ExitButton';
import { Leaderboard } from '../Leaderboard';
import { LockSwitch } from '../lobby/LockSwitch';
import { PlayerList } from '../lobby/PlayerList';
import { OwnStanding } from '../OwnStanding';
import { AnswerSpread } from './AnswerSpread';
import { AnswerStatus } from './AnswerStatus';
import { HostRoundControls } from './HostRoundControls';
import type { RoundProps } from './roundProps';
import { TimeBar } from './TimeBar';

export function RoundStage({ lobby, round }: RoundProps) {
  const { index, question, optionOrder, deadlineMs, isChoiceConfirmed, outcome } = round;
  const { t } = useTranslation(['challenge', 'quiz']);
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isHost = useAppSelector(selectIsHost);
  const canAnswer = !isHost && !outcome && round.choice === null;
  const isChoiceLate = outcome !== null && round.choice !== null && !isChoiceConfirmed;
  const choice = isChoiceLate ? null : round.choice;

  // A player who is still reading the previous question's rule would otherwise miss this question.
  useEffect(() => {
    if (!navigation.isFocused()) navigation.popTo('ChallengeHome');
  }, [index, navigation]);

  function chooseOption(optionIndex: number) {
    haptics.playFeedback('selection');
    dispatch(answerChallengeQuestion(optionIndex));
  }

  return (
    <Screen
      title={t('quiz:questionPosition', {
        position: index + 1,
        totalCount: lobby.settings.questionCount,
      })}
      subtitle={t('labelledCode', { code: lobby.code })}
      actions={<ExitButton />}
      headerContent={
        outcome ? (
          <OwnStanding standings={outcome.players} showsLatestPoints />
        ) : (
          <TimeBar
            deadlineMs={deadlineMs}
            durationMs={lobby.settings.secondsPerQuestion * SECOND_MS}
          />
        )
      }
      footer={
        <>
          {/* An open question runs without the host, and the notice would hide its options. */}
          <ConnectionNotice isHostDisconnected={!lobby.isHostConnected && outcome !== null} />
          {isChoiceLate && <Notice tone="warning" title={t('answerLate')} />}
          {isHost ? (
            <HostRoundControls lobby={lobby} round={round} />
          ) : (
            <AnswerStatus round={round} />
          )}
        </>
      }
    >
      <QuestionView
        question={question}
        optionOrder={optionOrder}
        choice={choice}
        correctIndexes={outcome ? [outcome.correctIndex] : undefined}
        onChoose={canAnswer ? chooseOption : undefined}
      />
      {outcome && (
        <>
          <AnswerSpread outcome={outcome} optionOrder={optionOrder} />
          <QuestionExplanation question={outcome} choice={isHost ? undefined : choice} />
          <Leaderboard standings={outcome.players} questionCount={index + 1} showsLatestPoints />
        </>
      )}
      {isHost && (
        <ListGroup>
          <Disclosure title={t('managePlayers')} leading={<Badge icon="account-group-outline" />}>
            <LockSwitch isLocked={lobby.isLocked} />
            <PlayerList players={lobby.players} />
          </Disclosure>
        </ListGroup>
      )}
    </Screen>
  );
}
