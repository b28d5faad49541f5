import { useMemo } from 'react';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import { useMapContext } from '../MapContext';
import { drawPathScene } from '../pathScene';
import { useMapLayer } from '../useMapLayer';
import { createBarbScene, type FlowSymbol } from './barbScene';

export function BarbLayer({ raster, symbol }: { raster: WeatherRaster; symbol: FlowSymbol }) {
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(
    () => createBarbScene(skia, raster, coarseViewport, palette.label, symbol),
    [coarseViewport, palette, raster, skia, symbol],
  );
  useMapLayer('barbs', scene, drawPathScene);
  return null;
}
