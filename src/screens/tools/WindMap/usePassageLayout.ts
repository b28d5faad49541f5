import { useMemo } from 'react';
import type { Viewport } from '../../../domain/map/viewport';
import { computeLegs } from '../../../domain/passages/legs';
import type { Passage } from '../../../domain/passages/passage';
import { layOutRoute, traceRoute } from '../../../map/route/routeLayout';
import type { LegStyle } from '../../../styles/routeColors';

/** Returns the props of a `RouteLayer` of `passage`, without handles or a land check. */
export function usePassageLayout(passage: Passage | undefined, viewport: Viewport | null) {
  const trace = passage && traceRoute(passage.waypoints, computeLegs(passage.waypoints), []);
  return useMemo(() => {
    if (!trace || !viewport) return undefined;
    return {
      layout: { ...layOutRoute(trace, viewport, undefined), legHandles: [] },
      legStyles: trace.legs.map((): LegStyle => 'ahead'),
      selectedIndex: undefined,
      isUnderWay: false,
    };
  }, [trace, viewport]);
}
