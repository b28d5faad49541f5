import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Viewport } from '../../../domain/map/viewport';
import type { WeatherGrid } from '../../../domain/weather/weatherGrid';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { MapCamera } from '../../../map/useMapCamera';
import { BarbLayer } from '../../../map/wind/BarbLayer';
import type { FlowSymbol } from '../../../map/wind/barbScene';
import { FieldLayer } from '../../../map/wind/FieldLayer';
import { ParticleLayer } from '../../../map/wind/ParticleLayer';
import type { RasterSource } from '../../../map/wind/rasterSource';
import { getWeatherRaster } from './getWeatherRaster';
import { PLAYBACK_STEP_MS, type Playhead } from './playhead';

function createRasterSource(
  grids: readonly WeatherGrid[],
  layer: WeatherLayer,
  playhead: Playhead,
  { coarseViewport }: MapCamera,
): RasterSource {
  const getRaster = lruMemoize((viewport: Viewport, timeMs: number) =>
    getWeatherRaster(grids, viewport, layer, timeMs),
  );
  return {
    get() {
      const viewport = coarseViewport.get();
      if (!viewport) throw new Error('WeatherLayers requires a camera that has been laid out');
      return getRaster(viewport, playhead.getTimeMs());
    },
    subscribe(listener) {
      const unsubscribers = [playhead.subscribe(listener), coarseViewport.subscribe(listener)];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

interface WeatherLayersProps {
  grids: readonly WeatherGrid[];
  layer: WeatherLayer;
  playhead: Playhead;
  camera: MapCamera;
  /** How the direction is drawn. */
  motion: 'trails' | FlowSymbol;
}

/** The colours and the flow of `layer` at the shown hour. */
export function WeatherLayers({ grids, layer, playhead, camera, motion }: WeatherLayersProps) {
  const isActive = useIsScreenActive();
  const source = useMemo(
    () => createRasterSource(grids, layer, playhead, camera),
    [camera, grids, layer, playhead],
  );
  return (
    <>
      <FieldLayer source={source} layer={layer} fadeMs={PLAYBACK_STEP_MS} />
      {motion === 'trails' ? (
        <ParticleLayer source={source} isRunning={isActive} />
      ) : (
        layer !== 'pressure' && <BarbLayer source={source} symbol={motion} />
      )}
    </>
  );
}
