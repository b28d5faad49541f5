import { lruMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { computeMinZoom, selectTiles } from '../../domain/map/selectTiles';
import type { Basemap } from '../../domain/map/tile';
import { getPreloadBounds } from '../../domain/map/viewport';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import { createLandScene, drawLandScene } from './landScene';

/** Compares each argument of `createLandScene`. */
function isSameArgument(left: unknown, right: unknown): boolean {
  if (!Array.isArray(left) || !Array.isArray(right)) return left === right;
  return (
    left.length === right.length && left.every((tile, index) => shallowEqual(tile, right[index]))
  );
}

export function LandLayer({ basemap }: { basemap: Basemap }) {
  const { skia, palette, coarseViewport } = useMapContext();
  // Most steps of a pan keep the same tiles, and so the same scene.
  const [getScene] = useState(() => lruMemoize(createLandScene, isSameArgument));
  const minZoom = computeMinZoom(coarseViewport.resolution);
  const tiles = selectTiles(basemap, getPreloadBounds(coarseViewport), minZoom);
  useMapLayer('land', getScene(skia, tiles, palette), drawLandScene);
  return null;
}
