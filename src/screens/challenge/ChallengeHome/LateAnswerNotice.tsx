import { Notice } from '../../../components/common/Notice';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useTranslation } from '../../../i18n/useTranslation';

export function LateAnswerNotice() {
  const { t } = useTranslation('challenge');
  const questionIndex = useActiveSelector(state => state.liveChallenge.lateQuestionIndex);
  if (questionIndex === null) return null;
  return <Notice tone="warning" title={t('answerLate', { position: questionIndex + 1 })} />;
}
