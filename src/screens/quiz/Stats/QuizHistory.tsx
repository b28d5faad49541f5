import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import type { QuizSession } from '../../../domain/progress/quizSession';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectQuizSessions } from '../../../store/progress/progressSelectors';
import { useQuizTitle } from '../shared/useQuizTitle';

const PAGE_SIZE = 10;

function SessionRow({ session }: { session: QuizSession }) {
  const { id, config, correctCount, totalCount, isPassed } = session;
  const { t } = useTranslation('result');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const isReviewable = useAppSelector(state => id in state.quizzes);
  const fraction = correctCount / totalCount;
  const details = [
    formatDate(session.finishedAtMs, 'dateTime', language),
    `${correctCount}/${totalCount}`,
  ];
  if (isPassed !== null) details.push(t(isPassed ? 'outcome.exam.passed' : 'outcome.exam.failed'));

  return (
    <ListRow
      title={useQuizTitle(config)}
      subtitle={details.join(' · ')}
      trailing={
        <Pill
          label={formatPercent(fraction)}
          tone={(isPassed ?? fraction >= TARGET_ACCURACY) ? 'success' : 'warning'}
        />
      }
      onPress={isReviewable ? () => navigation.navigate('QuizResult', { quizId: id }) : undefined}
    />
  );
}

export function QuizHistory() {
  const { t } = useTranslation('stats');
  const sessions = useAppSelector(selectQuizSessions);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('history')}>
      {sessions.length === 0 && (
        <Notice
          tone="neutral"
          icon="history"
          title={t('noHistoryTitle')}
          message={t('noHistoryMessage')}
        />
      )}
      <ListGroup>
        {sessions.slice(0, shownCount).map(session => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListGroup>
      {sessions.length > shownCount && (
        <Button
          variant="text"
          label={t('showEarlier')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
