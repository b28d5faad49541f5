import { Disclosure } from '../../../../components/common/Disclosure';
import { Grid } from '../../../../components/common/Grid';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { getItemAt } from '../../../../domain/arrays';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useScenarioProgress } from '../shared/useScenarioProgress';
import { ScenarioTile } from './ScenarioTile';
import { SceneThumbnail } from './SceneThumbnail';

interface TopicGroupProps {
  topic: Scenario['topic'];
  scenarios: readonly Scenario[];
}

export function TopicGroup({ topic, scenarios }: TopicGroupProps) {
  const { t } = useTranslation('simulator');
  const passedCount = useScenarioProgress().countPassed(scenarios);
  return (
    <Disclosure
      title={t(`topic.${topic}`)}
      subtitle={t('progress', { passedCount, totalCount: scenarios.length })}
      leading={!useIsTextLarge() && <SceneThumbnail setup={getItemAt(scenarios, 0)} />}
    >
      <Grid>
        {scenarios.map(scenario => (
          <ScenarioTile key={scenario.id} scenario={scenario} />
        ))}
      </Grid>
    </Disclosure>
  );
}
