import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Section } from '../../../components/common/Section';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectPendingQuizzes } from '../../../store/quiz/quizSelectors';
import { OpenQuizCard } from './OpenQuizCard';

const COLLAPSED_QUIZ_COUNT = 3;

export function OpenQuizList() {
  const { t } = useTranslation('quiz');
  const quizzes = useActiveSelector(selectPendingQuizzes);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownQuizzes = isExpanded ? quizzes : quizzes.slice(0, COLLAPSED_QUIZ_COUNT);
  if (quizzes.length === 0) return null;
  return (
    <Section title={t('inProgress')}>
      {shownQuizzes.map(quiz => (
        <OpenQuizCard key={quiz.id} quiz={quiz} />
      ))}
      {shownQuizzes.length < quizzes.length && (
        <Button
          variant="text"
          label={t('showAllOpen', { quizCount: quizzes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
