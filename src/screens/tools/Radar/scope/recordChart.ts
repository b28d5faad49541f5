import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { drawGroupShape } from '../../../../components/diagrams/recordShapes';
import {
  CLIP_OP_INTERSECT,
  createFillPaint,
  createStrokePaint,
  recordPicture,
  type SkiaApi,
} from '../../../../components/diagrams/skia';
import { buildRectPath } from '../../../../components/diagrams/vectorShape';
import type { Position } from '../../../../domain/geodesy/position';
import { TILE_EXTENT, type Basemap } from '../../../../domain/map/tile';
import { listCoastTiles, type CoastTile } from '../../../../domain/radar/listCoastTiles';
import { getPathCache } from '../../../../map/basemap/landScene';
import { buildPath } from '../../../../map/drawing';
import type { RadarColors } from '../../../../styles/radarColors';
import { computeCornerDistance, type ScopeView } from './scopeView';

const TILE_RECT = { x: 0, y: 0, width: TILE_EXTENT, height: TILE_EXTENT };
const COAST_WIDTH = 0.9;
const HALO_WIDTH = 9;
const HALO_OPACITY = 0.14;

interface Chart {
  basemap: Basemap;
  /** Own position. Without one, only the sea is drawn. */
  origin: Position | null;
  view: ScopeView;
  colors: RadarColors;
}

/** `canvas` is in NM east and north of the origin. */
function drawTile(skia: SkiaApi, canvas: SkCanvas, tile: CoastTile, { view, colors }: Chart): void {
  const { land, islets } = getPathCache(skia)(tile.geometry);
  const coast = buildPath(skia, builder =>
    tile.coastlines.forEach(points => builder.addPoly(points, false)),
  );
  const scale = tile.unitNm * view.unitsPerNm;
  const landPaint = createFillPaint(skia, colors.land);
  const haloPaint = createStrokePaint(skia, colors.ring, HALO_WIDTH / scale);
  haloPaint.setAlphaf(HALO_OPACITY);

  canvas.save();
  canvas.concat(tile.homography);
  canvas.clipRect(TILE_RECT, CLIP_OP_INTERSECT, false);
  canvas.drawPath(coast, haloPaint);
  canvas.drawPath(land, landPaint);
  canvas.drawPath(islets, landPaint);
  canvas.drawPath(coast, createStrokePaint(skia, colors.coast, COAST_WIDTH / scale));
  canvas.restore();
  coast.dispose();
}

/** Records the sea and the land around own ship. */
export function recordChart(skia: SkiaApi, chart: Chart): SkPicture {
  const { basemap, origin, view, colors } = chart;
  const radius = computeCornerDistance(view);
  const stops = [
    { offset: 0, color: colors.sea },
    { offset: 0.8, color: colors.deepSea },
  ];
  const seaRect = { x: -view.centerX, y: -view.centerY, width: view.width, height: view.height };
  const sea = { d: buildRectPath(seaRect), fill: { id: 'sea', radius, stops } };
  const radiusNm = (radius + HALO_WIDTH) / view.unitsPerNm;
  const tiles = origin ? listCoastTiles(basemap, origin, radiusNm) : [];
  return recordPicture(skia, canvas => {
    canvas.translate(view.centerX, view.centerY);
    drawGroupShape(skia, canvas, { shapes: [sea] });
    canvas.rotate(-view.upBearingDeg, 0, 0);
    canvas.scale(view.unitsPerNm, -view.unitsPerNm);
    for (const tile of tiles) drawTile(skia, canvas, tile, chart);
  });
}
