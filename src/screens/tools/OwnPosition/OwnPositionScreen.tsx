import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { resolveChosenPosition } from '../../../domain/location/positionChoice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { endReckoning } from '../../../store/position/reckoningActions';
import { InterferenceNotice } from '../../shared/position/InterferenceNotice';
import { PositionChooser } from '../../shared/position/PositionChooser';
import { ShipInstrumentsRow } from '../../shared/ship/ShipInstrumentsRow';
import { PositionReadout } from './PositionReadout';
import { ReckoningForm } from './ReckoningForm';
import { ReckoningNotices } from './ReckoningNotices';

export function OwnPositionScreen() {
  const { t } = useTranslation('ownPosition');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const ownPosition = useOwnPosition();
  const choice = useAppSelector(state => state.positionChoice);
  const { evidence, receiverFix, reckoning } = ownPosition;

  const revealReadout = useCallback(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }, []);

  return (
    <Screen title={t('title')} scrollRef={scrollRef}>
      <PositionReadout {...ownPosition} />
      <InterferenceNotice evidence={evidence} />
      <ReckoningNotices {...ownPosition} />
      <Section title={t('otherTools')}>
        <PositionChooser {...resolveChosenPosition(choice, ownPosition)} />
      </Section>
      <Section title={t('reckoning.title')}>
        <AppText variant="caption" color="muted">
          {t('reckoning.hint')}
        </AppText>
        <ReckoningForm {...ownPosition} onSubmit={revealReadout} />
        {reckoning && !receiverFix && (
          <Button
            variant="outline"
            label={t('reckoning.end')}
            onPress={() => dispatch(endReckoning())}
          />
        )}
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
