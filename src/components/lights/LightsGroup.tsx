import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useElapsedMs } from '../common/useElapsedMs';
import { useIsMotionReduced } from '../common/useIsMotionReduced';
import { VectorShapes } from '../diagrams/VectorShapes';
import { findFlashPeriodMs, listLampShapes, type LightsView } from './lightShapes';

interface LightsGroupProps extends LightsView {
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated?: boolean;
}

function FlashingLamps({ periodMs, ...props }: LightsGroupProps & { periodMs: number }) {
  const isFlashing = !useIsMotionReduced() && Boolean(props.isAnimated);
  const elapsedMs = useElapsedMs(isFlashing);
  // The lights change only at each half of `periodMs`, so the group renders only then.
  const [phaseMs, setPhaseMs] = useState(0);
  useAnimatedReaction(
    () => (elapsedMs.get() % periodMs >= periodMs / 2 ? periodMs / 2 : 0),
    (nextPhaseMs, previousPhaseMs) => {
      if (nextPhaseMs !== (previousPhaseMs ?? 0)) scheduleOnRN(setPhaseMs, nextPhaseMs);
    },
  );
  return <VectorShapes shapes={listLampShapes(props, isFlashing ? phaseMs : undefined)} />;
}

/** The lights visible from `bearingDeg`, as SVG elements. */
export function LightsGroup(props: LightsGroupProps) {
  const periodMs = findFlashPeriodMs(props.vessel);
  if (periodMs !== undefined) return <FlashingLamps {...props} periodMs={periodMs} />;
  return <VectorShapes shapes={listLampShapes(props)} />;
}
