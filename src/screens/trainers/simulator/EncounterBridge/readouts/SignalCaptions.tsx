import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { findLatestOwnSignal } from '../../../../../domain/encounters/session';
import { getAspect } from '../../../../../domain/lights/aspect';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { SPACING } from '../../../../../styles/metrics';
import { useBridgeSelector, type BridgeState } from '../bridgeStore';
import { SignalCaption } from './SignalCaption';

const HEARD_CAPTION_DURATION_S = 120;
const OWN_CAPTION_DURATION_S = 60;
/** The ear gives only a rough direction. */
const DIRECTION_STEP_DEG = 30;

function selectOwnSignal({ session }: BridgeState) {
  const signal = findLatestOwnSignal(session);
  return signal && session.frame.timeS - signal.timeS < OWN_CAPTION_DURATION_S ? signal : undefined;
}

function selectHeardSignal({ session }: BridgeState) {
  const { heardSignal, timeS } = session.frame;
  return heardSignal && timeS - heardSignal.timeS <= HEARD_CAPTION_DURATION_S
    ? heardSignal
    : undefined;
}

export function SignalCaptions() {
  const { t } = useTranslation('simulator');
  const ownSignal = useBridgeSelector(selectOwnSignal, shallowEqual);
  const heardSignal = useBridgeSelector(selectHeardSignal);
  const describeDirection = (bearingDeg: number) =>
    t(`heard.${getAspect(Math.round(bearingDeg / DIRECTION_STEP_DEG) * DIRECTION_STEP_DEG)}`);
  return (
    <View style={styles.captions}>
      {ownSignal && (
        <SignalCaption
          key={`own:${ownSignal.timeS}:${ownSignal.signalId}`}
          signalId={ownSignal.signalId}
          origin={t('ownWhistle')}
          tone="neutral"
        />
      )}
      {heardSignal && (
        <SignalCaption
          key={heardSignal.timeS}
          signalId={heardSignal.signalId}
          origin={describeDirection(heardSignal.relativeBearingDeg)}
          tone="warning"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { alignItems: 'center', gap: SPACING.xs, pointerEvents: 'none' },
});
