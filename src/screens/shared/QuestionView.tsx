import { AppText } from '../../components/common/AppText';
import { AnswerOptions, type AnswerOptionsProps } from '../../components/quiz/AnswerOptions';
import type { Question } from '../../domain/quiz/question';
import { useLanguage } from '../../i18n/useLanguage';
import { StudyFigure } from './StudyFigure';

interface QuestionViewProps extends Omit<AnswerOptionsProps, 'options'> {
  question: Omit<Question, 'correctIndex' | 'explainEn' | 'explainAr' | 'citation'>;
}

export function QuestionView({ question, ...optionProps }: QuestionViewProps) {
  const { getText } = useLanguage();
  return (
    <>
      {question.figure && <StudyFigure figure={question.figure} />}
      <AppText role="heading" variant="reading" weight="semibold">
        {getText(question, 'prompt')}
      </AppText>
      <AnswerOptions options={question.options} {...optionProps} />
    </>
  );
}
