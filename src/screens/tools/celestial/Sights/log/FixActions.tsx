import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../../components/common/Button';
import { Notice } from '../../../../../components/common/Notice';
import { ConfirmDialog } from '../../../../../components/modals/ConfirmDialog';
import { isFixRecent, type ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import type { LeastSquaresFix } from '../../../../../domain/celestial/fix/solveFix';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import type { Motion } from '../../../../../domain/location/deadReckoning';
import { NAUTICAL_MILE_M } from '../../../../../domain/units/convertUnits';
import { useActiveSelector } from '../../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../../hooks/useStore';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { startReckoning } from '../../../../../store/position/reckoningActions';
import { layout } from '../../../../../styles/layout';
import { MotionSheet, useMotionText } from './MotionRow';
import { useRoundWarning } from './useRoundWarning';

interface UseFixButtonProps {
  round: ReducedRound;
  fix: LeastSquaresFix;
  motion: Motion | null;
  zone: ClockZone;
}

/** Starts dead reckoning from `fix`. While `motion` is unknown, it asks for that instead. */
function UseFixButton({ round, fix, motion, zone }: UseFixButtonProps) {
  const { t } = useTranslation('starFix');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [openModal, setOpenModal] = useState<'motion' | 'confirmation' | null>(null);
  const warning = useRoundWarning(round, zone);
  const motionText = useMotionText(motion);
  const { position, accuracyNm } = fix;
  const { timeMs } = round;
  const isInUse = useActiveSelector(
    ({ ownPosition: { reckoning } }) =>
      reckoning?.fix.lat === position.lat && reckoning.fix.lon === position.lon,
  );

  function applyFix() {
    const accuracyM = accuracyNm * NAUTICAL_MILE_M;
    if (motion)
      dispatch(startReckoning({ ...position, timeMs, accuracyM, origin: 'celestial' }, motion));
    setOpenModal(null);
  }

  return (
    <>
      {isInUse ? (
        <Button
          variant="text"
          icon="check-circle"
          label={t('useFix.inUse')}
          onPress={() => navigation.navigate('OwnPosition')}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('useFix')}
          onPress={() => setOpenModal(motion ? 'confirmation' : 'motion')}
          style={styles.button}
        />
      )}
      <MotionSheet
        isVisible={openModal === 'motion'}
        motion={motion}
        onClose={() => setOpenModal(null)}
      />
      <ConfirmDialog
        isVisible={openModal === 'confirmation'}
        icon="star-four-points"
        title={t('useFix.title')}
        message={t('useFix.message', {
          position: formatPosition(position),
          time: formatClockTime(timeMs, zone, 'minutes'),
          motion: motionText,
        })}
        confirmLabel={t('useFix.confirm')}
        onConfirm={applyFix}
        onCancel={() => setOpenModal(null)}
      >
        {warning && <Notice tone="warning" title={warning.title} />}
      </ConfirmDialog>
    </>
  );
}

interface FixActionsProps extends Pick<UseFixButtonProps, 'motion' | 'zone'> {
  round: ReducedRound | null;
  nowMs: number;
}

export const FixActions = memo(function FixActions({
  round,
  nowMs,
  ...buttonProps
}: FixActionsProps) {
  const { t } = useTranslation('starFix');
  const navigation = useAppNavigation();
  const usableFix = round && isFixRecent(round.timeMs, nowMs) ? round.fix : null;
  return (
    <View style={layout.wrappedRow}>
      <Button
        variant={usableFix ? 'outline' : 'filled'}
        icon={usableFix ? undefined : 'plus'}
        label={t('addSight')}
        onPress={() => navigation.navigate('SightForm')}
        style={styles.button}
      />
      {round && usableFix && <UseFixButton round={round} fix={usableFix} {...buttonProps} />}
    </View>
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
