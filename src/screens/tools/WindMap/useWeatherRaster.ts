import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { getPreloadBounds, type Viewport } from '../../../domain/map/viewport';
import { createRasterStencil } from '../../../domain/weather/rasterStencil';
import { coversTime } from '../../../domain/weather/timeline';
import type { WeatherGrid } from '../../../domain/weather/weatherGrid';
import { createWeatherRaster, type WeatherLayer } from '../../../domain/weather/weatherRaster';

/** Returns null until the map has a `viewport`. */
export function useWeatherRaster(
  grids: readonly WeatherGrid[],
  viewport: Viewport | null,
  layer: WeatherLayer,
  timeMs: number,
) {
  // The list keeps its identity from hour to hour, and so does the stencil.
  const latestGrids = grids.filter(grid => coversTime(grid, timeMs));
  const [validGrids, setValidGrids] = useState(latestGrids);
  if (!shallowEqual(validGrids, latestGrids)) setValidGrids(latestGrids);

  const isSeaOnly = layer === 'waves';
  const stencil = useMemo(
    () => viewport && createRasterStencil(validGrids, getPreloadBounds(viewport), isSeaOnly),
    [isSeaOnly, validGrids, viewport],
  );
  return useMemo(
    () => stencil && createWeatherRaster(stencil, layer, timeMs),
    [layer, stencil, timeMs],
  );
}
