import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeatherStatus } from '../../../../domain/passages/assessWeather';
import { getTotalDistanceNm } from '../../../../domain/passages/legs';
import type { Waypoint } from '../../../../domain/passages/passage';
import { RouteLayer } from '../../../../map/route/RouteLayer';
import type { LegStyle } from '../../../../map/route/routeScene';
import { AppMap, type AppMapProps } from '../../../shared/map/AppMap';
import { usePassageFormats } from './usePassageFormats';
import type { RouteLeg } from './useRouteLegs';

const LEG_STYLES: Record<WeatherStatus, LegStyle> = {
  within_limits: 'normal',
  over_limit: 'warning',
  not_checked: 'unknown',
};

export interface RouteProps {
  waypoints: readonly Waypoint[];
  legs: readonly RouteLeg[];
  /** One for each leg. Without them, only land crossings are marked. */
  statuses?: readonly WeatherStatus[];
}

export function RouteMap({
  waypoints,
  legs,
  statuses,
  ...mapProps
}: RouteProps & Omit<AppMapProps, 'description'>) {
  const { t } = useTranslation('passages');
  const summary = usePassageFormats().formatRouteSize(waypoints.length, getTotalDistanceNm(legs));
  const legStyles = useMemo(
    () =>
      legs.map((leg, index): LegStyle => {
        if (leg.crossesLand) return 'obstructed';
        const status = statuses?.[index];
        return status ? LEG_STYLES[status] : 'normal';
      }),
    [legs, statuses],
  );
  return (
    <AppMap
      description={t('map.description', { summary })}
      overlay={<RouteLayer waypoints={waypoints} legStyles={legStyles} />}
      {...mapProps}
    />
  );
}
