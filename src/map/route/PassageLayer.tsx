import { useMemo } from 'react';
import { computeLegs } from '../../domain/passages/legs';
import type { Waypoint } from '../../domain/passages/passage';
import type { LegStyle } from '../../styles/routeColors';
import { useMapContext } from '../MapContext';
import { RouteLayer } from './RouteLayer';
import { layOutRoute, traceRoute } from './routeLayout';

interface PassageLayerProps {
  waypoints: readonly Waypoint[];
  /** One for each leg; memoize it. By default all legs are alike. */
  legStyles?: readonly LegStyle[];
}

/** A route on another map: its legs and numbered waypoints, without handles or a land check. */
export function PassageLayer({ waypoints, legStyles }: PassageLayerProps) {
  const { coarseViewport } = useMapContext();
  const trace = useMemo(() => traceRoute(waypoints, computeLegs(waypoints), []), [waypoints]);
  const layout = useMemo(
    () => ({ ...layOutRoute(trace, coarseViewport, undefined), legHandles: [] }),
    [coarseViewport, trace],
  );
  const defaultStyles = useMemo(() => trace.legs.map((): LegStyle => 'ahead'), [trace]);
  return (
    <RouteLayer
      layout={layout}
      legStyles={legStyles ?? defaultStyles}
      selectedIndex={undefined}
      isUnderWay={false}
    />
  );
}
