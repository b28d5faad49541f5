import type { SkPaint, SkPath } from '@shopify/react-native-skia';
import {
  CLIP_OP_INTERSECT,
  createFillPaint,
  createStrokePaint,
  FILL_TYPE_EVEN_ODD,
  TILE_MODE_CLAMP,
  type SkiaApi,
} from '../../components/diagrams/skia';
import type { Tile } from '../../domain/map/selectTiles';
import { TILE_EXTENT, type TileGeometry } from '../../domain/map/tile';
import { getViewportBounds } from '../../domain/map/viewport';
import { memoizeByObject } from '../../domain/memoizeByObject';
import type { MapPalette } from '../../styles/mapColors';
import { buildPath, buildPolygonPath, drawHairlines, type MapFrame } from '../drawing';

interface TilePaths {
  land: SkPath;
  islets: SkPath;
  coast: SkPath;
}

/** Encloses a tile and its buffer, so that the even-odd rule turns the sea's rings into land. */
const OUTER_RECT = {
  x: -TILE_EXTENT,
  y: -TILE_EXTENT,
  width: 3 * TILE_EXTENT,
  height: 3 * TILE_EXTENT,
};

const TINT_BLUR_SIGMA = 7;
/** Multiplies the blurred land's opacity, so that a small island has a band too. */
const TINT_OPACITY_GAIN = 6;

function buildTilePaths(skia: SkiaApi, geometry: TileGeometry): TilePaths {
  return {
    land: buildPath(skia, builder => {
      builder.setFillType(FILL_TYPE_EVEN_ODD).addRect(OUTER_RECT);
      for (const ring of geometry.seaRings) builder.addPoly(ring, true);
    }),
    islets: buildPolygonPath(skia, geometry.isletRings),
    coast: buildPath(skia, builder => {
      for (const { points } of geometry.coastSections) builder.addPoly(points, false);
    }),
  };
}

/** Paths that keep their identity are serialized for the UI thread only once. */
export const getPathCache = memoizeByObject((skia: SkiaApi) =>
  memoizeByObject((geometry: TileGeometry) => buildTilePaths(skia, geometry)),
);

/** Spreads a layer's shapes into a soft band. A wide stroke of the coast would be drawn on the CPU. */
function createTintPaint(skia: SkiaApi, color: string): SkPaint {
  const [red = 0, green = 0, blue = 0] = skia.Color(color);
  const matrixRows = [
    [0, 0, 0, 0, red],
    [0, 0, 0, 0, green],
    [0, 0, 0, 0, blue],
    [0, 0, 0, TINT_OPACITY_GAIN, 0],
  ];
  const blur = skia.ImageFilter.MakeBlur(TINT_BLUR_SIGMA, TINT_BLUR_SIGMA, TILE_MODE_CLAMP, null);
  const paint = skia.Paint();
  paint.setImageFilter(
    skia.ImageFilter.MakeColorFilter(skia.ColorFilter.MakeMatrix(matrixRows.flat()), blur),
  );
  return paint;
}

export function createLandScene(skia: SkiaApi, tiles: Tile[], palette: MapPalette) {
  const getPaths = getPathCache(skia);
  const landPaint = createFillPaint(skia, palette.land);
  // Skia can cache the triangles of an aliased fill. The coastline covers its edge.
  landPaint.setAntiAlias(false);
  return {
    tiles: tiles.map(({ zoom, column, row, geometry }) => ({
      zoom,
      column,
      row,
      paths: getPaths(geometry),
    })),
    landPaint,
    tintPaint: palette.coastTint ? createTintPaint(skia, palette.coastTint) : null,
    coastPaint: createStrokePaint(skia, palette.coast, 0),
  };
}

type LandScene = ReturnType<typeof createLandScene>;

/** Calls `drawTile` for each visible tile, with the canvas in the tile's coordinates. */
function drawTiles(
  frame: MapFrame,
  scene: LandScene,
  drawTile: (paths: TilePaths, scale: number) => void,
): void {
  'worklet';
  const { canvas, viewport } = frame;
  const { left, top } = getViewportBounds(viewport);
  for (const { zoom, column, row, paths } of scene.tiles) {
    const side = 1 / (2 ** zoom * viewport.resolution);
    const x = column * side - left / viewport.resolution;
    const y = row * side - top / viewport.resolution;
    if (x > viewport.width || y > viewport.height || x < -side || y < -side) continue;
    const scale = side / TILE_EXTENT;
    canvas.save();
    canvas.clipRect({ x, y, width: side, height: side }, CLIP_OP_INTERSECT, false);
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    drawTile(paths, scale);
    canvas.restore();
  }
}

export function drawLandScene(frame: MapFrame, scene: LandScene): void {
  'worklet';
  const { canvas } = frame;
  function drawLand({ land, islets, coast }: TilePaths, scale: number) {
    canvas.drawPath(land, scene.landPaint);
    canvas.drawPath(islets, scene.landPaint);
    drawHairlines(frame, coast, scene.coastPaint, scale);
  }
  if (scene.tintPaint) {
    canvas.saveLayer(scene.tintPaint);
    drawTiles(frame, scene, drawLand);
    canvas.restore();
  }
  drawTiles(frame, scene, drawLand);
}
