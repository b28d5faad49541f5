import { useMemo } from 'react';
import { unprojectPoint } from '../../../domain/map/mercator';
import type { Viewport } from '../../../domain/map/viewport';
import {
  findPressureCenters,
  selectLabelledSegments,
  traceIsobars,
} from '../../../domain/weather/pressureChart';
import type { WeatherGrid } from '../../../domain/weather/weatherGrid';
import type { MapLabel } from '../../../map/basemap/mapLabel';
import { usePlaceLabels } from '../../shared/map/usePlaceLabels';
import { getWeatherRaster } from './getWeatherRaster';
import { useShownTimeSelector, type Playhead } from './playhead';

/**
 * Returns the isobars and centres around `viewport` at the shown hour, and labels that name only ports
 * beside them. Without a `viewport`, it returns the usual labels.
 */
export function usePressureChart(
  grids: readonly WeatherGrid[],
  viewport: Viewport | null,
  playhead: Playhead,
) {
  const placeLabels = usePlaceLabels();
  const timeMs = useShownTimeSelector(playhead, shownMs => (viewport ? shownMs : 0));
  const raster = viewport && getWeatherRaster(grids, viewport, 'pressure', timeMs);
  return useMemo(() => {
    if (!raster) return { centers: [], labels: placeLabels };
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
