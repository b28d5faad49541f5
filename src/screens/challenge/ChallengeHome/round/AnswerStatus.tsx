import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StatusLine } from '../StatusLine';
import type { RoundProps } from './roundProps';

export function AnswerStatus({ lobby, round }: RoundProps) {
  const { t } = useTranslation('challenge');
  const lateQuestionIndex = useActiveSelector(state => state.liveChallenge.lateQuestionIndex);
  // An open question runs without the host.
  if (round.outcome && !lobby.isHostConnected)
    return <StatusLine icon="account-clock-outline" color="warning" text={t('hostAwayStatus')} />;
  if (lateQuestionIndex !== null && (round.outcome || round.choice === null)) {
    const text = t('answerLate', { position: lateQuestionIndex + 1 });
    return <StatusLine icon="alert" color="warning" text={text} />;
  }
  if (round.outcome) return <StatusLine icon="timer-sand" text={t('waitingForHost')} />;
  if (round.isSpectator) return <StatusLine icon="eye-outline" text={t('spectating')} />;
  if (round.choice === null) return <StatusLine icon="gesture-tap" text={t('answerPrompt')} />;
  if (!round.isChoiceConfirmed) return <StatusLine icon="sync" text={t('answerSending')} />;
  return <StatusLine icon="check-all" color="primary" text={t('answerReceived')} />;
}
