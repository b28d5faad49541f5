import { StyleSheet, View } from 'react-native';
import { TextSpan } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { getLocalizedText } from '../../../../domain/language';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useQuestionLanguages } from '../../../../hooks/useQuestionLanguages';
import { selectIsHost } from '../../../../store/challenge/challengeSelectors';
import {
  QuestionExplanation,
  useSourceLink,
  type Explanation,
} from '../../../shared/QuestionExplanation';
import { StageText } from '../../shared/StageText';
import { useStage } from '../../shared/useStage';
import { getCountedChoice, type RoundProps } from './roundProps';

/** A prompt up to this length is set larger when nothing else needs the room. */
const MAX_TITLE_PROMPT_LENGTH = 150;

export function RoundPrompt({ round: { question, outcome } }: Pick<RoundProps, 'round'>) {
  const { questionLanguage } = useQuestionLanguages();
  const { isNarrow, isLandscape } = useStage();
  const prompt = getLocalizedText(question, 'prompt', questionLanguage);
  const isLarge = !outcome && prompt.length <= MAX_TITLE_PROMPT_LENGTH;
  const textOnlyVariant = isLarge ? 'title' : 'heading';
  const isSmall = question.figure || isNarrow || (outcome && !isLandscape);
  return (
    <LanguageScope language={questionLanguage} style={!question.figure && styles.lonePrompt}>
      <StageText
        role="heading"
        variant={isSmall ? 'subheading' : textOnlyVariant}
        weight="semibold"
      >
        {prompt}
      </StageText>
    </LanguageScope>
  );
}

function ProjectedExplanation({ explanation }: { explanation: Explanation }) {
  const { answerLanguage } = useQuestionLanguages();
  const link = useSourceLink(explanation);
  return (
    <Card aria-live="polite">
      <View>
        <StageText variant="label" color="muted">
          {link ? (
            <TextSpan role="link" color="primary" onPress={link.onPress}>
              {link.label}
            </TextSpan>
          ) : (
            explanation.citation
          )}
        </StageText>
        <LanguageScope language={answerLanguage}>
          <StageText variant="label" weight="regular">
            {getLocalizedText(explanation, 'explain', answerLanguage)}
          </StageText>
        </LanguageScope>
      </View>
    </Card>
  );
}

/** The explanation of a closed question: for a player, under their verdict. */
export function RoundExplanation({ round }: Pick<RoundProps, 'round'>) {
  const isHost = useActiveSelector(selectIsHost);
  if (!round.outcome) return null;
  if (isHost) return <ProjectedExplanation explanation={round.outcome} />;
  return <QuestionExplanation question={round.outcome} choice={getCountedChoice(round)} />;
}

const styles = StyleSheet.create({
  lonePrompt: { flexGrow: 2, justifyContent: 'center' },
});
