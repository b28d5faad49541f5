import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { getPreloadBounds, type Viewport } from '../../../domain/map/viewport';
import {
  createRasterStencil,
  moveRasterStencil,
  type RasterStencil,
} from '../../../domain/weather/rasterStencil';
import { coversTime } from '../../../domain/weather/timeline';
import type { WeatherGrid } from '../../../domain/weather/weatherGrid';
import { createWeatherRaster, type WeatherLayer } from '../../../domain/weather/weatherRaster';

/** The stencil keeps its identity from hour to hour. A camera move derives it from the last one. */
function useRasterStencil(grids: WeatherGrid[], viewport: Viewport | null, isSeaOnly: boolean) {
  const [previous, setPrevious] = useState<{ viewport: Viewport; stencil: RasterStencil }>();
  if (!viewport) return null;
  const previousGrids = previous?.stencil.terms.map(({ grid }) => grid);
  const isReusable =
    previous?.stencil.isSeaOnly === isSeaOnly && shallowEqual(previousGrids, grids);
  if (isReusable && previous.viewport === viewport) return previous.stencil;

  const bounds = getPreloadBounds(viewport);
  const stencil = isReusable
    ? moveRasterStencil(previous.stencil, bounds)
    : createRasterStencil(grids, bounds, isSeaOnly);
  setPrevious({ viewport, stencil });
  return stencil;
}

/** Returns null until the map has a `viewport`. */
export function useWeatherRaster(
  grids: readonly WeatherGrid[],
  viewport: Viewport | null,
  layer: WeatherLayer,
  timeMs: number,
) {
  const validGrids = grids.filter(grid => coversTime(grid, timeMs));
  const stencil = useRasterStencil(validGrids, viewport, layer === 'waves');
  return useMemo(
    () => stencil && createWeatherRaster(stencil, layer, timeMs),
    [layer, stencil, timeMs],
  );
}
