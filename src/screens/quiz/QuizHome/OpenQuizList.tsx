import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { selectPendingQuizzes } from '../../../store/quiz/quizSelectors';
import { OpenQuizCard } from './OpenQuizCard';

export function OpenQuizList() {
  const { t } = useTranslation('quiz');
  const quizzes = useActiveSelector(selectPendingQuizzes);
  if (quizzes.length === 0) return null;
  return (
    <Section title={t('inProgress')}>
      {quizzes.map(quiz => (
        <OpenQuizCard key={quiz.id} quiz={quiz} />
      ))}
    </Section>
  );
}
