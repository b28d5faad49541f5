import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Bounds } from '../../../domain/map/mercator';
import { getPreloadBounds, getViewportBounds, type Viewport } from '../../../domain/map/viewport';
import {
  createAtmosphereRaster,
  createAtmosphereStencil,
} from '../../../domain/weather/atmosphereRaster';
import { coversTime } from '../../../domain/weather/timeline';
import { createWaveRaster } from '../../../domain/weather/waveRaster';
import {
  createWaveStencil,
  moveWaveStencil,
  type WaveStencil,
} from '../../../domain/weather/waveStencil';
import type { WeatherGrid } from '../../../domain/weather/weatherGrid';
import {
  computeCellSize,
  computeRasterGeometry,
  type WeatherLayer,
  type WeatherRaster,
} from '../../../domain/weather/weatherRaster';
import { COARSE_STEP } from '../../../map/useMapCamera';

const getAtmosphereStencil = lruMemoize(createAtmosphereStencil, { equalityCheck: shallowEqual });
let waveStencil: WaveStencil | undefined;
let latest:
  { grids: readonly WeatherGrid[]; layer: WeatherLayer; raster: WeatherRaster } | undefined;

/** Returns all that can come into view before the camera reports its next viewport. */
function getReachableBounds(viewport: Viewport): Bounds {
  const width = viewport.width + 2 * COARSE_STEP;
  const height = viewport.height + 2 * COARSE_STEP;
  return getViewportBounds({ ...viewport, width, height });
}

function containsBounds(outer: Bounds, { left, top, right, bottom }: Bounds): boolean {
  return outer.left <= left && outer.top <= top && outer.right >= right && outer.bottom >= bottom;
}

/** A camera move or a reopening derives the stencil from the last. */
function getWaveStencil(grids: WeatherGrid[], bounds: Bounds): WaveStencil {
  const latestGrids = waveStencil?.terms.map(({ grid }) => grid);
  waveStencil =
    waveStencil && shallowEqual(latestGrids, grids)
      ? moveWaveStencil(waveStencil, bounds)
      : createWaveStencil(grids, bounds);
  return waveStencil;
}

/**
 * Returns `layer` in and around `viewport`. `grids` is ordered finest first. A raster keeps its identity
 * for as long as it covers the view.
 */
export function getWeatherRaster(
  grids: readonly WeatherGrid[],
  viewport: Viewport,
  layer: WeatherLayer,
  timeMs: number,
): WeatherRaster {
  const preloadBounds = getPreloadBounds(viewport);
  const cellSize = computeCellSize(preloadBounds);
  // Finding a high or a low at the edge of the view takes the whole margin.
  const requiredBounds = layer === 'pressure' ? preloadBounds : getReachableBounds(viewport);
  const previous =
    latest?.grids === grids && latest.layer === layer && latest.raster.timeMs === timeMs
      ? latest.raster
      : undefined;
  if (previous?.cellSize === cellSize && containsBounds(previous, requiredBounds)) return previous;

  const validGrids = grids.filter(grid => coversTime(grid, timeMs));
  // Only a camera that moves needs a margin for its next steps.
  const geometry = computeRasterGeometry(previous ? preloadBounds : requiredBounds, cellSize);
  const raster =
    layer === 'waves'
      ? createWaveRaster(getWaveStencil(validGrids, preloadBounds), timeMs)
      : createAtmosphereRaster(getAtmosphereStencil(validGrids, geometry), layer, timeMs);
  latest = { grids, layer, raster };
  return raster;
}
