import { scenarioCatalog } from '../../../../catalog/encounters';
import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import type { SavedRun } from '../../../../domain/encounters/savedRun';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatRunTime } from '../shared/formatReadings';
import { useEncounter } from '../shared/useEncounter';

function SavedRunRow({ run: { source, timeS } }: { run: SavedRun }) {
  const { t } = useTranslation('simulator');
  const navigation = useAppNavigation();
  const { title } = useEncounter(source);
  return (
    <ListRow
      title={title}
      subtitle={t('resume', { time: formatRunTime(timeS) })}
      leading={<Badge icon="play" />}
      onPress={() => navigation.navigate('EncounterBriefing', { source })}
    />
  );
}

export function SavedRunList() {
  const { t } = useTranslation('simulator');
  const entries = Object.entries(useActiveSelector(state => state.encounterRuns)).filter(
    ([, { source }]) => 'seed' in source || scenarioCatalog.findById(source.scenarioId),
  );
  return (
    entries.length > 0 && (
      <Section title={t('inProgress')}>
        <ListGroup>
          {entries.map(([encounterId, run]) => (
            <SavedRunRow key={encounterId} run={run} />
          ))}
        </ListGroup>
      </Section>
    )
  );
}
