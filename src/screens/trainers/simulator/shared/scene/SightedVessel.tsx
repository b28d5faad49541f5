import { memo } from 'react';
import { G } from 'react-native-svg';
import { DayVesselGroup } from '../../../../../components/lights/DayVesselGroup';
import { HullGroup } from '../../../../../components/lights/HullGroup';
import { IlluminationGroup } from '../../../../../components/lights/IlluminationGroup';
import { LightsGroup } from '../../../../../components/lights/LightsGroup';
import { fitVessel, type VesselFrame } from '../../../../../components/lights/vesselPlacement';
import { FOG_VISIBILITY_NM } from '../../../../../domain/encounters/perception';
import type { Conditions } from '../../../../../domain/encounters/scenario';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { isNearView, type BridgeProjection } from './bridgeProjection';

/** The largest that a vessel is drawn, so that its masthead stays below the compass tape. */
const MAX_FRAME: VesselFrame = { centerX: 0, waterlineY: 0, width: 270, height: 104 };
const NIGHT_SILHOUETTE_RANGE_NM = 0.8;
const MIN_LAMP_RADIUS = 1;
const MAX_LAMP_RADIUS = 2.5;

/** Every tick supplies a new `vessel` object, whose lights alone can differ if its hull is the same. */
const DaylitVessel = memo(
  function DaylitVessel({ vessel, aspectDeg }: Pick<Sighting, 'vessel' | 'aspectDeg'>) {
    const placement = fitVessel(vessel, aspectDeg, MAX_FRAME);
    return <DayVesselGroup vessel={vessel} bearingDeg={aspectDeg} placement={placement} />;
  },
  (previous, next) =>
    previous.aspectDeg === next.aspectDeg && previous.vessel.hull === next.vessel.hull,
);

interface SightedVesselProps {
  sighting: Sighting;
  projection: BridgeProjection;
  visibility: Conditions['visibility'];
  isAnimated: boolean;
}

/** Draws the vessel at full size and scales the group, so that the rigging thins with distance. */
export function SightedVessel({
  sighting,
  projection,
  visibility,
  isAnimated,
}: SightedVesselProps) {
  const { vessel, trueBearingDeg, rangeNm, aspectDeg, isMakingWay } = sighting;
  const x = projection.getX(trueBearingDeg);
  if (!isNearView(x)) return null;

  const view = { bearingDeg: aspectDeg, placement: fitVessel(vessel, aspectDeg, MAX_FRAME) };
  const scale = Math.min(
    1,
    projection.getUnitsPerM(vessel.hull.lengthM, rangeNm) / view.placement.unitsPerM,
  );
  const lampRadius = MIN_LAMP_RADIUS + (MAX_LAMP_RADIUS - MIN_LAMP_RADIUS) * scale;
  return (
    <G
      transform={[scale, 0, 0, scale, x, projection.getWaterlineY(rangeNm)]}
      opacity={visibility === 'fog' ? 1 - (rangeNm / FOG_VISIBILITY_NM) ** 2 : 1}
    >
      {visibility === 'night' ? (
        <>
          {rangeNm < NIGHT_SILHOUETTE_RANGE_NM && (
            <HullGroup vessel={vessel} timeOfDay="night" {...view} />
          )}
          {vessel.illumination && (
            <IlluminationGroup illumination={vessel.illumination} {...view} />
          )}
          <LightsGroup
            vessel={vessel}
            isMakingWay={isMakingWay}
            isAnimated={isAnimated}
            lampRadius={lampRadius / scale}
            {...view}
          />
        </>
      ) : (
        <DaylitVessel vessel={vessel} aspectDeg={Math.round(aspectDeg) % 360} />
      )}
    </G>
  );
}
