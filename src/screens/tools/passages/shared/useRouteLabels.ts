import { useMemo } from 'react';
import { getItemAt } from '../../../../domain/arrays';
import { unprojectPoint, type Point } from '../../../../domain/map/mercator';
import { getWeatherLevel, type WeatherAssessment } from '../../../../domain/passages/assessWeather';
import type { Leg } from '../../../../domain/passages/legs';
import type { Waypoint } from '../../../../domain/passages/passage';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import type { LegHandle, RouteLayout } from '../../../../map/route/routeLayout';
import { ROUTE_PALETTES } from '../../../../styles/routeColors';
import { useTheme } from '../../../../styles/theme';
import type { ConditionFormats } from './useConditionFormats';
import { usePassageFormats } from './usePassageFormats';

/** With more markers in view, only the route's ends are named. */
const MAX_NAMED_MARKER_COUNT = 8;
const MIN_ROUNDED_DISTANCE_NM = 10;

interface LabelledRoute {
  waypoints: readonly Waypoint[];
  legs: readonly Leg[];
  assessments: readonly (WeatherAssessment | undefined)[];
  formats: ConditionFormats;
}

/** Returns the normal of a leg that points away from the route's centre, where there is most room. */
function getOutwardNormal({ point, direction }: LegHandle, center: Point): Point {
  const sign = (point.y - center.y) * direction.x >= (point.x - center.x) * direction.y ? 1 : -1;
  return { x: -sign * direction.y, y: sign * direction.x };
}

/** Returns each visible leg's course, distance and adverse weather, and then the waypoints' names. */
export function useRouteLabels(
  layout: RouteLayout | null,
  { waypoints, legs, assessments, formats }: LabelledRoute,
): MapLabel[] {
  const { t } = useTranslation('passages');
  const { formatShortDistanceParts } = usePassageFormats();
  const palette = ROUTE_PALETTES[useTheme().name];

  return useMemo(() => {
    if (!layout) return [];

    function formatDistance(distanceNm: number): string {
      const { value, unit } = formatShortDistanceParts(
        distanceNm,
        distanceNm < MIN_ROUNDED_DISTANCE_NM ? 1 : 0,
      );
      return `${value} ${unit}`;
    }

    function createBadge(assessment: WeatherAssessment | undefined): MapLabel['badge'] {
      const level = getWeatherLevel(assessment);
      if (!assessment || (level !== 'over_limit' && level !== 'near_limit')) return undefined;
      return {
        icon: assessment.limitingQuantity,
        text:
          assessment.limitingQuantity === 'wind'
            ? formats.wind.formatValue(assessment.windKn)
            : formats.waves.formatValue(assessment.waveM),
        color: palette.legs[level],
        textColor: level === 'near_limit' ? palette.onNearLimit : palette.onMarker,
      };
    }

    const legLabels = layout.legHandles.map((handle): MapLabel => {
      const { courseDeg, distanceNm, end } = getItemAt(legs, handle.index);
      const course = formatBearing(courseDeg);
      return {
        ...unprojectPoint(handle.point),
        kind: 'card',
        text: end.isGreatCircle ? t('map.greatCircleCourse', { course }) : course,
        detail: formatDistance(distanceNm),
        badge: createBadge(assessments[handle.index]),
        direction: getOutwardNormal(handle, layout.center),
      };
    });
    const exceedsLabelLimit = layout.waypointHandles.length > MAX_NAMED_MARKER_COUNT;
    const nameLabels = layout.waypointHandles
      .filter(({ index }) => !exceedsLabelLimit || index === 0 || index === waypoints.length - 1)
      .map(({ index }) => getItemAt(waypoints, index))
      .filter(({ name }) => name !== '')
      .map(({ lat, lon, name }): MapLabel => ({ lat, lon, kind: 'marker', text: name }));
    return [...legLabels, ...nameLabels];
  }, [assessments, formatShortDistanceParts, layout, legs, formats, palette, t, waypoints]);
}
