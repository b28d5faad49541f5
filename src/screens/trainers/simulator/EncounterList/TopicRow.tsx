import { Icon } from '../../../../components/common/Icon';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useScenarioProgress } from '../shared/useScenarioProgress';
import { TopicThumbnail } from './TopicThumbnail';

interface TopicRowProps {
  topic: Scenario['topic'];
  scenarios: readonly Scenario[];
  isExpanded: boolean;
  onPress(): void;
}

export function TopicRow({ topic, scenarios, isExpanded, onPress }: TopicRowProps) {
  const { t } = useTranslation('simulator');
  const passedCount = useScenarioProgress().countPassed(scenarios);
  return (
    <ListGroup>
      <ListRow
        title={t(`topic.${topic}`)}
        subtitle={t('progress', { passedCount, totalCount: scenarios.length })}
        leading={!useIsTextLarge() && <TopicThumbnail topic={topic} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        aria-expanded={isExpanded}
        onPress={onPress}
      />
    </ListGroup>
  );
}
