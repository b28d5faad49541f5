import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/common/FigureRow';
import { Screen } from '../../../components/common/Screen';
import { MINUTE_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppSelector } from '../../../hooks/useStore';
import {
  selectCategoryScores,
  selectStreakDayCount,
} from '../../../store/progress/progressSelectors';
import { CategoryAccuracy } from './CategoryAccuracy';
import { QuizHistory } from './QuizHistory';

export function StatsScreen() {
  const { t } = useTranslation('stats');
  const nowMs = useNowMs(MINUTE_MS);
  const streakDayCount = useAppSelector(state => selectStreakDayCount(state, nowMs));
  const bestDayCount = useAppSelector(state => state.streak.bestDayCount);
  const scores = useAppSelector(selectCategoryScores);
  const answerCount = scores.reduce((total, score) => total + score.totalCount, 0);

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      headerContent={
        <FigureRow
          surface="headerPanel"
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
            { label: t('answers'), value: String(answerCount) },
          ]}
        />
      }
    >
      <CategoryAccuracy scores={scores} />
      <QuizHistory />
    </Screen>
  );
}
