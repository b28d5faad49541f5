import type { RadarSettings } from '../../domain/radar/radarSettings';
import type { TrackedTarget } from '../../domain/radar/target';
import type { RadarTarget, TargetAppearance } from './targetPaths';

function getAppearance({ risk, isStale }: TrackedTarget): TargetAppearance {
  if (risk === 'close') return 'danger';
  return isStale ? 'stale' : 'normal';
}

export function createRadarTargets(
  targets: readonly TrackedTarget[],
  vectorMode: RadarSettings['vectorMode'],
): RadarTarget[] {
  return targets.map(target => ({
    id: target.report.mmsi,
    offsetNm: target.offsetNm,
    vectorKn: vectorMode === 'true' ? target.velocityKn : target.relativeVelocityKn,
    headingDeg: target.report.headingDeg ?? target.report.cogDeg,
    appearance: getAppearance(target),
  }));
}
