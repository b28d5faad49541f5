import { StyleSheet } from 'react-native';
import { Button } from '../../../../../components/common/Button';
import { RoundButton } from '../../../../../components/common/RoundButton';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { SPACING } from '../../../../../styles/metrics';
import { useBridgeSelector, useBridgeStore } from '../bridgeStore';

const ROUND_TURN_DEG = 360;

/** Cancels the trial turn, makes it a round turn, or orders it. The parent is a row. */
export function HelmOrderButtons() {
  const { t } = useTranslation('simulator');
  const { dispatch } = useBridgeStore();
  const turnDeg = useBridgeSelector(({ session }) => session.trialTurnDeg);
  const courseDeg = useBridgeSelector(({ frame }) => frame.own.orderedHeadingDeg) + turnDeg;
  const roundTurnDeg = turnDeg < 0 ? -ROUND_TURN_DEG : ROUND_TURN_DEG;
  const isRoundTurn = turnDeg === roundTurnDeg;
  return (
    <>
      <RoundButton
        icon="close"
        label={t('cancelTrial')}
        onPress={() => dispatch({ type: 'setTrialTurn', turnDeg: 0 })}
      />
      <RoundButton
        icon={turnDeg < 0 ? 'rotate-left' : 'rotate-right'}
        label={t(turnDeg < 0 ? 'roundTurnToPort' : 'roundTurnToStarboard')}
        isDisabled={isRoundTurn}
        onPress={() => dispatch({ type: 'setTrialTurn', turnDeg: roundTurnDeg })}
      />
      <Button
        label={
          isRoundTurn ? t('orderRoundTurn') : t('orderCourse', { course: formatBearing(courseDeg) })
        }
        onPress={() => dispatch({ type: 'giveOrder', command: { turnDeg } })}
        style={styles.order}
      />
    </>
  );
}

const styles = StyleSheet.create({
  order: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: 0 },
});
