import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { Question } from '../../domain/quiz/question';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { CitationLink } from './CitationLink';

interface QuestionExplanationProps {
  question: Pick<Question, 'correctIndex' | 'explainEn' | 'explainAr' | 'citation'>;
  /** Null if the question was not answered; absent for someone who was not asked, such as a host. */
  choice?: number | null;
}

export function getVerdict({ question, choice }: QuestionExplanationProps) {
  if (choice === undefined) return { key: 'explanation', color: 'text' } as const;
  if (choice === null) return { key: 'verdict.unanswered', color: 'warning' } as const;
  if (choice === question.correctIndex)
    return { key: 'verdict.correct', color: 'success' } as const;
  return { key: 'verdict.wrong', color: 'danger' } as const;
}

export function QuestionExplanation(props: QuestionExplanationProps) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  const verdict = getVerdict(props);
  return (
    <Card aria-live="polite" style={layout.tightColumn}>
      <AppText variant="subheading" color={verdict.color}>
        {t(verdict.key)}
      </AppText>
      <AppText>{getText(props.question, 'explain')}</AppText>
      <CitationLink citation={props.question.citation} />
    </Card>
  );
}
