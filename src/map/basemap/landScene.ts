import type { SkPath } from '@shopify/react-native-skia';
import type { Tile } from '../../domain/map/selectTiles';
import { TILE_EXTENT, type TileGeometry } from '../../domain/map/tile';
import { getViewportBounds } from '../../domain/map/viewport';
import type { MapPalette } from '../../styles/mapColors';
import {
  buildPath,
  createFillPaint,
  createStrokePaint,
  drawHairlines,
  type MapFrame,
} from '../drawing';
import { CLIP_OP_INTERSECT, FILL_TYPE_EVEN_ODD, type SkiaApi } from '../skia';

interface TilePaths {
  land: SkPath;
  coast: SkPath;
}

/** Encloses a tile and its buffer, so that the even-odd rule turns the sea's rings into land. */
const OUTER_RECT = {
  x: -TILE_EXTENT,
  y: -TILE_EXTENT,
  width: 3 * TILE_EXTENT,
  height: 3 * TILE_EXTENT,
};

const pathsByGeometry = new WeakMap<TileGeometry, TilePaths>();

function getTilePaths(skia: SkiaApi, geometry: TileGeometry): TilePaths {
  const paths = pathsByGeometry.get(geometry) ?? {
    land: buildPath(skia, builder => {
      builder.setFillType(FILL_TYPE_EVEN_ODD).addRect(OUTER_RECT);
      for (const ring of geometry.seaRings) builder.addPoly(ring, true);
    }),
    coast: buildPath(skia, builder => {
      for (const { points } of geometry.coastSections) builder.addPoly(points, false);
    }),
  };
  pathsByGeometry.set(geometry, paths);
  return paths;
}

export function createLandScene(skia: SkiaApi, tiles: Tile[], palette: MapPalette) {
  const landPaint = createFillPaint(skia, palette.land);
  // Skia can cache the triangles of an aliased fill. The coastline covers its edge.
  landPaint.setAntiAlias(false);
  return {
    tiles: tiles.map(({ geometry, ...address }) => ({
      ...address,
      ...getTilePaths(skia, geometry),
    })),
    landPaint,
    coastPaint: createStrokePaint(skia, palette.coast, 0),
  };
}

export function drawLandScene(frame: MapFrame, scene: ReturnType<typeof createLandScene>): void {
  'worklet';
  const { canvas, viewport } = frame;
  const { left, top } = getViewportBounds(viewport);
  for (const { zoom, column, row, land, coast } of scene.tiles) {
    const side = 1 / (2 ** zoom * viewport.resolution);
    const x = column * side - left / viewport.resolution;
    const y = row * side - top / viewport.resolution;
    if (x > viewport.width || y > viewport.height || x < -side || y < -side) continue;
    const scale = side / TILE_EXTENT;
    canvas.save();
    canvas.clipRect({ x, y, width: side, height: side }, CLIP_OP_INTERSECT, false);
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    canvas.drawPath(land, scene.landPaint);
    drawHairlines(frame, coast, scene.coastPaint, scale);
    canvas.restore();
  }
}
