import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { computeAccuracy } from '../../../domain/progress/score';
import { getTrainerScore } from '../../../domain/progress/trainerStats';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { TRAINER_ENTRIES } from '../../shared/trainerEntries';

export function TrainerScores() {
  const { t } = useTranslation(['stats', 'quiz']);
  const stats = useActiveSelector(state => state.trainerStats);
  const navigation = useAppNavigation();
  return (
    <Section title={t('quiz:trainers')}>
      <ListGroup>
        {TRAINER_ENTRIES.map(({ trainer, routeName, icon }) => {
          const stat = stats[trainer];
          const score = stat && getTrainerScore(trainer, stat);
          return (
            <ListRow
              key={trainer}
              leading={<Badge icon={icon} />}
              title={t(`quiz:entry.${routeName}`)}
              subtitle={score ? t(`trainerScore.${trainer}`, { ...score }) : t('trainerUnused')}
              trailing={score && <Pill label={formatPercent(computeAccuracy(score))} />}
              onPress={() => navigation.navigate(routeName)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
