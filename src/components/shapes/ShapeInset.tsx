import { G, Line, Rect } from 'react-native-svg';
import type { Shape } from '../../domain/shapes/shape';
import { layOutHoist } from '../../domain/shapes/shapeForm';
import { SCENE_COLORS, SHAPE_COLORS } from '../../styles/vesselColors';
import { HoistGroup } from './HoistGroup';

const PADDING = 8;
const MAX_DIAMETER = 38;
const HOIST_SPACING_IN_DIAMETERS = 1.4;

interface ShapeInsetProps {
  hoists: Shape['hoists'];
  box: { x: number; y: number; width: number; height: number };
}

/** A signal enlarged to fill `box`, as an SVG group. */
export function ShapeInset({ hoists, box }: ShapeInsetProps) {
  const heightInDiameters = Math.max(
    ...hoists.map(hoist => hoist.dropInDiameters + layOutHoist(hoist.forms).height),
  );
  const diameter = Math.min(
    MAX_DIAMETER,
    (box.height - 2 * PADDING) / heightInDiameters,
    (box.width - PADDING) / (hoists.length * HOIST_SPACING_IN_DIAMETERS),
  );
  const topY = box.y + (box.height - heightInDiameters * diameter) / 2;
  return (
    <G>
      <Rect {...box} rx={10} fill={SHAPE_COLORS.inset} />
      {hoists.map(({ forms, dropInDiameters }, index) => {
        // A flag extends to one side of its halyard, so the halyard moves over to centre it.
        const flagShift = forms.includes('flagA') ? -1 : 0;
        const offset = (index - (hoists.length - 1) / 2) * HOIST_SPACING_IN_DIAMETERS + flagShift;
        const x = box.x + box.width / 2 + offset * diameter;
        return (
          <G key={index}>
            <Line
              x1={x}
              x2={x}
              y1={box.y}
              y2={box.y + box.height}
              stroke={SCENE_COLORS.day.spar}
              strokeOpacity={0.35}
            />
            <HoistGroup
              forms={forms}
              top={{ x, y: topY + dropInDiameters * diameter }}
              diameter={diameter}
            />
          </G>
        );
      })}
    </G>
  );
}
