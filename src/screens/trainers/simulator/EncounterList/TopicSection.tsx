import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../../../../components/common/Grid';
import { Icon } from '../../../../components/common/Icon';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { getItemAt } from '../../../../domain/arrays';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS } from '../../../../styles/metrics';
import { Thumbnail } from '../../../shared/Thumbnail';
import { useScenarioProgress } from '../shared/useScenarioProgress';
import { ScenarioTile } from './ScenarioTile';

interface TopicSectionProps {
  topic: Scenario['topic'];
  scenarios: readonly Scenario[];
}

/** A topic's row, which expands to the tiles of its scenarios. */
export function TopicSection({ topic, scenarios }: TopicSectionProps) {
  const { t } = useTranslation('simulator');
  const [isExpanded, setIsExpanded] = useState(false);
  const isTextLarge = useIsTextLarge();
  const passedCount = useScenarioProgress().countPassed(scenarios);
  return (
    <>
      <ListGroup>
        <ListRow
          title={t(`topic.${topic}`)}
          subtitle={t('progress', { passedCount, totalCount: scenarios.length })}
          leading={
            !isTextLarge && (
              <View style={styles.thumbnail}>
                <Thumbnail kind="scenario" id={getItemAt(scenarios, 0).id} />
              </View>
            )
          }
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && (
        <Grid>
          {scenarios.map(scenario => (
            <ScenarioTile key={scenario.id} scenario={scenario} />
          ))}
        </Grid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 100, overflow: 'hidden', borderRadius: RADIUS.sm },
});
