import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { vesselCatalog } from '../../../../catalog/vessels';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Disclosure } from '../../../../components/common/Disclosure';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Notice } from '../../../../components/common/Notice';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { Screen } from '../../../../components/common/Screen';
import { listSightings } from '../../../../domain/encounters/sightings';
import { createInitialFrame } from '../../../../domain/encounters/simulation';
import { STANDARDS } from '../../../../domain/encounters/standards';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { createBridgeProjection, VIEW_ASPECT_RATIO } from '../shared/scene/bridgeProjection';
import { BridgeView } from '../shared/scene/BridgeView';
import { InstrumentPanel } from '../shared/scene/InstrumentPanel';
import { useEncounter, type EncounterSource } from '../shared/useEncounter';

const HELP_TOPICS = ['lookout', 'radar', 'orders', 'clock'] as const;

export function EncounterBriefingScreen({ route }: StaticScreenProps<{ source: EncounterSource }>) {
  const { source } = route.params;
  const { t } = useTranslation('simulator');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const { setup, scenario, title } = useEncounter(source);
  const frame = createInitialFrame(setup, vesselCatalog.getById);
  const { own } = frame;
  const { passingNm, minPassingNm, earlyMinutes, observationMinutes } = STANDARDS[setup.standard];
  const standingOrders = [
    t('standingOrdersText', { passingNm, minPassingNm, earlyMinutes }),
    ...(setup.visibility === 'fog' ? [] : [t('standOnOrder', { count: observationMinutes })]),
  ];

  return (
    <Screen
      title={title}
      subtitle={scenario && t(`level.${scenario.level}`)}
      footer={
        <Button
          icon="ship-wheel"
          label={t('start')}
          onPress={() => navigation.replace('EncounterBridge', { source })}
        />
      }
      figure={
        <InstrumentPanel>
          <BridgeView
            own={own}
            sightings={listSightings(frame, setup)}
            conditions={setup}
            projection={createBridgeProjection(own.headingDeg, false)}
          />
        </InstrumentPanel>
      }
      figureAspectRatio={VIEW_ASPECT_RATIO}
    >
      <AppText variant="reading">
        {scenario ? getText(scenario, 'briefing') : t('randomBriefing')}
      </AppText>
      <Notice
        icon="clipboard-text-outline"
        title={t('standingOrders')}
        message={standingOrders.join(' ')}
      />
      <ListGroup>
        <ReadingRow label={t('ownShip')} value={getText(own.vessel, 'name')} />
        <ReadingRow
          label={t('courseAndSpeed')}
          value={t('courseAtSpeed', { course: formatBearing(own.headingDeg), speed: own.speedKn })}
        />
        <ReadingRow label={t('visibility')} value={t(`visibility.${setup.visibility}`)} />
        {setup.windFromDeg !== undefined && (
          <ReadingRow label={t('windFrom')} value={formatBearing(setup.windFromDeg)} />
        )}
        <Disclosure title={t('help')}>
          {HELP_TOPICS.map(topic => (
            <AppText key={topic}>{t(`help.${topic}`)}</AppText>
          ))}
        </Disclosure>
      </ListGroup>
    </Screen>
  );
}
