import { groupItems } from '../arrays';
import type { ImportWarning } from '../passages/importWarning';
import {
  createWaypoint,
  MAX_NAME_LENGTH,
  normalizeName,
  type PassagePlan,
  type Waypoint,
} from '../passages/passage';
import { createEmptyPlan } from '../passages/passageDraft';
import type { FileRoute } from './routeFile';

function findCommonestSpeedKn(waypoints: readonly Waypoint[]): number | undefined {
  const speedsKn = waypoints.map(waypoint => waypoint.speedKn).filter(Boolean);
  const groups = [...groupItems(speedsKn, speedKn => speedKn).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}

/** The file's commonest speed becomes the passage's, so that those legs follow a change of it. */
export function createImportedPlan(
  route: FileRoute,
  fileName: string,
  nowMs: number,
): { plan: PassagePlan; importWarnings: ImportWarning[] } {
  const defaults = createEmptyPlan(nowMs);
  const speedKn = findCommonestSpeedKn(route.waypoints) ?? defaults.speedKn;
  const hasLongName = [route, ...route.waypoints].some(({ name }) => name.length > MAX_NAME_LENGTH);
  return {
    plan: {
      ...defaults,
      name: normalizeName(route.name || fileName.replace(/\.\w+$/, '')),
      departAtMs: route.departAtMs ?? defaults.departAtMs,
      speedKn,
      waypoints: route.waypoints.map(waypoint =>
        createWaypoint(waypoint, waypoint.name, {
          ...waypoint,
          speedKn: waypoint.speedKn === speedKn ? undefined : waypoint.speedKn,
        }),
      ),
    },
    importWarnings: hasLongName ? [...route.warnings, 'shortened_names'] : route.warnings,
  };
}
