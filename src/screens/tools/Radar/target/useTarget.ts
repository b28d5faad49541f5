import type { TrackedTarget } from '../../../../domain/radar/target';
import { useRadarSelector } from '../useRadar';

/** Returns undefined once the target has expired, and while own position is unknown. */
export function useTarget(targetId: string): TrackedTarget | undefined {
  return useRadarSelector(({ targets }) => targets.find(({ id }) => id === targetId));
}
