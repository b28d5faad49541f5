import { useMemo } from 'react';
import { basemap } from '../../../catalog/basemap';
import { useUnits } from '../../../hooks/useUnits';
import { MapView, type MapViewProps } from '../../../map/MapView';
import { usePlaceLabels } from './usePlaceLabels';

export type AppMapProps = Omit<MapViewProps, 'basemap' | 'labels' | 'distanceUnit'> &
  Partial<Pick<MapViewProps, 'labels'>>;

/** The map with the bundled coastline, the names of ports and places and the user's distance unit. */
export function AppMap(mapProps: AppMapProps) {
  const { convertToBase, formatLimitText } = useUnits('distance');
  const labels = usePlaceLabels();
  const distanceUnit = useMemo(
    () => ({ lengthNm: convertToBase(1), formatDistance: formatLimitText }),
    [convertToBase, formatLimitText],
  );
  return <MapView basemap={basemap} labels={labels} distanceUnit={distanceUnit} {...mapProps} />;
}
