import type { WeatherRaster } from '../../domain/weather/weatherRaster';

/** A raster that changes with the hour and the camera. Layers follow it without rendering. */
export interface RasterSource {
  /** Returns the same object until the raster changes. */
  get(): WeatherRaster;
  subscribe(listener: () => void): () => void;
}

/** Calls `onRaster` with the present raster and each new one. Returns a function that stops it. */
export function followRaster(source: RasterSource, onRaster: (raster: WeatherRaster) => void) {
  let raster = source.get();
  onRaster(raster);
  return source.subscribe(() => {
    const nextRaster = source.get();
    if (nextRaster === raster) return;
    raster = nextRaster;
    onRaster(raster);
  });
}
