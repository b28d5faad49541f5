import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { computeAccuracy, GOOD_ACCURACY } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { TRAINER_ENTRIES } from '../../shared/trainerEntries';
import { useMenuEntries } from '../../shared/useMenuEntries';

export function TrainerScores() {
  const { t } = useTranslation(['stats', 'quiz']);
  const stats = useActiveSelector(state => state.trainerStats);
  const entries = useMenuEntries(TRAINER_ENTRIES);
  return (
    <Section title={t('quiz:trainers')}>
      <ListGroup>
        {entries.map(({ trainer, routeName, icon, open }) => {
          const { correctCount = 0, totalCount = 0 } = stats[trainer] ?? {};
          const accuracy = computeAccuracy({ correctCount, totalCount });
          return (
            <ListRow
              key={trainer}
              leading={<Badge icon={icon} />}
              title={t(`quiz:entry.${routeName}`)}
              subtitle={
                accuracy === null
                  ? t('trainerUnused')
                  : t(`trainerScore.${trainer}`, { correctCount, totalCount })
              }
              trailing={
                accuracy === null ? undefined : (
                  <Pill
                    label={formatPercent(accuracy)}
                    tone={accuracy >= GOOD_ACCURACY ? 'success' : 'warning'}
                  />
                )
              }
              onPress={open}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
