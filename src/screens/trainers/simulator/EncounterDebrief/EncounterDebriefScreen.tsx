import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
import type { Order } from '../../../../domain/encounters/order';
import { findModelOrders } from '../../../../domain/encounters/randomEncounter';
import type { EncounterSource } from '../../../../domain/encounters/savedRun';
import { simulateRun } from '../../../../domain/encounters/simulation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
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
/** On a phone, the resting sheet shows at most four blocks. */
const BLOCK_HEIGHT = 215;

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
  const sheetRef = useRef<SheetController>(null);
  const replayRef = useRef<ReplayController>(null);
  const { run, debrief } = gradeEncounter(source, orders);
  const modelRun = useMemo(() => {
    const modelOrders = scenario?.modelOrders ?? findModelOrders(setup, vesselCatalog.getById);
    return modelOrders && simulateRun(setup, modelOrders, vesselCatalog.getById);
  }, [setup, scenario]);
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
      <BlockList blockHeight={BLOCK_HEIGHT}>
        {sortBySeverity(debrief.findings).map((finding, index) => (
          <FindingCard key={index} finding={finding} debrief={debrief} onShowMoment={showMoment} />
        ))}
        {scenario && <LinkedText variant="reading" text={getText(scenario, 'lesson')} />}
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
