import { useMemo } from 'react';
import { unprojectPoint } from '../../../domain/map/mercator';
import {
  findPressureCenters,
  selectLabelledSegments,
  traceIsobars,
} from '../../../domain/weather/pressureChart';
import type { WeatherRaster } from '../../../domain/weather/weatherRaster';
import type { MapLabel } from '../../../map/basemap/mapLabel';
import { usePlaceLabels } from '../../shared/map/usePlaceLabels';

/** Returns the isobars and centres of a pressure raster, and labels that name only ports beside them. */
export function usePressureChart(raster: WeatherRaster | null) {
  const placeLabels = usePlaceLabels();
  return useMemo(() => {
    if (!raster) return { labels: placeLabels };
    const segments = traceIsobars(raster);
    const isobarLabels = selectLabelledSegments(segments, raster.cellSize).map(
      ({ start, pressureHpa }): MapLabel => ({
        ...unprojectPoint(start),
        kind: 'water',
        text: String(pressureHpa),
      }),
    );
    const portLabels = placeLabels.filter(({ kind = 'port' }) => kind === 'port');
    return {
      segments,
      centers: findPressureCenters(raster),
      labels: [...isobarLabels, ...portLabels],
    };
  }, [placeLabels, raster]);
}
