import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOpenQuizzes } from '../../../store/quiz/quizSelectors';
import { OpenQuizCard } from './OpenQuizCard';

export function OpenQuizList() {
  const { t } = useTranslation('quiz');
  const quizzes = useAppSelector(selectOpenQuizzes);
  if (quizzes.length === 0) return null;
  return (
    <Section title={t('inProgress')}>
      {quizzes.map(quiz => (
        <OpenQuizCard key={quiz.id} quiz={quiz} />
      ))}
    </Section>
  );
}
