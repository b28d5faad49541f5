import { G, Line, Path } from 'react-native-svg';
import { layOutHoist, type ShapeForm } from '../../domain/shapes/shapeForm';
import { SCENE_COLORS, SHAPE_COLORS } from '../../styles/vesselColors';
import type { Point } from '../diagrams/polarGeometry';

/** Each form has a diameter of 1 and hangs from the origin. */
const FORM_PATHS: Record<ShapeForm, { d: string; fill?: string; stroke?: string }[]> = {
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

interface HoistGroupProps {
  forms: readonly ShapeForm[];
  top: Point;
  diameter: number;
}

/** Shapes in a vertical line, in the proportions of Annex I, as an SVG group. */
export function HoistGroup({ forms, top, diameter }: HoistGroupProps) {
  const { shapes, height } = layOutHoist(forms);
  return (
    <G transform={[diameter, 0, 0, diameter, top.x, top.y]} strokeWidth={0.04}>
      <Line y2={height} stroke={SCENE_COLORS.day.spar} />
      {shapes.map(shape =>
        FORM_PATHS[shape.form].map(path => (
          <Path
            key={`${shape.top}${path.d}`}
            transform={[1, 0, 0, 1, 0, shape.top]}
            fill={SHAPE_COLORS.shape}
            {...path}
          />
        )),
      )}
    </G>
  );
}
