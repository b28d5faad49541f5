import type { StaticScreenProps } from '@react-navigation/native';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Disclosure } from '../../../../components/common/Disclosure';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Notice } from '../../../../components/common/Notice';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { useHasSidePanel } from '../../../../components/frame/pane';
import { TabletTextScope, useIsTablet } from '../../../../components/quiz/TabletTextScope';
import type { EncounterSource } from '../../../../domain/encounters/savedRun';
import { createInitialFrame } from '../../../../domain/encounters/simulation';
import { STANDARDS } from '../../../../domain/encounters/standards';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { discardEncounterRun } from '../../../../store/encounters/encounterRunsSlice';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { RADIUS } from '../../../../styles/metrics';
import { formatRunTime } from '../shared/formatReadings';
import { SCENE_PICTURE_ASPECT_RATIO, ScenePicture } from '../shared/scene/ScenePicture';
import { useEncounter } from '../shared/useEncounter';
import { useIsExamMode } from '../shared/useIsExamMode';
import { useSavedRun } from '../shared/useSavedRun';

const HELP_TOPICS = ['lookout', 'radar', 'orders', 'clock'] as const;

export function EncounterBriefingScreen({ route }: StaticScreenProps<{ source: EncounterSource }>) {
  const { source } = route.params;
  const { t } = useTranslation('simulator');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { setup, scenario, title } = useEncounter(source);
  const dispatch = useAppDispatch();
  const savedRun = useSavedRun(source);
  const isExamMode = useIsExamMode();
  const isTablet = useIsTablet();
  // A tablet on its side has room for the orders below the picture, and for the help.
  const hasWideColumns = useHasSidePanel() && isTablet;
  const { own } = createInitialFrame(setup, vesselCatalog.getById);
  const { passingNm, minPassingNm, earlyMinutes, observationMinutes } = STANDARDS[setup.standard];
  const standingOrders = [
    t('standingOrdersText', { passingNm, minPassingNm, earlyMinutes }),
    ...(setup.visibility === 'fog' ? [] : [t('standOnOrder', { observationMinutes })]),
  ];

  function openBridge() {
    navigation.replace('EncounterBridge', { source });
  }

  function restartRun() {
    dispatch(discardEncounterRun(source));
    openBridge();
  }

  const briefing = (
    <>
      <AppText variant="reading">
        {scenario ? getText(scenario, 'briefing') : t('randomBriefing')}
      </AppText>
      <Notice
        icon="clipboard-text-outline"
        title={t('standingOrders')}
        message={standingOrders.join(' ')}
      />
    </>
  );
  const helpTexts = HELP_TOPICS.map(topic => <AppText key={topic}>{t(`help.${topic}`)}</AppText>);

  return (
    <TabletTextScope>
      <Screen
        title={title}
        subtitle={scenario && t(`level.${scenario.level}`)}
        footer={
          <>
            <Button
              icon="ship-wheel"
              label={savedRun ? t('resume', { time: formatRunTime(savedRun.timeS) }) : t('start')}
              onPress={openBridge}
            />
            {savedRun && <Button variant="text" label={t('restart')} onPress={restartRun} />}
          </>
        }
        figure={
          <>
            <ScenePicture setup={setup} style={{ borderRadius: RADIUS.md }} />
            {hasWideColumns && briefing}
          </>
        }
        figureAspectRatio={SCENE_PICTURE_ASPECT_RATIO}
      >
        {!hasWideColumns && briefing}
        <ListGroup>
          <SwitchRow
            title={t('examMode')}
            subtitle={t('examModeHint')}
            isOn={isExamMode}
            onChange={isOn => dispatch(updatePreferences({ simulator: { isExamMode: isOn } }))}
          />
          <ReadingRow label={t('ownShip')} value={getText(own.vessel, 'name')} />
          <ReadingRow
            label={t('courseAndSpeed')}
            value={t('courseAtSpeed', {
              course: formatBearing(own.headingDeg),
              speed: own.speedKn,
            })}
          />
          <ReadingRow label={t('visibility')} value={t(`visibility.${setup.visibility}`)} />
          {setup.windFromDeg !== undefined && (
            <ReadingRow label={t('windFrom')} value={formatBearing(setup.windFromDeg)} />
          )}
          {!hasWideColumns && <Disclosure title={t('help')}>{helpTexts}</Disclosure>}
        </ListGroup>
        {hasWideColumns && <Section title={t('help')}>{helpTexts}</Section>}
      </Screen>
    </TabletTextScope>
  );
}
