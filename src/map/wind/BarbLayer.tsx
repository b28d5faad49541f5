import { useMemo, useSyncExternalStore } from 'react';
import { useMapContext } from '../MapContext';
import { drawPathScene } from '../pathScene';
import { useMapLayer } from '../useMapLayer';
import { createBarbScene, type FlowSymbol } from './barbScene';
import type { RasterSource } from './rasterSource';

export function BarbLayer({ source, symbol }: { source: RasterSource; symbol: FlowSymbol }) {
  const raster = useSyncExternalStore(source.subscribe, source.get);
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(
    () => createBarbScene(skia, raster, coarseViewport, palette.label, symbol),
    [coarseViewport, palette, raster, skia, symbol],
  );
  useMapLayer('barbs', scene, drawPathScene);
  return null;
}
