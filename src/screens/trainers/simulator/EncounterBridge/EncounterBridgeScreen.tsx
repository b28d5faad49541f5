import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Provider, useStore } from 'react-redux';
import { vesselCatalog } from '../../../../catalog/vessels';
import { RoundButton } from '../../../../components/common/RoundButton';
import { InstrumentScreen } from '../../../../components/frame/InstrumentScreen';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import type { WhistleSignalId } from '../../../../domain/encounters/order';
import type { EncounterSource } from '../../../../domain/encounters/savedRun';
import { createSession, restoreSession } from '../../../../domain/encounters/session';
import { createInitialFrame } from '../../../../domain/encounters/simulation';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { RootState } from '../../../../store/rootReducer';
import { useEncounter } from '../shared/useEncounter';
import { selectSavedRun } from '../shared/useSavedRun';
import { BridgeContext, createBridgeStore, useBridgeStore } from './bridgeStore';
import { ClockControl } from './controls/ClockControl';
import { WhistleSheet } from './controls/WhistleSheet';
import { LandscapeBridge } from './LandscapeBridge';
import { PortraitBridge } from './PortraitBridge';
import { useBridgeMotion } from './useBridgeMotion';
import { useSession } from './useSession';

function Bridge({ source, title }: { source: EncounterSource; title: string }) {
  const { t } = useTranslation('simulator');
  const store = useBridgeStore();
  const motion = useBridgeMotion(store);
  const { width, height } = useWindowDimensions();
  const [openModal, setOpenModal] = useState<'whistle' | 'skip'>();
  useSession(source, openModal !== undefined);
  const isLandscape = width > height;
  const Layout = isLandscape ? LandscapeBridge : PortraitBridge;
  const whistleButton = (
    <RoundButton icon="bullhorn" label={t('whistle')} onPress={() => setOpenModal('whistle')} />
  );

  const closeModal = () => setOpenModal(undefined);

  function soundSignal(signalId: WhistleSignalId) {
    // A sheet still receives taps while it closes.
    if (openModal) store.dispatch({ type: 'giveOrder', command: { signalId } });
    closeModal();
  }

  function skipToDebrief() {
    closeModal();
    store.dispatch({ type: 'skipToEnd' });
  }

  return (
    <PaletteScope palette="dark">
      <InstrumentScreen
        title={title}
        actions={
          <>
            {isLandscape && <ClockControl />}
            <RoundButton
              icon="flag-checkered"
              variant="header"
              label={t('skip')}
              onPress={() => setOpenModal('skip')}
            />
          </>
        }
        renderPicture={area => <Layout area={area} motion={motion} whistleButton={whistleButton} />}
      />
      <WhistleSheet
        isVisible={openModal === 'whistle'}
        onSelect={soundSignal}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={openModal === 'skip'}
        icon="flag-checkered"
        title={t('skipTitle')}
        message={t('skipMessage')}
        confirmLabel={t('skipConfirm')}
        onConfirm={skipToDebrief}
        onCancel={closeModal}
      />
    </PaletteScope>
  );
}

/** Continues the saved run of `source`, if there is one. */
export function EncounterBridgeScreen({ route }: StaticScreenProps<{ source: EncounterSource }>) {
  const { source } = route.params;
  const { setup, title } = useEncounter(source);
  const appStore = useStore<RootState>();
  const [store] = useState(() => {
    const session = createSession(setup, createInitialFrame(setup, vesselCatalog.getById));
    const savedRun = selectSavedRun(appStore.getState(), source);
    return createBridgeStore(savedRun ? restoreSession(session, savedRun) : session);
  });
  return (
    <Provider store={store} context={BridgeContext}>
      <Bridge source={source} title={title} />
    </Provider>
  );
}
