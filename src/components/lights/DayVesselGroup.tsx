import { G } from 'react-native-svg';
import { createProjector } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import { HoistGroup } from '../shapes/HoistGroup';
import { HullGroup } from './HullGroup';
import { getCanvasPoint, type VesselPlacement } from './vesselPlacement';

interface DayVesselGroupProps {
  vessel: Vessel;
  bearingDeg: number;
  placement: VesselPlacement;
  isDetailed?: boolean;
}

/** A vessel in daylight with its day shapes, as an SVG group. */
export function DayVesselGroup(props: DayVesselGroupProps) {
  const { vessel, bearingDeg, placement } = props;
  const projectPoint = createProjector(bearingDeg);
  return (
    <G>
      <HullGroup {...props} timeOfDay="day" />
      {vessel.hoists.map((hoist, index) => (
        <HoistGroup
          key={index}
          forms={hoist.forms}
          top={getCanvasPoint(projectPoint(hoist), placement)}
          diameter={vessel.hull.shapeDiameterM * placement.unitsPerM}
        />
      ))}
    </G>
  );
}
