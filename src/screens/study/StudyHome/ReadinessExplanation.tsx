import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ScoreBar } from '../../../components/common/ScoreBar';
import type { Readiness } from '../../../domain/progress/readiness';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatDecimal } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { MasteryCounts } from '../../shared/MasteryCounts';

export function ReadinessExplanation({ readiness }: { readiness: Readiness }) {
  const { t } = useTranslation(['plan', 'quiz']);
  return (
    <>
      <AppText>{t('readinessMethod')}</AppText>
      <MasteryCounts mastery={readiness.bankMastery} />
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
