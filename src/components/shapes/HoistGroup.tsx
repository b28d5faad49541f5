import type { ShapeForm } from '../../domain/shapes/shapeForm';
import type { Point } from '../diagrams/polarGeometry';
import { VectorShapes } from '../diagrams/VectorShapes';
import { buildHoistShape } from './buildHoistShape';

interface HoistGroupProps {
  forms: readonly ShapeForm[];
  top: Point;
  diameter: number;
}

/** Shapes in a vertical line, as an SVG group. */
export function HoistGroup({ forms, top, diameter }: HoistGroupProps) {
  return <VectorShapes shapes={[buildHoistShape(forms, top, diameter)]} />;
}
