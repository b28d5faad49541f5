import type { TrackedTarget } from '../../../../domain/radar/target';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { useRadarSelector } from '../useRadar';

/** Returns undefined once the target has expired, and while own position is unknown. */
export function findTarget(
  { targets }: RadarPicture,
  targetId: string | null,
): TrackedTarget | undefined {
  return targetId === null ? undefined : targets.find(target => target.id === targetId);
}

export function useTarget(targetId: string): TrackedTarget | undefined {
  return useRadarSelector(snapshot => findTarget(snapshot, targetId));
}
