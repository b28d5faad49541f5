import { Button } from '../../../components/common/Button';
import type { Category } from '../../../domain/category';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { createCitationQuizConfig } from './createCitationQuizConfig';

export function CitationQuizButton({
  citation,
  category,
}: {
  citation: string;
  category: Category;
}) {
  const { t } = useTranslation('quiz');
  const startQuiz = useStartQuiz();
  return (
    <Button
      variant="outline"
      icon="head-question-outline"
      label={t('quizMe')}
      onPress={() => startQuiz(createCitationQuizConfig(citation, category))}
    />
  );
}
