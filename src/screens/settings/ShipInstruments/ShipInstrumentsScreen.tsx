import { useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { setPreferredReceiver } from '../../../store/shipData/gatewaySlice';
import { GatewayForm } from './GatewayForm';
import { LinkPanel } from './LinkPanel';
import { ReceivedData } from './ReceivedData';

export function ShipInstrumentsScreen() {
  const { t } = useTranslation('ship');
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const { address, isEnabled, preferredReceiver } = useAppSelector(state => state.gateway);

  function revealStatus() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen title={t('instruments.title')} scrollRef={scrollRef}>
      <LinkPanel address={address} />
      {isEnabled && (
        <>
          <ReceivedData />
          <ListGroup>
            <SwitchRow
              title={t('preferShip')}
              subtitle={t('preferShipHint')}
              isOn={preferredReceiver === 'ship'}
              onChange={isOn => dispatch(setPreferredReceiver(isOn ? 'ship' : 'phone'))}
            />
          </ListGroup>
        </>
      )}
      <GatewayForm address={address} isEnabled={isEnabled} onConnect={revealStatus} />
      <AppText variant="caption" color="muted">
        {t('instruments.note')}
      </AppText>
    </Screen>
  );
}
