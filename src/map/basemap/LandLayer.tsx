import { useMemo } from 'react';
import { computeMinZoom, selectTiles } from '../../domain/map/selectTiles';
import type { Basemap } from '../../domain/map/tile';
import { getPreloadBounds } from '../../domain/map/viewport';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import { createLandScene, drawLandScene } from './landScene';

export function LandLayer({ basemap }: { basemap: Basemap }) {
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(() => {
    const minZoom = computeMinZoom(coarseViewport.resolution);
    const tiles = selectTiles(basemap, getPreloadBounds(coarseViewport), minZoom);
    return createLandScene(skia, tiles, palette);
  }, [basemap, coarseViewport, palette, skia]);
  useMapLayer('land', scene, drawLandScene);
  return null;
}
