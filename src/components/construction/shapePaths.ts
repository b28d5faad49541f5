import type { Shape } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import { buildLinePath } from '../diagrams/buildLinePath';
import { buildRingSectorPath } from '../diagrams/polarGeometry';
import { ANGLE_RADIUS, buildArrowheads, mergePaths, type StyledPath } from './canvasPaths';
import type { Projection } from './fitProjection';
import { listMarkPaths } from './markPaths';

export const ROUND_ENDS = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const DASH_LENGTHS = [5, 5];

export type LineShape = Extract<Shape, { points: unknown }>;

export interface ShapeStyleProps {
  projection: Projection;
  colors: ConstructionColors;
  isHighlighted?: boolean;
}

export function getLineStyle(
  { color, isDashed }: LineShape,
  { colors, isHighlighted }: ShapeStyleProps,
) {
  if (color === 'guide') return { stroke: colors.guide, strokeOpacity: 0.3 };
  return {
    stroke: colors[color],
    strokeWidth: (isDashed ? 1.3 : 2) * (isHighlighted ? 1.6 : 1),
    strokeDasharray: isDashed ? DASH_LENGTHS : undefined,
  };
}

function listShapePaths(shape: Shape, styleProps: ShapeStyleProps): StyledPath[] {
  const { projection, colors, isHighlighted } = styleProps;
  const color = colors[shape.color];
  if (shape.type === 'mark')
    return listMarkPaths(shape.symbol, projection.getPoint(shape.point), color, colors);
  if (shape.type === 'angle') {
    const { startDeg, sweepDeg } = shape;
    const d = buildRingSectorPath(
      projection.getPoint(shape.point),
      0,
      ANGLE_RADIUS,
      startDeg + Math.min(sweepDeg, 0),
      startDeg + Math.max(sweepDeg, 0),
    );
    const fillOpacity = isHighlighted ? 0.3 : 0.14;
    return [{ d, fill: color, fillOpacity, stroke: color, strokeOpacity: 0.6 }];
  }
  const points = shape.points.map(projection.getPoint);
  if (shape.type === 'area') return [{ d: `${buildLinePath(points)}Z`, fill: color }];
  const d = buildLinePath(points) + buildArrowheads(points, shape.arrowCount);
  return [{ d, ...getLineStyle(shape, styleProps) }];
}

/** Returns the paths of `shapes`, from the bottom up. */
export function buildShapePaths(shapes: readonly Shape[], styleProps: ShapeStyleProps) {
  return mergePaths(shapes.flatMap(shape => listShapePaths(shape, styleProps))).map(path =>
    Object.assign(path, ROUND_ENDS),
  );
}
