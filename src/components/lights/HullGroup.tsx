import { G, Path } from 'react-native-svg';
import type { Vessel } from '../../domain/lights/vessel';
import { SCENE_COLORS, type TimeOfDay } from '../../styles/vesselColors';
import { buildHullPaths, PATH_UNITS_PER_M } from './buildHullPaths';
import type { VesselPlacement } from './vesselPlacement';

const SPAR_WIDTH = 1.8;
const WIRE_WIDTH = 0.7;

interface HullGroupProps {
  vessel: Vessel;
  bearingDeg: number;
  placement: VesselPlacement;
  timeOfDay: TimeOfDay;
  /** Adds windows, rails and other markings, for a picture that is large enough to show them. */
  isDetailed?: boolean;
}

/** A vessel's hull, tow and rigging seen from `bearingDeg`, as an SVG group. */
export function HullGroup({
  vessel,
  bearingDeg,
  placement,
  timeOfDay,
  isDetailed,
}: HullGroupProps) {
  const { sparPath, wirePath, surfaces } = buildHullPaths(
    vessel,
    bearingDeg,
    timeOfDay,
    isDetailed,
  );
  const scale = placement.unitsPerM / PATH_UNITS_PER_M;
  const stroke = SCENE_COLORS[timeOfDay].spar;
  return (
    <G transform={[scale, 0, 0, scale, placement.x, placement.y]}>
      <Path d={wirePath} fill="none" stroke={stroke} strokeWidth={WIRE_WIDTH / scale} />
      <Path d={sparPath} fill="none" stroke={stroke} strokeWidth={SPAR_WIDTH / scale} />
      {surfaces.map((surface, index) => (
        <Path key={index} {...surface} />
      ))}
    </G>
  );
}
