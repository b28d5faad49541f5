import { BlockList } from '../../../components/common/BlockList';
import { FigureRow } from '../../../components/common/FigureRow';
import { Screen } from '../../../components/common/Screen';
import { sumScores } from '../../../domain/progress/score';
import { formatInteger } from '../../../domain/text/formatNumbers';
import { getLocalDate, MINUTE_MS } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  selectCategoryScores,
  selectStreakDayCount,
} from '../../../store/progress/progressSelectors';
import { ActivitySection } from './ActivitySection';
import { CategoryAccuracy } from './CategoryAccuracy';
import { ExamTrend } from './ExamTrend';
import { QuizHistory } from './QuizHistory';
import { RuleMastery } from './RuleMastery';
import { TrainerScores } from './TrainerScores';

export function StatsScreen() {
  const { t } = useTranslation('stats');
  const nowMs = useNowMs(MINUTE_MS);
  const streakDayCount = useActiveSelector(state => selectStreakDayCount(state, nowMs));
  const bestDayCount = useActiveSelector(state => state.streak.bestDayCount);
  const scores = useActiveSelector(selectCategoryScores);
  const answerCount = sumScores(scores).totalCount;

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <FigureRow
        figures={[
          {
            label: t('currentStreak'),
            value: String(streakDayCount),
            unit: t('dayUnit', { count: streakDayCount }),
          },
          {
            label: t('bestStreak'),
            value: String(bestDayCount),
            unit: t('dayUnit', { count: bestDayCount }),
          },
          { label: t('answers'), value: formatInteger(answerCount) },
        ]}
      />
      <BlockList blockHeight={430}>
        <CategoryAccuracy scores={scores} />
        <ActivitySection today={getLocalDate(nowMs)} />
        <ExamTrend />
        <TrainerScores />
        <RuleMastery />
        <QuizHistory />
      </BlockList>
    </Screen>
  );
}
