import { useState, type ReactElement } from 'react';
import { scenarioCatalog } from '../../../../catalog/encounters';
import { Grid, useColumnCount } from '../../../../components/common/Grid';
import { ScreenList } from '../../../../components/common/ScreenList';
import { createRange, groupItems } from '../../../../domain/arrays';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { ScenarioTile } from './ScenarioTile';
import { TopicRow } from './TopicRow';

const BATCH_ROW_COUNT = 2;
const WINDOW_HEIGHT_COUNT = 5;

/** The topics, each of which expands to rows of tiles. A tile is a drawing, so the rows are virtualized. */
export function ScenarioList({ header }: { header: ReactElement }) {
  const columnCount = useColumnCount();
  const [isExpandedByTopic, setIsExpandedByTopic] = useState<
    Partial<Record<Scenario['topic'], boolean>>
  >({});
  const rows = [...groupItems(scenarioCatalog.listAll(), scenario => scenario.topic)].flatMap(
    ([topic, scenarios]) => [
      { key: topic, isTopic: true, topic, scenarios },
      ...createRange(isExpandedByTopic[topic] ? Math.ceil(scenarios.length / columnCount) : 0).map(
        index => ({
          key: `${topic}:${index}`,
          isTopic: false,
          topic,
          scenarios: scenarios.slice(index * columnCount, (index + 1) * columnCount),
        }),
      ),
    ],
  );
  return (
    <ScreenList
      testID="tile-list"
      data={rows}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={WINDOW_HEIGHT_COUNT}
      ListHeaderComponent={header}
      renderItem={({ item: { isTopic, topic, scenarios } }) => {
        const isExpanded = isExpandedByTopic[topic] ?? false;
        return isTopic ? (
          <TopicRow
            topic={topic}
            scenarios={scenarios}
            isExpanded={isExpanded}
            onPress={() => setIsExpandedByTopic({ ...isExpandedByTopic, [topic]: !isExpanded })}
          />
        ) : (
          <Grid>
            {scenarios.map(scenario => (
              <ScenarioTile key={scenario.id} scenario={scenario} />
            ))}
          </Grid>
        );
      }}
    />
  );
}
