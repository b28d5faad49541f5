import { examFormatCatalog } from '../../../catalog/questions';
import type { QuizConfig } from '../../../domain/quiz/quiz';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTopicNames } from '../../shared/questionPicker/useTopicNames';

export function useQuizTitle(config: QuizConfig): string {
  const { t } = useTranslation('quiz');
  const { language, getText } = useLanguage();
  const getTopicNames = useTopicNames();
  switch (config.mode) {
    case 'category':
      return t(`category.${config.category}`);
    case 'rule':
      return formatCitation(config, language);
    case 'custom': {
      const [topic, secondTopic] = config.selection.topics;
      return topic && !secondTopic ? getTopicNames(topic).shortName : t('mode.custom');
    }
    case 'exam':
      return getText(examFormatCatalog.getById(config.formatId), 'name');
    default:
      return t(`mode.${config.mode}`);
  }
}
