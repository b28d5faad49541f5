import { useMemo } from 'react';
import { useObservable } from '../../../../components/common/useObservable';
import type { Position } from '../../../../domain/geodesy/position';
import { projectPosition } from '../../../../domain/map/mercator';
import type { WeatherAssessment } from '../../../../domain/passages/assessWeather';
import type { LandIntervals } from '../../../../domain/passages/landCrossing';
import { getTotalDistanceNm, type Leg } from '../../../../domain/passages/legs';
import type { Waypoint } from '../../../../domain/passages/passage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { GraticuleLayer, listGraticuleLabels } from '../../../../map/basemap/GraticuleLayer';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import { RouteLayer } from '../../../../map/route/RouteLayer';
import { layOutRoute, traceRoute } from '../../../../map/route/routeLayout';
import type { RouteAppearance } from '../../../../map/route/routeScene';
import { AppMap, type AppMapProps } from '../../../shared/map/AppMap';
import { usePlaceLabels } from '../../../shared/map/usePlaceLabels';
import type { ConditionFormats } from './useConditionFormats';
import { usePassageFormats } from './usePassageFormats';
import { useRouteLabels } from './useRouteLabels';

/** The padding leaves room for the labels around a fitted route. */
export const ROUTE_FIT_OPTIONS = { padding: 68, avoidsObstacles: true };

interface RouteMapProps
  extends
    RouteAppearance,
    Pick<
      AppMapProps,
      'camera' | 'description' | 'insets' | 'onPressPosition' | 'handleEvents' | 'children'
    > {
  waypoints: readonly Waypoint[];
  legs: readonly Leg[];
  /** These two have one entry for each leg, where it is known. */
  landIntervals: readonly (LandIntervals | undefined)[];
  assessments: readonly (WeatherAssessment | undefined)[];
  formats: ConditionFormats;
  /** The labels keep clear of it. */
  shipPosition?: Position | null;
  /** They take precedence over all others. Memoize them. */
  shipLabels?: readonly MapLabel[];
}

export function useRouteDescription(waypointCount: number, legs: readonly Leg[]): string {
  const { t } = useTranslation('passages');
  const summary = usePassageFormats().formatRouteSize(waypointCount, getTotalDistanceNm(legs));
  return t('map.description', { summary });
}

/** The chart of a passage: the map with a graticule, the route and its labels. */
export function RouteMap({
  waypoints,
  legs,
  landIntervals,
  assessments,
  formats,
  legStyles,
  selectedIndex,
  isUnderWay,
  shipPosition,
  shipLabels,
  children,
  ...mapProps
}: RouteMapProps) {
  const viewport = useObservable(mapProps.camera.coarseViewport);
  const trace = useMemo(
    () => traceRoute(waypoints, legs, landIntervals),
    [landIntervals, legs, waypoints],
  );
  const layout = useMemo(
    () => viewport && layOutRoute(trace, viewport, selectedIndex),
    [selectedIndex, trace, viewport],
  );
  const handles = useMemo(
    () => (layout ? [...layout.legHandles, ...layout.waypointHandles] : []),
    [layout],
  );
  const markerPoints = useMemo(
    () => [
      ...(layout?.waypointHandles.map(({ point }) => point) ?? []),
      ...(layout?.landfallPoints ?? []),
      ...(shipPosition ? [projectPosition(shipPosition)] : []),
    ],
    [layout, shipPosition],
  );

  const routeLabels = useRouteLabels(layout, { waypoints, legs, assessments, formats });
  const placeLabels = usePlaceLabels();
  const labels = useMemo(() => {
    const waypointNames = routeLabels
      .filter(({ kind }) => kind === 'marker')
      .map(({ text }) => text);
    return [
      ...(shipLabels ?? []),
      ...routeLabels,
      ...(viewport ? listGraticuleLabels(viewport) : []),
      ...placeLabels.filter(({ text }) => !waypointNames.some(name => name.startsWith(text))),
    ];
  }, [placeLabels, routeLabels, shipLabels, viewport]);

  return (
    <AppMap
      labels={labels}
      markerPoints={markerPoints}
      lines={layout?.lines}
      creditEdge="bottom"
      handles={mapProps.handleEvents && handles}
      {...mapProps}
    >
      <GraticuleLayer />
      {layout && (
        <RouteLayer
          layout={layout}
          legStyles={legStyles}
          selectedIndex={selectedIndex}
          isUnderWay={isUnderWay}
        />
      )}
      {children}
    </AppMap>
  );
}
