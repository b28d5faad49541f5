import { memo } from 'react';
import { toRadians } from '../../domain/geodesy/angles';
import type { Shape } from '../../domain/shapes/shape';
import { DaylightDiagram } from '../lights/DaylightDiagram';
import { DayVesselGroup } from '../lights/DayVesselGroup';
import { SCENE_FRAME } from '../lights/sceneFrame';
import { fitVessel, type VesselPlacement } from '../lights/vesselPlacement';
import { ShapeInset } from './ShapeInset';

const FIGURE_WIDTH = 300;
const INSET_BOX = { x: 198, y: 10, width: 92, height: 190 };
const VESSEL_WIDTH = 176;

/** Fits `vessel` beside the inset. `bearingDeg` is fixed, so only that projected width matters. */
function computeShapePlacement({ vessel, bearingDeg }: Shape): VesselPlacement {
  const widthM =
    Math.abs(vessel.hull.lengthM * Math.sin(toRadians(bearingDeg))) +
    Math.abs(vessel.hull.breadthM * Math.cos(toRadians(bearingDeg)));
  const placement = fitVessel(vessel, bearingDeg, { ...SCENE_FRAME, centerX: INSET_BOX.x / 2 });
  return { ...placement, unitsPerM: Math.min(placement.unitsPerM, VESSEL_WIDTH / widthM) };
}

interface ShapeFigureProps {
  shape: Shape;
  /** For screen readers. The figure itself names nothing. */
  description?: string;
}

/** A day signal on a vessel, and enlarged in an inset. */
export const ShapeFigure = memo(function ShapeFigure({ shape, description }: ShapeFigureProps) {
  return (
    <DaylightDiagram width={FIGURE_WIDTH} description={description}>
      <DayVesselGroup
        vessel={shape.vessel}
        bearingDeg={shape.bearingDeg}
        placement={computeShapePlacement(shape)}
        isDetailed
      />
      <ShapeInset hoists={shape.hoists} box={INSET_BOX} />
    </DaylightDiagram>
  );
});
