import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import { JAMMING_LEVELS, type ProjectedCell } from '../../domain/jamming/jammingCells';
import { unwrapX } from '../../domain/map/mercator';
import { getPreloadBounds, toScreenPoint, type Viewport } from '../../domain/map/viewport';
import type { JammingColors } from '../../styles/jammingColors';
import { buildPolygonPath } from '../drawing';
import type { PathScene } from '../pathScene';
import { LEVEL_STYLES } from './levelStyles';

const OUTLINE_OPACITY = 0.55;

export function createJammingScene(
  skia: SkiaApi,
  cells: readonly ProjectedCell[],
  viewport: Viewport,
  colors: JammingColors,
): PathScene {
  const { left, top, right, bottom } = getPreloadBounds(viewport);
  const nearbyCells = cells.filter(({ center, radius }) => {
    if (center.y + radius <= top || center.y - radius >= bottom) return false;
    const x = unwrapX(center.x, viewport.x);
    return x + radius > left && x - radius < right;
  });

  function buildCellPath(levelCells: ProjectedCell[], cellScale: number) {
    const scale = cellScale / viewport.resolution;
    const polygons = levelCells.map(cell => {
      const center = toScreenPoint(viewport, cell.center);
      return cell.offsets.map(({ x, y }) => ({ x: center.x + x * scale, y: center.y + y * scale }));
    });
    return buildPolygonPath(skia, polygons);
  }

  const shapes = JAMMING_LEVELS.flatMap(level => {
    const { fillOpacity, coreScale } = LEVEL_STYLES[level];
    const levelCells = nearbyCells.filter(cell => cell.level === level);
    const path = buildCellPath(levelCells, 1);
    const fillPaint = createFillPaint(skia, colors[level]);
    fillPaint.setAlphaf(fillOpacity);
    fillPaint.setAntiAlias(false);
    const outlinePaint = createStrokePaint(skia, colors[level], 0);
    outlinePaint.setAlphaf(OUTLINE_OPACITY);
    return [
      { path, paint: fillPaint },
      { path, paint: outlinePaint },
      {
        path: buildCellPath(coreScale > 0 ? levelCells : [], coreScale),
        paint: createFillPaint(skia, colors[level]),
      },
    ];
  });
  return { viewport, shapes };
}
