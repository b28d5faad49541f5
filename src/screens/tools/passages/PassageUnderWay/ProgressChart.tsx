import { useMemo } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../../../components/common/useObservable';
import { snapPosition } from '../../../../domain/map/viewport';
import type { Observable } from '../../../../domain/observable';
import { useOwnPositionSelector } from '../../../../hooks/usePosition';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import { OwnShipLayer } from '../../../../map/route/OwnShipLayer';
import { useCameraFit, type MapCamera } from '../../../../map/useMapCamera';
import { useTheme } from '../../../../styles/theme';
import { ROUTE_FIT_OPTIONS, RouteMap, useRouteDescription } from '../shared/RouteMap';
import { usePassageFormats } from '../shared/usePassageFormats';
import { usePassageProgress } from './ProgressProvider';

const FIT_OPTIONS = { ...ROUTE_FIT_OPTIONS, padding: 92 };

interface ProgressChartProps {
  camera: MapCamera;
  insets: EdgeInsets;
  /** The height of what covers the chart below the header. */
  bannerHeight: Observable<number>;
}

/** Returns the ship as the chart draws it, which most fixes do not change. */
function useChartedShip() {
  return useOwnPositionSelector(({ fix, reckoning }) => {
    if (!fix) return null;
    const isUncertain = fix.source === 'deadReckoning' || fix.isSuspect;
    return {
      ...snapPosition(fix),
      cogDeg: fix.cogDeg && Math.round(fix.cogDeg),
      accuracyM: isUncertain ? fix.accuracyM : 0,
      isUncertain,
      reckoning,
      reckonedAtMs: reckoning ? fix.timeMs : 0,
    };
  });
}

export function ProgressChart({ camera, insets, ...props }: ProgressChartProps) {
  const bannerHeight = useObservable(props.bannerHeight);
  const { t } = useTranslation('following');
  const { formatTime } = usePassageFormats();
  const { colors } = useTheme();
  const progress = usePassageProgress();
  const { leg } = progress;
  const { waypoints } = progress.passage;
  const description = useRouteDescription(waypoints.length, progress.legs);
  const ship = useChartedShip();
  const fittedPositions = leg ? [ship ?? leg.start, leg.end] : waypoints;
  useCameraFit(camera, fittedPositions, insets.top + bannerHeight, FIT_OPTIONS);
  const labelInsets = useMemo(
    () => ({ ...insets, top: insets.top + bannerHeight }),
    [bannerHeight, insets],
  );
  const shipLabels = useMemo((): MapLabel[] | undefined => {
    if (!ship?.reckoning) return undefined;
    const badge = {
      text: t('reckonedAt', { time: formatTime(ship.reckonedAtMs) }),
      color: colors.caution,
      textColor: colors.onCaution,
    };
    const { lat, lon, timeMs } = ship.reckoning.fix;
    return [
      { lat: ship.lat, lon: ship.lon, kind: 'card', text: '', badge },
      { lat, lon, text: t('fixedAt', { time: formatTime(timeMs) }), isOnRoute: true },
    ];
  }, [colors, formatTime, ship, t]);

  return (
    <RouteMap
      camera={camera}
      insets={labelInsets}
      description={description}
      waypoints={waypoints}
      legs={progress.legs}
      landIntervals={progress.landIntervals}
      assessments={progress.assessments}
      formats={progress.formats}
      legStyles={progress.legStyles}
      selectedIndex={progress.legIndex + 1}
      isUnderWay
      shipPosition={ship}
      shipLabels={shipLabels}
    >
      {ship && <OwnShipLayer {...ship} />}
    </RouteMap>
  );
}
