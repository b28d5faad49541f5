import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useStore';

export function LateAnswerNotice() {
  const { t } = useTranslation('challenge');
  const questionIndex = useAppSelector(state => state.liveChallenge.lateQuestionIndex);
  if (questionIndex === null) return null;
  return <Notice tone="warning" title={t('answerLate', { position: questionIndex + 1 })} />;
}
