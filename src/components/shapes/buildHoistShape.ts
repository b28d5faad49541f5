import { layOutHoist, type ShapeForm } from '../../domain/shapes/shapeForm';
import { SCENE_COLORS, SHAPE_COLORS } from '../../styles/vesselColors';
import type { Point } from '../diagrams/polarGeometry';
import { createScaleMatrix, type PathShape, type VectorShape } from '../diagrams/vectorShape';

/** In diameters. */
const STROKE_WIDTH = 0.04;

/** Each form has a diameter of 1 and hangs from the origin. */
const FORM_PATHS: Record<ShapeForm, PathShape[]> = {
  ball: [{ d: 'M0 0A0.5 0.5 0 0 0 0 1A0.5 0.5 0 0 0 0 0Z' }],
  coneUp: [{ d: 'M0 0L0.5 1H-0.5Z' }],
  coneDown: [{ d: 'M-0.5 0H0.5L0 1Z' }],
  conesTogether: [{ d: 'M-0.5 0H0.5L-0.5 2H0.5Z' }],
  cylinder: [{ d: 'M-0.5 0H0.5V2H-0.5Z' }],
  diamond: [{ d: 'M0 0L0.5 1L0 2L-0.5 1Z' }],
  flagA: [
    { d: 'M0 0H1V1.67H0Z', fill: SHAPE_COLORS.flagWhite, stroke: SCENE_COLORS.day.spar },
    { d: 'M1 0H2L1.5 0.83L2 1.67H1Z', fill: SHAPE_COLORS.flagBlue, stroke: SHAPE_COLORS.flagBlue },
  ],
};

/** Returns shapes in a vertical line below `top`, in the proportions of Annex I. */
export function buildHoistShape(
  forms: readonly ShapeForm[],
  top: Point,
  diameter: number,
): VectorShape {
  const { shapes, height } = layOutHoist(forms);
  const halyard = { d: `M0 0V${height}`, stroke: SCENE_COLORS.day.spar, strokeWidth: STROKE_WIDTH };
  const paths = shapes.flatMap(shape =>
    FORM_PATHS[shape.form].map(path => ({
      transform: createScaleMatrix(1, { x: 0, y: shape.top }),
      fill: SHAPE_COLORS.shape,
      strokeWidth: STROKE_WIDTH,
      ...path,
    })),
  );
  return { transform: createScaleMatrix(diameter, top), shapes: [halyard, ...paths] };
}
