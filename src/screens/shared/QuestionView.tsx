import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { LanguageScope } from '../../components/common/LanguageScope';
import { AnswerOptions, type AnswerOptionsProps } from '../../components/quiz/AnswerOptions';
import { getLocalizedText } from '../../domain/language';
import type { Question } from '../../domain/quiz/question';
import { useQuestionLanguages } from '../../hooks/useQuestionLanguages';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { StudyFigure } from './StudyFigure';

/** A longer prompt is set smaller, to leave room for the options. */
const MAX_HEADING_PROMPT_LENGTH = 64;
const MAX_SPACIOUS_HEADING_PROMPT_LENGTH = 180;

export interface QuestionViewProps extends Omit<AnswerOptionsProps, 'options'> {
  question: Pick<Question, 'promptEn' | 'promptAr' | 'options' | 'figure'>;
  /** For a question that has a tall page to itself. */
  isSpacious?: boolean;
}

export function QuestionView({ question, isSpacious, ...optionProps }: QuestionViewProps) {
  const { questionLanguage } = useQuestionLanguages();
  const prompt = getLocalizedText(question, 'prompt', questionLanguage);
  const maxHeadingLength = isSpacious
    ? MAX_SPACIOUS_HEADING_PROMPT_LENGTH
    : MAX_HEADING_PROMPT_LENGTH;
  return (
    <LanguageScope language={questionLanguage} style={layout.column}>
      {question.figure && <StudyFigure figure={question.figure} />}
      <AppText
        role="heading"
        variant={prompt.length > maxHeadingLength ? 'subheading' : 'heading'}
        style={isSpacious && styles.spaciousPrompt}
      >
        {prompt}
      </AppText>
      <AnswerOptions options={question.options} {...optionProps} />
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  spaciousPrompt: { paddingVertical: SPACING.md },
});
