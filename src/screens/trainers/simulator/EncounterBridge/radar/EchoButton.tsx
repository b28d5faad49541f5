import { StyleSheet } from 'react-native';
import { Touchable } from '../../../../../components/common/Touchable';
import { getItemAt } from '../../../../../domain/arrays';
import { getOffsetNm } from '../../../../../domain/encounters/geometry';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { MIN_TOUCH_SIZE } from '../../../../../styles/metrics';
import { useBridgeSelector, useBridgeStore } from '../bridgeStore';
import type { BridgeMotion } from '../useBridgeMotion';
import { getScopePoint, type ScopeScale } from './scopeScale';

/** The button follows its echo when that has moved by this many points. */
const MAX_LAG = 3;

interface EchoButtonProps {
  scale: ScopeScale;
  motion: BridgeMotion;
  targetIndex: number;
}

/** The touch area of an echo. Pressing it selects the target and turns the view to it. */
export function EchoButton({ scale, motion, targetIndex }: EchoButtonProps) {
  const { t } = useTranslation('simulator');
  const store = useBridgeStore();
  const { x, y } = useBridgeSelector(
    ({ frame }) =>
      getScopePoint(scale, getOffsetNm(frame.own, getItemAt(frame.targets, targetIndex))),
    (left, right) => Math.hypot(left.x - right.x, left.y - right.y) < MAX_LAG,
  );

  function selectTarget() {
    store.dispatch({ type: 'setLookout', lookout: { selectedIndex: targetIndex } });
    motion.turnView(targetIndex);
  }

  return (
    <Touchable
      aria-label={t('target', { number: targetIndex + 1 })}
      onPress={selectTarget}
      style={[styles.button, { left: x, top: y }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
});
