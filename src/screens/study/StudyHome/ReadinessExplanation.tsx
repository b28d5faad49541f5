import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { ScoreBar } from '../../../components/common/ScoreBar';
import { computeDailyQuestionTarget, type Readiness } from '../../../domain/progress/readiness';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatDecimal } from '../../../domain/text/formatNumbers';
import { MasteryCounts } from '../../shared/MasteryCounts';

interface ReadinessExplanationProps {
  readiness: Readiness;
  examDayCount: number | null;
}

export function ReadinessExplanation({ readiness, examDayCount }: ReadinessExplanationProps) {
  const { t } = useTranslation(['plan', 'quiz']);
  const dailyTarget = computeDailyQuestionTarget(readiness.bankMastery.unseenCount, examDayCount);
  return (
    <>
      <AppText>{t('readinessMethod')}</AppText>
      <MasteryCounts mastery={readiness.bankMastery} />
      {dailyTarget !== null && (
        <Notice
          icon="calendar-check"
          title={t('paceTitle', { count: dailyTarget })}
          message={t('paceMessage')}
        />
      )}
      <Card>
        {readiness.categories.map(({ category, weight, fraction, knownCount, questionCount }) => (
          <ScoreBar
            key={category}
            label={t(`quiz:category.${category}`)}
            valueText={t('points', {
              points: formatDecimal(100 * weight * fraction, 1),
              maxPoints: formatDecimal(100 * weight, 0),
            })}
            caption={t('knownCount', { knownCount, questionCount })}
            fraction={fraction}
            meetsTarget={fraction >= TARGET_ACCURACY}
          />
        ))}
      </Card>
      <AppText variant="caption" color="muted">
        {t('readinessCaveat')}
      </AppText>
    </>
  );
}
