import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { PictureTile } from '../../../../components/common/PictureTile';
import type { Scenario } from '../../../../domain/encounters/scenario';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { Thumbnail } from '../../../shared/Thumbnail';
import { useScenarioProgress } from '../shared/useScenarioProgress';

const RESULT_BADGES = {
  passed: { icon: 'check-bold', tone: 'success' },
  failed: { icon: 'close-thick', tone: 'danger' },
} as const;

export function ScenarioTile({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation('simulator');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const status = useScenarioProgress().getStatus(scenario);
  const details: string[] = [t(`level.${scenario.level}`), t(`visibility.${scenario.visibility}`)];
  if (status !== 'new') details.push(t(`status.${status}`));
  return (
    <PictureTile
      title={getText(scenario, 'title')}
      subtitle={details.join(' · ')}
      picture={
        <>
          <Thumbnail kind="scenario" id={scenario.id} />
          {status !== 'new' && (
            <View style={styles.badge}>
              <Badge size={26} {...RESULT_BADGES[status]} />
            </View>
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('EncounterBriefing', { source: { scenarioId: scenario.id } })
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
