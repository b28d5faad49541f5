import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { FigureRow } from '../../../components/common/FigureRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { GRADES, type Grade } from '../../../domain/flashcards/cardSchedule';
import type { ReviewQueue } from '../../../domain/flashcards/reviewQueue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { NewCardLimitRow } from '../shared/NewCardLimitRow';

interface ReviewSummaryProps {
  title: string;
  /** The grades given since the screen opened. */
  grades: readonly Grade[];
  queue: ReviewQueue;
}

export function ReviewSummary({ title, grades, queue }: ReviewSummaryProps) {
  const { nextDueAtMs, startedCount, totalCount } = queue;
  const { t } = useTranslation(['flashcards', 'common']);
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const message =
    nextDueAtMs === undefined
      ? t('limitReached')
      : t('nextReview', { date: formatDate(nextDueAtMs, 'weekdayDate', language) });
  const footer = <Button label={t('common:done')} onPress={navigation.goBack} />;
  const limitSection = startedCount < totalCount && (
    <Section title={t('unseenCount', { unseenCount: totalCount - startedCount })}>
      <NewCardLimitRow />
    </Section>
  );
  const countGrades = (grade: Grade) => grades.filter(givenGrade => givenGrade === grade).length;

  if (grades.length === 0) {
    return (
      <Screen title={title} footer={footer}>
        <EmptyState icon="check-all" title={t('finishedTitle')} message={message} />
        {limitSection}
      </Screen>
    );
  }
  return (
    <ResultScreen
      title={title}
      score={{ correctCount: grades.length - countGrades('again'), totalCount: grades.length }}
      passPercent={0}
      verdict={t('recalled')}
      footer={footer}
    >
      <Section title={t('finishedTitle')}>
        <AppText color="muted">{message}</AppText>
        <FigureRow
          figures={GRADES.map(grade => ({
            label: t(`grade.${grade}`),
            value: String(countGrades(grade)),
          }))}
        />
      </Section>
      {limitSection}
    </ResultScreen>
  );
}
