import { Card } from '../../../components/common/Card';
import { ScoreBar } from '../../../components/common/ScoreBar';
import { Section } from '../../../components/common/Section';
import {
  computeAccuracy,
  TARGET_ACCURACY,
  type CategoryScore,
} from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';

export function CategoryAccuracy({ scores }: { scores: readonly CategoryScore[] }) {
  const { t } = useTranslation(['stats', 'quiz']);
  return (
    <Section title={t('accuracy')}>
      <Card>
        {scores.map(score => {
          const accuracy = computeAccuracy(score);
          const fraction = accuracy ?? 0;
          return (
            <ScoreBar
              key={score.category}
              label={t(`quiz:category.${score.category}`)}
              valueText={formatPercent(accuracy)}
              fraction={fraction}
              meetsTarget={fraction >= TARGET_ACCURACY}
            />
          );
        })}
      </Card>
    </Section>
  );
}
