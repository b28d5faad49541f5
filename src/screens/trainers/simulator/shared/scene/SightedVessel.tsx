import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import { buildHullPaths, PATH_UNITS_PER_M } from '../../../../../components/lights/buildHullPaths';
import { DayVesselGroup } from '../../../../../components/lights/DayVesselGroup';
import { IlluminationGroup } from '../../../../../components/lights/IlluminationGroup';
import { LightsGroup } from '../../../../../components/lights/LightsGroup';
import {
  fitVessel,
  getCanvasPoint,
  type VesselPlacement,
} from '../../../../../components/lights/vesselPlacement';
import { FOG_VISIBILITY_NM } from '../../../../../domain/encounters/perception';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { toRadians } from '../../../../../domain/geodesy/angles';
import { projectLights } from '../../../../../domain/lights/getVisibleLights';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { NAVIGATION_LIGHT_COLORS } from '../../../../../styles/vesselColors';
import { buildGlitterPath, buildWaveletPath } from './scenePaths';

export const REFLECTION_HEIGHT = 46;
const LIGHT_REFLECTION_PATH = buildGlitterPath(9, REFLECTION_HEIGHT - 4, 22);
/** Beyond this range at night, sails are not drawn, since they would show the tack: Rule 12(a)(iii). */
const NIGHT_SAIL_RANGE_NM = 0.3;
const NIGHT_SILHOUETTE_RANGE_NM = 9;
const MIN_LAMP_RADIUS = 1.25;
const MAX_LAMP_RADIUS = 2.7;

interface SilhouetteProps {
  sighting: Sighting;
  placement: VesselPlacement;
  color: string;
}

function Silhouette({ sighting, placement, color }: SilhouetteProps) {
  const { sparPath, surfaces } = buildHullPaths(sighting.vessel, sighting.aspectDeg, 'night');
  const scale = placement.unitsPerM / PATH_UNITS_PER_M;
  return (
    <G transform={[scale, 0, 0, scale, placement.x, placement.y]} fill={color}>
      <Path d={sparPath} fill="none" stroke={color} strokeWidth={2 / scale} />
      {surfaces
        .filter(surface => !('fillOpacity' in surface))
        .map(({ d }, index) => (
          <Path key={index} d={d} />
        ))}
    </G>
  );
}

function getHullOpacity({ vessel, rangeNm }: Sighting, visibility: Visibility): number {
  if (visibility === 'day') return 1;
  const nightRangeNm = vessel.group === 'sailing' ? NIGHT_SAIL_RANGE_NM : NIGHT_SILHOUETTE_RANGE_NM;
  return Math.max(
    1 - (rangeNm / (visibility === 'fog' ? FOG_VISIBILITY_NM : nightRangeNm)) ** 2,
    0,
  );
}

interface SightedVesselProps {
  sighting: Sighting;
  visibility: Visibility;
  /** The box that the vessel fits at a `scale` of 1. */
  maxSize: { width: number; height: number };
  scale: number;
  /** Runs the flashing lights. */
  isAnimated?: boolean;
}

/** A vessel and its reflection, as an SVG group whose origin is on the waterline. */
export function SightedVessel({
  sighting,
  visibility,
  maxSize,
  scale,
  isAnimated,
}: SightedVesselProps) {
  const clipId = useSvgId();
  const { vessel, aspectDeg, hiddenHeightM, isMakingWay } = sighting;
  const { trough, foam } = SEASCAPE_COLORS[visibility];
  const isNight = visibility === 'night';
  const isHullDown = hiddenHeightM > 0;
  const fit = fitVessel(vessel, aspectDeg, { centerX: 0, waterlineY: 0, ...maxSize });
  const placement = { ...fit, y: hiddenHeightM * fit.unitsPerM };
  const view = { vessel, bearingDeg: aspectDeg, placement };
  const bowOffset = (vessel.hull.lengthM / 2) * fit.unitsPerM * Math.sin(toRadians(aspectDeg));
  const breadth = vessel.hull.breadthM * fit.unitsPerM;
  const foamPath =
    buildWaveletPath(fit.x + bowOffset * 0.8, 0, breadth * 1.4, 5) +
    buildWaveletPath(fit.x - bowOffset * 0.2, 1, Math.abs(bowOffset) * 2.1, 2.5);

  // The group is scaled as a whole, so that the rigging thins with distance.
  return (
    <G transform={`scale(${scale})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect
            x={-maxSize.width}
            y={-2 * maxSize.height}
            width={2 * maxSize.width}
            height={2 * maxSize.height}
          />
        </ClipPath>
      </Defs>
      <G opacity={getHullOpacity(sighting, visibility)}>
        {!isHullDown && (
          <G transform="scale(1 -0.3)" opacity={0.3}>
            <Silhouette sighting={sighting} placement={placement} color={trough} />
          </G>
        )}
        <G clipPath={`url(#${clipId})`}>
          {isNight ? (
            <Silhouette sighting={sighting} placement={placement} color={trough} />
          ) : (
            <DayVesselGroup {...view} />
          )}
        </G>
        {isMakingWay && !isHullDown && <Path d={foamPath} fill={foam} fillOpacity={0.8} />}
      </G>
      {isNight && (
        <>
          {projectLights(vessel, aspectDeg, isMakingWay)
            .filter(({ light }) => !light.flash)
            .map((point, index) => (
              <Path
                key={index}
                d={LIGHT_REFLECTION_PATH}
                fill={NAVIGATION_LIGHT_COLORS[point.light.color]}
                fillOpacity={0.6}
                transform={[0.7 / scale, 0, 0, 0.9 / scale, getCanvasPoint(point, placement).x, 2]}
              />
            ))}
          {vessel.illumination && (
            <IlluminationGroup illumination={vessel.illumination} {...view} />
          )}
          <LightsGroup
            {...view}
            isMakingWay={isMakingWay}
            isAnimated={isAnimated}
            lampRadius={MIN_LAMP_RADIUS / scale + MAX_LAMP_RADIUS - MIN_LAMP_RADIUS}
          />
        </>
      )}
    </G>
  );
}
