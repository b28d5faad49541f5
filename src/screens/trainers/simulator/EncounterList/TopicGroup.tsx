import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { Disclosure } from '../../../../components/common/Disclosure';
import type { IconName } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useScenarioProgress } from '../shared/useScenarioProgress';

const TOPIC_ICONS: Record<Scenario['topic'], IconName> = {
  headOn: 'swap-vertical',
  crossing: 'shuffle',
  overtaking: 'chevron-double-up',
  sailing: 'sail-boat',
  responsibilities: 'format-list-numbered',
  inaction: 'alert-outline',
  fog: 'weather-fog',
  channel: 'arrow-collapse-horizontal',
  scheme: 'swap-horizontal',
  multiple: 'radar',
};

const RESULT_BADGES = {
  passed: { icon: 'check', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
} as const;

interface TopicGroupProps {
  topic: Scenario['topic'];
  scenarios: readonly Scenario[];
}

export function TopicGroup({ topic, scenarios }: TopicGroupProps) {
  const { t } = useTranslation('simulator');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { getStatus, countPassed } = useScenarioProgress();
  const passedCount = countPassed(scenarios);
  return (
    <Disclosure
      title={t(`topic.${topic}`)}
      subtitle={t('progress', { passedCount, totalCount: scenarios.length })}
      leading={
        <Badge
          icon={TOPIC_ICONS[topic]}
          tone={passedCount === scenarios.length ? 'success' : 'primary'}
        />
      }
    >
      <View>
        {scenarios.map((scenario, index) => {
          const status = getStatus(scenario);
          const details: string[] = [
            t(`level.${scenario.level}`),
            t(`visibility.${scenario.visibility}`),
          ];
          if (status !== 'new') details.push(t(`status.${status}`));
          return (
            <ListRow
              key={scenario.id}
              title={getText(scenario, 'title')}
              subtitle={details.join(' · ')}
              leading={
                status === 'new' ? (
                  <Badge size={32} tone="neutral" text={String(index + 1)} />
                ) : (
                  <Badge size={32} {...RESULT_BADGES[status]} />
                )
              }
              onPress={() =>
                navigation.navigate('EncounterBriefing', { source: { scenarioId: scenario.id } })
              }
            />
          );
        })}
      </View>
    </Disclosure>
  );
}
