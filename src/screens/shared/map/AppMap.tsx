import { useMemo } from 'react';
import { basemap } from '../../../catalog/basemap';
import { portCatalog } from '../../../catalog/ports';
import { useUnits } from '../../../hooks/useUnits';
import { useLanguage } from '../../../i18n/useLanguage';
import { MapView, type MapViewProps } from '../../../map/MapView';

const ALTERNATIVE_NAME_PATTERN = / \(.*\)/;

export type AppMapProps = Omit<MapViewProps, 'basemap' | 'labels' | 'distanceUnit'> &
  Partial<Pick<MapViewProps, 'labels'>>;

/** The map with the bundled coastline, the ports' names and the user's distance unit. */
export function AppMap(mapProps: AppMapProps) {
  const { getText } = useLanguage();
  const { convertToBase, formatLimitText } = useUnits('distance');
  const labels = useMemo(
    () =>
      portCatalog.listAll().map(port => ({
        lat: port.lat,
        lon: port.lon,
        text: getText(port, 'name').replace(ALTERNATIVE_NAME_PATTERN, ''),
      })),
    [getText],
  );
  const distanceUnit = { lengthNm: convertToBase(1), formatDistance: formatLimitText };
  return <MapView basemap={basemap} labels={labels} distanceUnit={distanceUnit} {...mapProps} />;
}
