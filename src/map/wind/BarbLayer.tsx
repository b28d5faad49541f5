import { useMemo } from 'react';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { drawPathScene } from '../pathScene';
import { createBarbScene, type FlowSymbol } from './barbScene';

export function BarbLayer({ raster, symbol }: { raster: WeatherRaster; symbol: FlowSymbol }) {
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(
    () => createBarbScene(skia, raster, coarseViewport, palette.label, symbol),
    [coarseViewport, palette, raster, skia, symbol],
  );
  return <MapLayer scene={scene} drawScene={drawPathScene} />;
}
