import type { Vessel } from '../../domain/lights/vessel';
import { Diagram } from '../diagrams/Diagram';
import { HullGroup } from './HullGroup';
import { IlluminationGroup } from './IlluminationGroup';
import { LightsGroup } from './LightsGroup';
import { SCENE_FRAME, SCENE_SIZE } from './sceneFrame';
import { Seascape } from './Seascape';
import { fitVessel } from './vesselPlacement';

interface NightSceneProps {
  vessel: Vessel;
  bearingDeg: number;
  isMakingWay?: boolean;
  /** For screen readers. The scene itself names nothing. */
  description?: string;
  /** Shows only the lights, as on a dark night. */
  isHullHidden?: boolean;
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated?: boolean;
  lampRadius?: number;
}

export function NightScene({
  vessel,
  bearingDeg,
  description,
  isHullHidden,
  ...lightProps
}: NightSceneProps) {
  const view = { bearingDeg, placement: fitVessel(vessel, bearingDeg, SCENE_FRAME) };
  return (
    <Diagram {...SCENE_SIZE} description={description}>
      <Seascape timeOfDay="night" />
      {!isHullHidden && <HullGroup vessel={vessel} timeOfDay="night" isDetailed {...view} />}
      {vessel.illumination && <IlluminationGroup illumination={vessel.illumination} {...view} />}
      <LightsGroup vessel={vessel} {...view} {...lightProps} />
    </Diagram>
  );
}
