import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import {
  type ChallengeResults,
  type QuestionResult,
} from '../../../../domain/challenge/challengeResults';
import { findCommonMistake } from '../../../../domain/challenge/classReport';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { CitationLink } from '../../../shared/CitationLink';
import { StudyFigure } from '../../../shared/StudyFigure';
import { AnswerLine } from '../AnswerLine';

export function MissedQuestionCard({
  results,
  question,
}: {
  results: ChallengeResults;
  question: QuestionResult;
}) {
  const { correctCount, totalCount, citation } = question;
  const { t } = useTranslation('challenge');
  const { getText } = useLanguage();
  const missCount = totalCount - correctCount;
  const mistake = findCommonMistake(results, [question]);
  return (
    <Card style={layout.tightColumn}>
      <AppText variant="label" color="warning">
        {t('missedBy', { missCount, totalCount })}
      </AppText>
      <ProgressBar fraction={missCount / totalCount} color="accent" />
      {question.figure && <StudyFigure figure={question.figure} />}
      <AppText>{getText(question, 'prompt')}</AppText>
      {mistake && (
        <AnswerLine
          text={getText(mistake.option, 'text')}
          caption={t('chosenBy', { cadets: t('cadetCount', { count: mistake.playerCount }) })}
          isWrong
        />
      )}
      <AnswerLine text={getText(question, 'answer')} />
      <CitationLink citation={citation} />
    </Card>
  );
}
