import { useMemo } from 'react';
import type { WindRaster } from '../../domain/wind/windRaster';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { drawPathScene } from '../pathScene';
import { createBarbScene } from './barbScene';

export function BarbLayer({ raster }: { raster: WindRaster }) {
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(
    () => createBarbScene(skia, raster, coarseViewport, palette.label),
    [coarseViewport, palette, raster, skia],
  );
  return <MapLayer scene={scene} drawScene={drawPathScene} />;
}
