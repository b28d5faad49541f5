import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Bounds } from '../../../domain/map/mercator';
import { getPreloadBounds, type Viewport } from '../../../domain/map/viewport';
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
import { computeRasterGeometry, type WeatherLayer } from '../../../domain/weather/weatherRaster';

/** In pixels. The raster follows a pan in these steps, which its margin absorbs. */
const PAN_STEP = 96;

// A raster keeps its identity while the camera moves within one step.
const getAtmosphereStencil = lruMemoize(createAtmosphereStencil, { equalityCheck: shallowEqual });
const getAtmosphereRaster = lruMemoize(createAtmosphereRaster);
const getWaveRaster = lruMemoize(createWaveRaster);
let waveStencil: WaveStencil | undefined;

function snapViewport(viewport: Viewport): Viewport {
  const step = PAN_STEP * viewport.resolution;
  const snapCoordinate = (value: number) => Math.round(value / step) * step;
  return { ...viewport, x: snapCoordinate(viewport.x), y: snapCoordinate(viewport.y) };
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

/** Returns `layer` in and around `viewport`. `grids` is ordered finest first. */
export function getWeatherRaster(
  grids: readonly WeatherGrid[],
  viewport: Viewport,
  layer: WeatherLayer,
  timeMs: number,
) {
  const validGrids = grids.filter(grid => coversTime(grid, timeMs));
  // Finding a high or a low at the edge of the view takes the whole margin.
  const bounds = getPreloadBounds(layer === 'pressure' ? viewport : snapViewport(viewport));
  if (layer === 'waves') return getWaveRaster(getWaveStencil(validGrids, bounds), timeMs);
  const stencil = getAtmosphereStencil(validGrids, computeRasterGeometry(bounds));
  return getAtmosphereRaster(stencil, layer, timeMs);
}
