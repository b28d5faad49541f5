import { useMemo } from 'react';
import { selectTiles } from '../../domain/map/selectTiles';
import type { Basemap } from '../../domain/map/tile';
import { getPreloadBounds } from '../../domain/map/viewport';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { createLandScene, drawLandScene } from './landScene';

/** At this size on screen, a tile's simplification error is under 1.5 pixels. */
const MAX_TILE_SIDE = 720;

export function LandLayer({ basemap }: { basemap: Basemap }) {
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(() => {
    const minZoom = -Math.log2(coarseViewport.resolution * MAX_TILE_SIDE);
    const tiles = selectTiles(basemap, getPreloadBounds(coarseViewport), minZoom);
    return createLandScene(skia, tiles, palette);
  }, [basemap, coarseViewport, palette, skia]);
  return <MapLayer scene={scene} drawScene={drawLandScene} />;
}
