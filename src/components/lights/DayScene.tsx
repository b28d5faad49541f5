import type { Vessel } from '../../domain/lights/vessel';
import { DaylightDiagram } from './DaylightDiagram';
import { DayVesselGroup } from './DayVesselGroup';
import { SCENE_FRAME } from './sceneFrame';
import { fitVessel } from './vesselPlacement';

interface DaySceneProps {
  vessel: Vessel;
  bearingDeg: number;
  /** For screen readers. The scene itself names nothing. */
  description?: string;
}

/** No day shape depends on making way, so unlike `NightScene` this has no `isMakingWay`. */
export function DayScene({ vessel, bearingDeg, description }: DaySceneProps) {
  const placement = fitVessel(vessel, bearingDeg, SCENE_FRAME);
  return (
    <DaylightDiagram description={description}>
      <DayVesselGroup vessel={vessel} bearingDeg={bearingDeg} placement={placement} isDetailed />
    </DaylightDiagram>
  );
}
