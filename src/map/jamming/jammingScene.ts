import { JAMMING_LEVELS, type ProjectedCell } from '../../domain/jamming/jammingCells';
import { toScreenPoint, type Viewport } from '../../domain/map/viewport';
import type { JammingColors } from '../../styles/jammingColors';
import { buildPolygonPath, createFillPaint, createStrokePaint } from '../drawing';
import type { PathScene } from '../pathScene';
import type { SkiaApi } from '../skia';
import { LEVEL_STYLES } from './levelStyles';

const OUTLINE_OPACITY = 0.55;
/** Any scale would do: the paths are built once, and their outlines are hairlines. */
const PATH_RESOLUTION = 2 ** -14;

export function createJammingScene(
  skia: SkiaApi,
  cells: readonly ProjectedCell[],
  colors: JammingColors,
): PathScene {
  const origin = cells[0]?.center ?? { x: 0, y: 0 };
  const viewport: Viewport = { ...origin, resolution: PATH_RESOLUTION, width: 0, height: 0 };

  function buildCellPath(levelCells: ProjectedCell[], cellScale: number) {
    const scale = cellScale / PATH_RESOLUTION;
    const polygons = levelCells.map(cell => {
      const center = toScreenPoint(viewport, cell.center);
      return cell.offsets.map(({ x, y }) => ({ x: center.x + x * scale, y: center.y + y * scale }));
    });
    return buildPolygonPath(skia, polygons);
  }

  const shapes = JAMMING_LEVELS.flatMap(level => {
    const { fillOpacity, coreScale } = LEVEL_STYLES[level];
    const levelCells = cells.filter(cell => cell.level === level);
    const path = buildCellPath(levelCells, 1);
    const fillPaint = createFillPaint(skia, colors[level]);
    fillPaint.setAlphaf(fillOpacity);
    fillPaint.setAntiAlias(false);
    const outlinePaint = createStrokePaint(skia, colors[level], 0);
    outlinePaint.setAlphaf(OUTLINE_OPACITY);
    return [
      { path, paint: fillPaint },
      { path, paint: outlinePaint },
      { path: buildCellPath(levelCells, coreScale), paint: createFillPaint(skia, colors[level]) },
    ];
  });
  return { viewport, shapes };
}
