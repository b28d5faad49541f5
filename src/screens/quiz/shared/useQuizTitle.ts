import { useTranslation } from 'react-i18next';
import { examFormatCatalog } from '../../../catalog/questions';
import type { QuizConfig } from '../../../domain/quiz/quiz';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { useLanguage } from '../../../i18n/useLanguage';

export function useQuizTitle(config: QuizConfig): string {
  const { t } = useTranslation('quiz');
  const { language, getText } = useLanguage();
  switch (config.mode) {
    case 'category':
      return t(`category.${config.category}`);
    case 'rule':
      return formatCitation(config, language);
    case 'exam':
      return getText(examFormatCatalog.getById(config.formatId), 'name');
    default:
      return t(`mode.${config.mode}`);
  }
}
