import { useTranslation } from 'react-i18next';
import { StatusLine } from '../StatusLine';
import type { RoundProps } from './roundProps';

export function AnswerStatus({ round }: Pick<RoundProps, 'round'>) {
  const { t } = useTranslation('challenge');
  if (round.outcome) return <StatusLine icon="timer-sand" text={t('waitingForHost')} />;
  if (round.isSpectator) return <StatusLine icon="eye-outline" text={t('spectating')} />;
  if (round.choice === null) return <StatusLine icon="gesture-tap" text={t('answerPrompt')} />;
  if (!round.isChoiceConfirmed) return <StatusLine icon="sync" text={t('answerSending')} />;
  return <StatusLine icon="check-all" color="primary" text={t('answerReceived')} />;
}
