import { useMemo } from 'react';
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

/** In pixels. The raster follows a pan in these steps, which its margin absorbs. */
const PAN_STEP = 96;

let latestStencil: RasterStencil | undefined;

function snapViewport(viewport: Viewport): Viewport {
  const step = PAN_STEP * viewport.resolution;
  const snapCoordinate = (value: number) => Math.round(value / step) * step;
  return { ...viewport, x: snapCoordinate(viewport.x), y: snapCoordinate(viewport.y) };
}

/** The stencil keeps its identity from hour to hour. A camera move or a reopening derives it from the last. */
function getRasterStencil(grids: WeatherGrid[], viewport: Viewport, layer: WeatherLayer) {
  const isSeaOnly = layer === 'waves';
  // Finding a high or a low at the edge of the view takes the whole margin.
  const bounds = getPreloadBounds(layer === 'pressure' ? viewport : snapViewport(viewport));
  const latestGrids = latestStencil?.terms.map(({ grid }) => grid);
  latestStencil =
    latestStencil?.isSeaOnly === isSeaOnly && shallowEqual(latestGrids, grids)
      ? moveRasterStencil(latestStencil, bounds)
      : createRasterStencil(grids, bounds, isSeaOnly);
  return latestStencil;
}

/** Returns null until the map has a `viewport`. */
export function useWeatherRaster(
  grids: readonly WeatherGrid[],
  viewport: Viewport | null,
  layer: WeatherLayer,
  timeMs: number,
) {
  const validGrids = grids.filter(grid => coversTime(grid, timeMs));
  const stencil = viewport && getRasterStencil(validGrids, viewport, layer);
  return useMemo(
    () => stencil && createWeatherRaster(stencil, layer, timeMs),
    [layer, stencil, timeMs],
  );
}
