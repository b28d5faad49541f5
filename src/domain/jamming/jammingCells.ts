import { z } from 'zod';
import { positionSchema, type Position } from '../geodesy/position';
import { isInsideRings } from '../map/isInsideRings';
import {
  computeBounds,
  projectPolyline,
  projectPosition,
  unwrapX,
  type Point,
} from '../map/mercator';

/** In drawing order. */
export const JAMMING_LEVELS = ['unobserved', 'low', 'medium', 'high'] as const;

export const jammingCellSchema = z.object({
  /** An H3 index at resolution 4. */
  id: z.string(),
  level: z.enum(JAMMING_LEVELS),
  aircraftCount: z.int().min(0),
  degradedCount: z.int().min(0),
  /** The vertices in order. The first is not repeated. */
  boundary: z.array(positionSchema).min(5),
});

export type JammingCell = z.infer<typeof jammingCellSchema>;
export type JammingLevel = JammingCell['level'];

/** In Mercator units. */
export interface ProjectedCell extends JammingCell {
  center: Point;
  /** The boundary, relative to `center`. */
  offsets: Point[];
  /** No offset is larger along either axis. */
  radius: number;
}

export function projectJammingCells(cells: readonly JammingCell[]): ProjectedCell[] {
  return cells.map(cell => {
    const points = projectPolyline(cell.boundary);
    const { left, top, right, bottom } = computeBounds(points);
    const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
    const offsets = points.map(({ x, y }) => ({ x: x - center.x, y: y - center.y }));
    return { ...cell, center, offsets, radius: Math.max(right - left, bottom - top) / 2 };
  });
}

/** A position in no cell is unobserved. */
export function findJammingCell(
  cells: readonly ProjectedCell[],
  position: Position,
): ProjectedCell | undefined {
  const { x, y } = projectPosition(position);
  return cells.find(
    ({ center, offsets, radius }) =>
      Math.abs(y - center.y) <= radius &&
      isInsideRings({ x: unwrapX(x, center.x) - center.x, y: y - center.y }, [offsets]),
  );
}
