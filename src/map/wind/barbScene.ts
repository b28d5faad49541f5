import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import { getItemAt } from '../../domain/arrays';
import type { Point } from '../../domain/map/mercator';
import { toScreenPoint, type Viewport } from '../../domain/map/viewport';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import { buildArrow, buildWindBarb } from '../../domain/wind/windBarb';
import { buildPath, buildPolygonPath } from '../drawing';
import type { PathScene } from '../pathScene';

const MIN_SPACING = 34;
const STROKE_WIDTH = 1.25;
const CALM_RADIUS = 3;
const EQUATOR_Y = 0.5;

const SYMBOL_BUILDERS = { barb: buildWindBarb, arrow: buildArrow };

export type FlowSymbol = keyof typeof SYMBOL_BUILDERS;

/** Takes the known nodes on multiples of a power of two, so that barbs stay fixed on the map. */
function listBarbNodes(raster: WeatherRaster, viewport: Viewport, symbol: FlowSymbol) {
  const spacing = 2 ** Math.ceil(Math.log2(MIN_SPACING * viewport.resolution));
  return Array.from(raster.u).flatMap((uKn, index) => {
    const x = raster.left + (index % raster.columnCount) * raster.cellSize;
    const y = raster.top + Math.floor(index / raster.columnCount) * raster.cellSize;
    if (x % spacing !== 0 || y % spacing !== 0 || Number.isNaN(uKn)) return [];
    const barb = SYMBOL_BUILDERS[symbol](uKn, getItemAt(raster.v, index), y > EQUATOR_Y);
    return [{ center: toScreenPoint(viewport, { x, y }), barb }];
  });
}

function offsetPoints(points: Point[], offset: Point): Point[] {
  return points.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

export function createBarbScene(
  skia: SkiaApi,
  raster: WeatherRaster,
  viewport: Viewport,
  color: string,
  symbol: FlowSymbol,
): PathScene {
  const nodes = listBarbNodes(raster, viewport, symbol);
  const linePath = buildPath(skia, builder => {
    for (const { center, barb } of nodes) {
      if (barb) barb.lines.forEach(line => builder.addPoly(offsetPoints(line, center), false));
      else builder.addCircle(center.x, center.y, CALM_RADIUS);
    }
  });
  const pennants = nodes.flatMap(
    ({ center, barb }) => barb?.pennants.map(pennant => offsetPoints(pennant, center)) ?? [],
  );
  return {
    viewport,
    shapes: [
      { path: linePath, paint: createStrokePaint(skia, color, STROKE_WIDTH) },
      { path: buildPolygonPath(skia, pennants), paint: createFillPaint(skia, color) },
    ],
  };
}
