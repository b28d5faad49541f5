import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { LanguageScope } from '../../components/common/LanguageScope';
import { AnswerOptions, type AnswerOptionsProps } from '../../components/quiz/AnswerOptions';
import type { Question } from '../../domain/quiz/question';
import { useQuestionLanguages } from '../../hooks/useQuestionLanguages';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { StudyFigure } from './StudyFigure';

/** A longer prompt is set smaller, to leave room for the options. */
const MAX_HEADING_PROMPT_LENGTH = 64;
const MAX_SPACIOUS_HEADING_PROMPT_LENGTH = 180;

export interface QuestionViewProps extends Omit<AnswerOptionsProps, 'options'> {
  question: Pick<Question, 'promptEn' | 'promptAr' | 'options' | 'figure'>;
}

/** The figure and the prompt, in the language of the enclosing `LanguageScope`. */
export function QuestionPrompt({
  question,
  isSpacious,
}: Pick<QuestionViewProps, 'question' | 'isSpacious'>) {
  const prompt = useLanguage().getText(question, 'prompt');
  const maxHeadingLength = isSpacious
    ? MAX_SPACIOUS_HEADING_PROMPT_LENGTH
    : MAX_HEADING_PROMPT_LENGTH;
  return (
    <>
      {question.figure && <StudyFigure figure={question.figure} />}
      <AppText
        role="heading"
        variant={prompt.length > maxHeadingLength ? 'subheading' : 'heading'}
        style={isSpacious && styles.spaciousPrompt}
      >
        {prompt}
      </AppText>
    </>
  );
}

export function QuestionView({ question, ...optionProps }: QuestionViewProps) {
  const { questionLanguage } = useQuestionLanguages();
  return (
    <LanguageScope language={questionLanguage} style={layout.column}>
      <QuestionPrompt question={question} isSpacious={optionProps.isSpacious} />
      <AnswerOptions options={question.options} {...optionProps} />
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  spaciousPrompt: { paddingVertical: SPACING.md },
});
