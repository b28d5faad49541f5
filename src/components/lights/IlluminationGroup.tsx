import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { createProjector } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import { NAVIGATION_LIGHT_COLORS } from '../../styles/vesselColors';
import { useSvgId } from '../diagrams/useSvgId';
import { getCanvasPoint, type VesselPlacement } from './vesselPlacement';

/** Beams of length 1 along the x axis. */
const BEAM_PATHS = { searchlight: 'M0 0L1 -0.1V0.1Z', deckLights: 'M0 0L1 -0.9V0.9Z' };

interface IlluminationGroupProps {
  illumination: NonNullable<Vessel['illumination']>;
  bearingDeg: number;
  placement: VesselPlacement;
}

/** The beams of deck lights or a searchlight, as an SVG group. */
export function IlluminationGroup({ illumination, bearingDeg, placement }: IlluminationGroupProps) {
  const gradientId = useSvgId();
  const projectPoint = createProjector(bearingDeg);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={NAVIGATION_LIGHT_COLORS.white} stopOpacity={0.6} />
          <Stop offset={1} stopColor={NAVIGATION_LIGHT_COLORS.white} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {illumination.beams.map((beam, index) => {
        const source = getCanvasPoint(projectPoint(beam.source), placement);
        const target = getCanvasPoint(projectPoint(beam.target), placement);
        const deltaX = target.x - source.x;
        const deltaY = target.y - source.y;
        return (
          <Path
            key={index}
            d={BEAM_PATHS[illumination.kind]}
            fill={`url(#${gradientId})`}
            transform={[deltaX, deltaY, -deltaY, deltaX, source.x, source.y]}
          />
        );
      })}
    </G>
  );
}
