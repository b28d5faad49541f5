import { AppText } from '../../components/common/AppText';
import { LanguageScope } from '../../components/common/LanguageScope';
import { AnswerOptions, type AnswerOptionsProps } from '../../components/quiz/AnswerOptions';
import { getLocalizedText } from '../../domain/language';
import type { Question } from '../../domain/quiz/question';
import { useQuestionLanguages } from '../../hooks/useQuestionLanguages';
import { layout } from '../../styles/layout';
import { StudyFigure } from './StudyFigure';

/** A longer prompt is set smaller, to leave room for the options. */
const MAX_HEADING_PROMPT_LENGTH = 64;

export interface QuestionViewProps extends Omit<AnswerOptionsProps, 'options'> {
  question: Pick<Question, 'promptEn' | 'promptAr' | 'options' | 'figure'>;
}

export function QuestionView({ question, ...optionProps }: QuestionViewProps) {
  const { questionLanguage } = useQuestionLanguages();
  const prompt = getLocalizedText(question, 'prompt', questionLanguage);
  return (
    <LanguageScope language={questionLanguage} style={layout.column}>
      {question.figure && <StudyFigure figure={question.figure} />}
      <AppText
        role="heading"
        variant={prompt.length > MAX_HEADING_PROMPT_LENGTH ? 'subheading' : 'heading'}
      >
        {prompt}
      </AppText>
      <AnswerOptions options={question.options} {...optionProps} />
    </LanguageScope>
  );
}
