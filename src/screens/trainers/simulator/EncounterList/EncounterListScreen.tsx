import { View } from 'react-native';
import { scenarioCatalog } from '../../../../catalog/encounters';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { BlockList } from '../../../../components/common/BlockList';
import { Button } from '../../../../components/common/Button';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { groupItems } from '../../../../domain/arrays';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { createRandomSource } from '../shared/useEncounter';
import { useScenarioProgress } from '../shared/useScenarioProgress';
import { SavedRunList } from './SavedRunList';
import { TopicSection } from './TopicSection';

/** A topic's row with its share of what is above the topics. */
const TOPIC_BLOCK_HEIGHT = 125;

export function EncounterListScreen() {
  const { t } = useTranslation('simulator');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { countPassed, findNextScenario } = useScenarioProgress();
  const nextScenario = findNextScenario();
  const scenarios = scenarioCatalog.listAll();
  const passedCount = countPassed(scenarios);

  return (
    <Screen
      title={t('title')}
      footer={
        nextScenario && (
          <Button
            label={t('nextScenario', { title: getText(nextScenario, 'title') })}
            onPress={() =>
              navigation.navigate('EncounterBriefing', { source: { scenarioId: nextScenario.id } })
            }
          />
        )
      }
    >
      <View style={layout.tightColumn}>
        <AppText variant="label">
          {t('progress', { passedCount, totalCount: scenarios.length })}
        </AppText>
        <ProgressBar fraction={passedCount / scenarios.length} />
      </View>
      <ListGroup>
        <ListRow
          title={t('random')}
          subtitle={t('randomHint')}
          leading={<Badge icon="dice-multiple-outline" tone="warning" />}
          onPress={() => navigation.navigate('EncounterBriefing', { source: createRandomSource() })}
        />
      </ListGroup>
      <SavedRunList />
      <Section title={t('scenarios')}>
        <BlockList blockHeight={TOPIC_BLOCK_HEIGHT}>
          {[...groupItems(scenarios, scenario => scenario.topic)].map(([topic, members]) => (
            <TopicSection key={topic} topic={topic} scenarios={members} />
          ))}
        </BlockList>
      </Section>
    </Screen>
  );
}
