import { Notice } from '../../../components/common/Notice';
import {
  countExamPassAnswers,
  countExamQuestions,
  hasSectionMarks,
  type ExamFormat,
} from '../../../domain/quiz/examFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** What passing takes, if one percentage does not say it, and what `format` leaves out. */
export function ExamConditions({ format }: { format: ExamFormat }) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  return (
    <>
      {hasSectionMarks(format) && (
        <Notice
          icon="format-list-checks"
          title={t('everySection')}
          message={t('everySectionMessage', {
            passCount: countExamPassAnswers(format),
            totalCount: countExamQuestions(format),
          })}
        />
      )}
      {format.omission && (
        <Notice
          icon="book-remove-outline"
          title={t('omission')}
          message={getText(format.omission, 'text')}
        />
      )}
    </>
  );
}
