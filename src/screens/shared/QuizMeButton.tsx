import { RoundButton } from '../../components/common/RoundButton';
import { useTranslation } from '../../i18n/useTranslation';

/** The header action that tests the reader on the page in view. */
export function QuizMeButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('quiz');
  return (
    <RoundButton
      variant="header"
      icon="head-question-outline"
      label={t('quizMe')}
      onPress={onPress}
    />
  );
}
