import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../../../domain/geodesy/position';
import { projectPosition } from '../../../../domain/map/mercator';
import type { WeatherAssessment } from '../../../../domain/passages/assessWeather';
import type { LandIntervals } from '../../../../domain/passages/landCrossing';
import { getTotalDistanceNm, type Leg } from '../../../../domain/passages/legs';
import type { Waypoint } from '../../../../domain/passages/passage';
import { GraticuleLayer, listGraticuleLabels } from '../../../../map/basemap/GraticuleLayer';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import { RouteLayer } from '../../../../map/route/RouteLayer';
import { layOutRoute, traceRoute } from '../../../../map/route/routeLayout';
import type { RouteAppearance } from '../../../../map/route/routeScene';
import type { HandleControls } from '../../../../map/useHandleDrag';
import { AppMap, type AppMapProps } from '../../../shared/map/AppMap';
import { usePlaceLabels } from '../../../shared/map/usePlaceLabels';
import { usePassageFormats } from './usePassageFormats';
import { useRouteLabels, type WeatherLimits } from './useRouteLabels';

/** Leaves room for the labels and the controls around a fitted route. */
export const ROUTE_FIT_PADDING = 68;

interface RouteMapProps
  extends RouteAppearance, Pick<AppMapProps, 'camera' | 'insets' | 'onPressPosition' | 'children'> {
  waypoints: readonly Waypoint[];
  legs: readonly Leg[];
  /** These two have one entry for each leg, where it is known. */
  landIntervals: readonly (LandIntervals | undefined)[];
  assessments: readonly (WeatherAssessment | undefined)[];
  limits: WeatherLimits | null;
  /** The labels keep clear of it. */
  shipPosition?: Position | null;
  /** They take precedence over all others. Memoize them. */
  shipLabels?: readonly MapLabel[];
  /** Makes the waypoints and the legs' middles draggable. */
  handleEvents?: Omit<HandleControls, 'handles'>;
}

/** The chart of a passage: the map with a graticule, the route and its labels. */
export function RouteMap({
  waypoints,
  legs,
  landIntervals,
  assessments,
  limits,
  legStyles,
  selectedIndex,
  isUnderWay,
  shipPosition,
  shipLabels,
  handleEvents,
  children,
  ...mapProps
}: RouteMapProps) {
  const { t } = useTranslation('passages');
  const summary = usePassageFormats().formatRouteSize(waypoints.length, getTotalDistanceNm(legs));
  const viewport = mapProps.camera.coarseViewport;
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

  const routeLabels = useRouteLabels(layout, { waypoints, legs, assessments, limits });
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
      description={t('map.description', { summary })}
      labels={labels}
      markerPoints={markerPoints}
      creditEdge="bottom"
      handleControls={handleEvents && { ...handleEvents, handles }}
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
