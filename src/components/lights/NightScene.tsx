import { Path } from 'react-native-svg';
import type { Vessel } from '../../domain/lights/vessel';
import { CALLOUT_COLORS } from '../../styles/vesselColors';
import { Diagram } from '../diagrams/Diagram';
import { HullGroup } from './HullGroup';
import { IlluminationGroup } from './IlluminationGroup';
import type { LightCallout } from './lightCallouts';
import { LightsGroup } from './LightsGroup';
import { SCENE_FRAME, SCENE_SIZE } from './sceneFrame';
import { Seascape } from './Seascape';
import { fitVessel } from './vesselPlacement';

interface NightSceneProps {
  vessel: Vessel;
  bearingDeg: number;
  isMakingWay?: boolean;
  /** For screen readers. Without `callouts`, the scene itself names nothing. */
  description?: string;
  /** Shows only the lights, as on a dark night. */
  isHullHidden?: boolean;
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated?: boolean;
  lampRadius?: number;
  callouts?: readonly LightCallout[];
}

export function NightScene({
  vessel,
  bearingDeg,
  description,
  isHullHidden,
  callouts,
  ...lightProps
}: NightSceneProps) {
  const view = { bearingDeg, placement: fitVessel(vessel, bearingDeg, SCENE_FRAME) };
  return (
    <Diagram
      {...SCENE_SIZE}
      description={description}
      labels={callouts?.flatMap(callout => callout.labels)}
      isTextSizeFixed
    >
      <Seascape timeOfDay="night" />
      {!isHullHidden && <HullGroup vessel={vessel} timeOfDay="night" isDetailed {...view} />}
      {vessel.illumination && <IlluminationGroup illumination={vessel.illumination} {...view} />}
      {callouts && (
        <Path
          d={callouts.map(callout => callout.leaderPath).join('')}
          stroke={CALLOUT_COLORS.detail}
          strokeOpacity={0.7}
          strokeWidth={0.5}
        />
      )}
      <LightsGroup vessel={vessel} {...view} {...lightProps} />
    </Diagram>
  );
}
