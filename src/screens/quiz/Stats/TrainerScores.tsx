import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { computeAccuracy } from '../../../domain/progress/score';
import { getTrainerScore } from '../../../domain/progress/trainerStats';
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
          const stat = stats[trainer];
          const score = stat && getTrainerScore(trainer, stat);
          return (
            <ListRow
              key={trainer}
              leading={<Badge icon={icon} />}
              title={t(`quiz:entry.${routeName}`)}
              subtitle={score ? t(`trainerScore.${trainer}`, { ...score }) : t('trainerUnused')}
              trailing={score && <Pill label={formatPercent(computeAccuracy(score))} />}
              onPress={open}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
