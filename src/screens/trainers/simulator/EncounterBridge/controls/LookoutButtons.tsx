import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../../../components/common/RoundButton';
import { getItemAt } from '../../../../../domain/arrays';
import { getTrueBearingDeg } from '../../../../../domain/encounters/geometry';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { normalizeSignedAngle } from '../../../../../domain/geodesy/angles';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { listDetectedIndices, useBridgeSelector, useBridgeStore } from '../bridgeStore';
import type { BridgeMotion } from '../useBridgeMotion';

const MAX_OFF_CENTER_DEG = 38;

interface LookoutButtonsProps {
  motion: BridgeMotion;
  /** Shown between the two pairs of buttons. */
  children?: ReactNode;
}

export function LookoutButtons({ motion, children }: LookoutButtonsProps) {
  const { t } = useTranslation('simulator');
  const { dispatch, getState } = useBridgeStore();
  const isMagnified = useBridgeSelector(state => state.isMagnified);
  const hasTarget = useBridgeSelector(state => listDetectedIndices(state).length > 0);

  /** Returns the vessel nearest to the middle of the view, or else the selected or first target. */
  function findObservedIndex(): number | undefined {
    const state = getState();
    const getOffCenterDeg = ({ trueBearingDeg }: Sighting) =>
      Math.abs(normalizeSignedAngle(trueBearingDeg - motion.lookDeg.get()));
    const [centralSighting] = state.sightings
      .filter(sighting => getOffCenterDeg(sighting) <= MAX_OFF_CENTER_DEG)
      .sort((left, right) => getOffCenterDeg(left) - getOffCenterDeg(right));
    const indices = listDetectedIndices(state);
    return (
      centralSighting?.targetIndex ??
      indices.find(index => index === state.selectedIndex) ??
      indices[0]
    );
  }

  function selectTarget(selectedIndex: number | undefined) {
    dispatch({ type: 'setLookout', lookout: { selectedIndex } });
    motion.turnView(selectedIndex);
  }

  /** Centres the selected target or, if it is already centred, the next one. */
  function findTarget() {
    const indices = listDetectedIndices(getState());
    const { selectedIndex = 0 } = getState();
    const isCentered = motion.trackedIndex.get() === selectedIndex && motion.offsetDeg.get() === 0;
    selectTarget(indices.find(index => index >= selectedIndex + Number(isCentered)) ?? indices[0]);
  }

  function lookAhead() {
    dispatch({ type: 'setLookout', lookout: { isMagnified: false } });
    motion.turnView(undefined);
  }

  function toggleBinoculars() {
    if (!isMagnified) selectTarget(findObservedIndex());
    dispatch({ type: 'setLookout', lookout: { isMagnified: !isMagnified } });
  }

  function takeBearing() {
    const targetIndex = findObservedIndex();
    if (targetIndex === undefined) return;
    const { own, targets, timeS } = getState().frame;
    const bearingDeg = getTrueBearingDeg(own, getItemAt(targets, targetIndex));
    selectTarget(targetIndex);
    dispatch({ type: 'recordBearing', bearing: { targetIndex, timeS, bearingDeg } });
  }

  return (
    <View style={styles.buttons}>
      <RoundButton
        variant="header"
        icon="navigation-outline"
        label={t('lookAhead')}
        onPress={lookAhead}
      />
      <RoundButton
        variant="header"
        icon="crosshairs"
        label={t('findTarget')}
        isDisabled={!hasTarget}
        onPress={findTarget}
      />
      <View style={styles.middle}>{children}</View>
      <RoundButton
        variant="header"
        icon="compass-outline"
        label={t('takeBearing')}
        isDisabled={!hasTarget}
        onPress={takeBearing}
      />
      <RoundButton
        variant="header"
        icon="binoculars"
        label={t('binoculars')}
        isSelected={isMagnified}
        onPress={toggleBinoculars}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
  middle: { flex: 1, pointerEvents: 'none' },
});
