import { useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { LitVessel } from '../../domain/lights/getVisibleLights';
import { useElapsedMs } from '../common/useElapsedMs';
import { useIsMotionReduced } from '../common/useIsMotionReduced';
import { findFlashPeriodMs } from './lightShapes';

interface FlashClockProps {
  vessel: LitVessel;
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated?: boolean;
  /** Without `phaseMs`, every light is lit. */
  renderPhase(phaseMs?: number): ReactNode;
}

function RunningClock({
  periodMs,
  isAnimated,
  renderPhase,
}: FlashClockProps & { periodMs: number }) {
  const isFlashing = !useIsMotionReduced() && Boolean(isAnimated);
  const elapsedMs = useElapsedMs(isFlashing);
  // The lights change only at each half of `periodMs`, so the group renders only then.
  const [phaseMs, setPhaseMs] = useState(0);
  useAnimatedReaction(
    () => (elapsedMs.get() % periodMs >= periodMs / 2 ? periodMs / 2 : 0),
    (nextPhaseMs, previousPhaseMs) => {
      if (nextPhaseMs !== (previousPhaseMs ?? 0)) scheduleOnRN(setPhaseMs, nextPhaseMs);
    },
  );
  return renderPhase(isFlashing ? phaseMs : undefined);
}

/** Renders at each change of a vessel's flashing lights. Other vessels start no animation. */
export function FlashClock(props: FlashClockProps) {
  const periodMs = findFlashPeriodMs(props.vessel);
  return periodMs === undefined ? (
    props.renderPhase()
  ) : (
    <RunningClock {...props} periodMs={periodMs} />
  );
}
