import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';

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
