import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { ResolvedPosition } from '../../../../domain/location/positionChoice';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import { OwnShipLayer } from '../../../../map/route/OwnShipLayer';
import type { MapCamera } from '../../../../map/useMapCamera';
import { useTheme } from '../../../../styles/theme';
import { RouteMap } from '../shared/RouteMap';
import { usePassageFormats } from '../shared/usePassageFormats';
import type { PassageProgress } from './usePassageProgress';

interface ProgressChartProps {
  camera: MapCamera;
  insets: EdgeInsets;
  /** The height of what covers the chart below the header. */
  bannerHeight: number;
  progress: PassageProgress;
  own: ResolvedPosition;
}

export function ProgressChart({
  camera,
  insets,
  bannerHeight,
  progress,
  own: { fix, reckoning },
}: ProgressChartProps) {
  const { t } = useTranslation('following');
  const { formatTime } = usePassageFormats();
  const { colors } = useTheme();
  const labelInsets = useMemo(
    () => ({ ...insets, top: insets.top + bannerHeight }),
    [bannerHeight, insets],
  );
  const shipLabels = useMemo((): MapLabel[] | undefined => {
    if (!fix || !reckoning) return undefined;
    const badge = {
      text: t('reckonedAt', { time: formatTime(fix.timeMs) }),
      color: colors.caution,
      textColor: colors.onCaution,
    };
    const { lat, lon, timeMs } = reckoning.fix;
    return [
      { lat: fix.lat, lon: fix.lon, kind: 'card', text: '', badge },
      { lat, lon, text: t('fixedAt', { time: formatTime(timeMs) }) },
    ];
  }, [colors, fix, formatTime, reckoning, t]);

  return (
    <RouteMap
      camera={camera}
      insets={labelInsets}
      waypoints={progress.passage.waypoints}
      legs={progress.legs}
      landIntervals={progress.landIntervals}
      assessments={progress.assessments}
      limits={progress.passage}
      legStyles={progress.legStyles}
      selectedIndex={progress.legIndex + 1}
      isUnderWay
      shipPosition={fix}
      shipLabels={shipLabels}
    >
      {fix && (
        <OwnShipLayer {...fix} isUncertain={fix.source === 'deadReckoning' || fix.isSuspect} />
      )}
    </RouteMap>
  );
}
