import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { useHasSidePanel } from '../../../../components/frame/pane';
import type { Order } from '../../../../domain/encounters/order';
import { findModelRun } from '../../../../domain/encounters/randomEncounter';
import type { EncounterSource } from '../../../../domain/encounters/savedRun';
import { simulateRun } from '../../../../domain/encounters/simulation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { LinkedText } from '../../../shared/LinkedText';
import { gradeEncounter } from '../shared/gradeEncounter';
import { createRandomSource, useEncounter } from '../shared/useEncounter';
import { useScenarioProgress } from '../shared/useScenarioProgress';
import { DebriefSummary } from './DebriefSummary';
import { FindingCard } from './FindingCard';
import { OrderLog } from './OrderLog';
import { RunReplay, type ReplayController } from './RunReplay';
import { TargetSection } from './TargetSection';
import { sortBySeverity } from './verdictStyles';

/** In a lower window, the summary moves to the sheet to leave room for the plot. */
const MIN_SUMMARY_WINDOW_HEIGHT = 740;
/** The window's height for each block in view: a resting sheet shows four, a side panel more. */
const BLOCK_HEIGHTS = { sheet: 215, sidePanel: 115 };

export function EncounterDebriefScreen({
  route,
}: StaticScreenProps<{ source: EncounterSource; orders: Order[] }>) {
  const { source, orders } = route.params;
  const { t } = useTranslation('debrief');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { setup, scenario, title } = useEncounter(source);
  const { findNextScenario } = useScenarioProgress();
  const isTall = useWindowDimensions().height >= MIN_SUMMARY_WINDOW_HEIGHT;
  const blockHeight = BLOCK_HEIGHTS[useHasSidePanel() ? 'sidePanel' : 'sheet'];
  const sheetRef = useRef<SheetController>(null);
  const replayRef = useRef<ReplayController>(null);
  const { run, debrief } = gradeEncounter(source, orders);
  const modelRun = scenario
    ? simulateRun(setup, scenario.modelOrders, vesselCatalog.getById)
    : findModelRun(setup, vesselCatalog.getById);
  const { isPassed, targetReports } = debrief;
  const summary = <DebriefSummary debrief={debrief} />;

  function openNextEncounter() {
    const nextScenario = scenario && findNextScenario(scenario);
    navigation.replace('EncounterBriefing', {
      source: nextScenario ? { scenarioId: nextScenario.id } : createRandomSource(),
    });
  }

  function showMoment(timeS: number) {
    replayRef.current?.seekTime(timeS);
    sheetRef.current?.setExpanded(false);
  }

  return (
    <InstrumentScreen
      title={title}
      backButton="close"
      restingFraction={0.38}
      sheetRef={sheetRef}
      renderPicture={area => (
        <RunReplay
          ref={replayRef}
          area={area}
          run={run}
          modelRun={modelRun}
          debrief={debrief}
          header={isTall && summary}
        />
      )}
      footer={
        <View style={layout.tightRow}>
          <Button
            label={t('retry')}
            variant={isPassed ? 'outline' : 'filled'}
            style={layout.fill}
            onPress={() => navigation.replace('EncounterBridge', { source })}
          />
          <Button
            label={t('next')}
            variant={isPassed ? 'filled' : 'outline'}
            style={layout.fill}
            onPress={openNextEncounter}
          />
        </View>
      }
    >
      {!isTall && summary}
      <BlockList blockHeight={blockHeight}>
        {sortBySeverity(debrief.findings).map((finding, index) => (
          <FindingCard key={index} finding={finding} debrief={debrief} onShowMoment={showMoment} />
        ))}
        {scenario && (
          <LinkedText variant="reading" text={getText(scenario, 'lesson')} style={styles.lesson} />
        )}
        {targetReports.map(({ target }, index) => (
          <TargetSection key={index} target={target} targetIndex={index} />
        ))}
        <Section title={t('run.own')}>
          <OrderLog run={run} />
        </Section>
        <Section title={t('run.model')}>
          {modelRun ? <OrderLog run={modelRun} /> : <Notice title={t('noModel')} />}
        </Section>
        <AppText variant="caption" color="muted">
          {t('limitsNote')}
        </AppText>
      </BlockList>
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  lesson: { marginTop: SPACING.sm },
});
