import { useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useChosenPosition,
  useOwnPosition,
  useOwnPositionSelector,
} from '../../../hooks/usePosition';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { endReckoning } from '../../../store/position/reckoningActions';
import { InterferenceNotice } from '../../shared/position/InterferenceNotice';
import { PositionChooser } from '../../shared/position/PositionChooser';
import { ShipInstrumentsRow } from '../../shared/ship/ShipInstrumentsRow';
import { PositionReadout } from './PositionReadout';
import { ReckoningForm } from './ReckoningForm';
import { ReckoningNotices } from './ReckoningNotices';

function LivePosition() {
  const ownPosition = useOwnPosition();
  return (
    <>
      <PositionReadout {...ownPosition} />
      <InterferenceNotice evidence={ownPosition.evidence} />
      <ReckoningNotices {...ownPosition} />
    </>
  );
}

function ToolsPosition() {
  return <PositionChooser {...useChosenPosition()} />;
}

export function OwnPositionScreen() {
  const { t } = useTranslation('ownPosition');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const canEndReckoning = useOwnPositionSelector(own => own.reckoning !== null && !own.receiverFix);

  function revealReadout() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen title={t('title')} scrollRef={scrollRef}>
      <LivePosition />
      <Section title={t('reckoning.title')}>
        <AppText variant="caption" color="muted">
          {t('reckoning.hint')}
        </AppText>
        <ReckoningForm onSubmit={revealReadout} />
        {canEndReckoning && (
          <Button
            variant="outline"
            label={t('reckoning.end')}
            onPress={() => dispatch(endReckoning())}
          />
        )}
      </Section>
      <Section title={t('otherTools')}>
        <ToolsPosition />
      </Section>
      <Section title={t('sources')}>
        <ListGroup>
          <ShipInstrumentsRow />
          <ListRow
            leading={<Badge icon="satellite-variant" />}
            title={t('source.phone')}
            subtitle={t('satellitesHint')}
            onPress={() => navigation.navigate('SatelliteScan', undefined, { pop: true })}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
