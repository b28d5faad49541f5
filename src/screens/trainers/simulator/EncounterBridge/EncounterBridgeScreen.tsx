import {
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../../components/common/RoundButton';
import { InstrumentScreen } from '../../../../components/frame/InstrumentScreen';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import type { Command } from '../../../../domain/encounters/order';
import { interpolateFrame } from '../../../../domain/encounters/session';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { VIEW_ASPECT_RATIO } from '../shared/scene/bridgeProjection';
import { useCommandLabels } from '../shared/useCommandLabels';
import { useEncounter, type EncounterSource } from '../shared/useEncounter';
import { ControlBar } from './ControlBar';
import { BearingLog, LookoutButtons, LookoutPanel } from './LookoutPanel';
import { OrderSheets, type OrderSheetName } from './OrderSheets';
import { OwnShipReadout } from './OwnShipReadout';
import { RadarPanel } from './RadarPanel';
import { SignalCaptions } from './SignalCaptions';
import { useLookout } from './useLookout';
import { useSession } from './useSession';

export function EncounterBridgeScreen({ route }: StaticScreenProps<{ source: EncounterSource }>) {
  const { source } = route.params;
  const { t } = useTranslation('simulator');
  const navigation = useAppNavigation();
  const { setup, title } = useEncounter(source);
  const [openModal, setOpenModal] = useState<OrderSheetName | 'skip'>();
  const [exitAction, setExitAction] = useState<NavigationAction>();
  const { session, dispatchSession, isRunning } = useSession(
    source,
    setup,
    Boolean(openModal ?? exitAction),
  );
  const frame = interpolateFrame(session);
  const lookout = useLookout(frame, setup);
  const { speedControlName } = useCommandLabels(frame.own);
  usePreventRemove(frame.timeS > 0 && !session.isComplete, ({ data }) =>
    setExitAction(data.action),
  );

  const closeModal = () => setOpenModal(undefined);

  function giveOrder(command: Command) {
    // A sheet still receives taps while it closes.
    if (openModal) dispatchSession({ type: 'giveOrder', command });
    closeModal();
  }

  function skipToDebrief() {
    closeModal();
    dispatchSession({ type: 'skipToEnd' });
  }

  function leaveRun() {
    setExitAction(undefined);
    if (exitAction) navigation.dispatch(exitAction);
  }

  return (
    <InstrumentScreen
      title={title}
      actions={
        <RoundButton
          icon="flag-checkered"
          variant="header"
          label={t('skip')}
          onPress={() => setOpenModal('skip')}
        />
      }
      sheetPalette="dark"
      pictureAspectRatio={VIEW_ASPECT_RATIO}
      renderPicture={area => (
        <LookoutPanel
          area={area}
          own={frame.own}
          conditions={setup}
          lookout={lookout}
          isAnimated={isRunning}
        />
      )}
      overlay={<LookoutButtons lookout={lookout} />}
      sheetHeader={<OwnShipReadout frame={frame} windFromDeg={setup.windFromDeg} />}
      footer={
        <>
          <SignalCaptions session={session} />
          <ControlBar
            speedControlName={speedControlName}
            timeRate={session.timeRate}
            isPaused={session.isPaused}
            onAction={dispatchSession}
            onOpenSheet={setOpenModal}
          />
        </>
      }
    >
      <BearingLog selectedBearings={lookout.selectedBearings} />
      <RadarPanel frame={frame} setup={setup} lookout={lookout} />
      <OrderSheets
        openName={openModal === 'skip' ? undefined : openModal}
        frame={frame}
        windFromDeg={setup.windFromDeg}
        onOrder={giveOrder}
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
      <ConfirmDialog
        isVisible={exitAction !== undefined}
        isDestructive
        icon="exit-run"
        title={t('leaveTitle')}
        message={t('leaveMessage')}
        confirmLabel={t('leave')}
        onConfirm={leaveRun}
        onCancel={() => setExitAction(undefined)}
      />
    </InstrumentScreen>
  );
}
