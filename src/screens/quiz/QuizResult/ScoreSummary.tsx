import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { TARGET_ACCURACY, type Score } from '../../../domain/progress/score';
import type { ExamResult } from '../../../domain/quiz/scoreQuiz';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { layout } from '../../../styles/layout';

interface ScoreSummaryProps {
  score: Score;
  examResult?: ExamResult;
}

export function ScoreSummary({ score, examResult }: ScoreSummaryProps) {
  const { t } = useTranslation('quiz');
  const fraction = score.correctCount / score.totalCount;
  const meetsTarget = examResult?.isPassed ?? fraction >= TARGET_ACCURACY;
  const sentences: string[] = [t('correctCount', { ...score })];
  if (examResult && !examResult.isPassed) {
    sentences.push(t('shortfall', { count: examResult.shortfallCount }));
  }

  return (
    <View style={[layout.tightColumn, layout.centered]}>
      <ProgressRing size={140} fraction={fraction} color={meetsTarget ? 'success' : 'accent'}>
        <AppText variant="display" isCompact>
          {formatPercent(fraction)}
        </AppText>
      </ProgressRing>
      <View>
        <AppText role="heading" variant="title" isCentered>
          {t(`outcome.${examResult ? 'exam' : 'practice'}.${meetsTarget ? 'good' : 'poor'}`)}
        </AppText>
        <AppText color="muted" isCentered>
          {sentences.join(' ')}
        </AppText>
      </View>
    </View>
  );
}
