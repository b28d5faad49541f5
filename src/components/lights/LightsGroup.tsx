import { VectorShapes } from '../diagrams/VectorShapes';
import { FlashClock } from './FlashClock';
import { listLampShapes, type LightsView } from './lightShapes';

/** The lights visible from `bearingDeg`, as SVG elements. `isAnimated` runs those that flash. */
export function LightsGroup(props: LightsView & { isAnimated?: boolean }) {
  return (
    <FlashClock
      vessel={props.vessel}
      isAnimated={props.isAnimated}
      renderPhase={phaseMs => <VectorShapes shapes={listLampShapes(props, phaseMs)} />}
    />
  );
}
