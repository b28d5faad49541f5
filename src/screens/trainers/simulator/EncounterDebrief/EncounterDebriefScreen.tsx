import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import { ResultScreen } from '../../../../components/quiz/result/ResultScreen';
import { gradeRun } from '../../../../domain/encounters/grading/gradeRun';
import type { Order } from '../../../../domain/encounters/order';
import { simulateRun } from '../../../../domain/encounters/simulation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import { LinkedText } from '../../../shared/LinkedText';
import { createRandomSource, useEncounter, type EncounterSource } from '../shared/useEncounter';
import { useScenarioProgress } from '../shared/useScenarioProgress';
import { describeFinding } from './describeFinding';
import { FindingList } from './FindingList';
import { ReplaySection } from './ReplaySection';
import { TargetSection } from './TargetSection';

export function EncounterDebriefScreen({
  route,
}: StaticScreenProps<{ source: EncounterSource; orders: Order[] }>) {
  const { source, orders } = route.params;
  const { t } = useTranslation('debrief');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { setup, scenario, title } = useEncounter(source);
  const { findNextScenario } = useScenarioProgress();
  const run = useMemo(() => simulateRun(setup, orders, vesselCatalog.getById), [setup, orders]);
  const debrief = useMemo(() => gradeRun(run), [run]);
  const { isPassed, firstFailure, targetReports, generalFindings } = debrief;

  function openNextEncounter() {
    const nextScenario = scenario && findNextScenario(scenario);
    navigation.replace('EncounterBriefing', {
      source: nextScenario ? { scenarioId: nextScenario.id } : createRandomSource(),
    });
  }

  return (
    <ResultScreen
      title={t('title')}
      score={debrief}
      passPercent={100}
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
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {firstFailure && <Notice tone="danger" title={describeFinding(t, firstFailure)} />}
      {scenario && <LinkedText variant="reading" text={getText(scenario, 'lesson')} />}
      <ReplaySection ownRun={run} scenario={scenario} />
      {targetReports.map((report, index) => (
        <TargetSection key={index} report={report} targetIndex={index} />
      ))}
      {generalFindings.length > 0 && (
        <Section title={t('general')}>
          <FindingList findings={generalFindings} />
        </Section>
      )}
      <AppText variant="caption" color="muted">
        {t('limitsNote')}
      </AppText>
    </ResultScreen>
  );
}
