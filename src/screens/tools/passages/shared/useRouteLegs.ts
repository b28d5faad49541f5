import { useMemo } from 'react';
import { basemap } from '../../../../catalog/basemap';
import { portCatalog } from '../../../../catalog/ports';
import { createLandChecker } from '../../../../domain/passages/landCrossing';
import { computeLegs, type Leg } from '../../../../domain/passages/legs';
import type { Waypoint } from '../../../../domain/passages/passage';

const checkLand = createLandChecker(basemap, portCatalog.listAll());

export interface RouteLeg extends Leg {
  crossesLand: boolean;
}

export function useRouteLegs(waypoints: readonly Waypoint[]): RouteLeg[] {
  return useMemo(
    () => computeLegs(waypoints).map(leg => ({ ...leg, crossesLand: checkLand(leg) })),
    [waypoints],
  );
}
