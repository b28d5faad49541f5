import type { TFunction } from 'i18next';
import { getItemAt, groupItems } from '../../domain/arrays';
import { getExhibitedLights, getVisibleLights } from '../../domain/lights/getVisibleLights';
import { isBearingInArc, type Light } from '../../domain/lights/light';
import { listPartExtents, type Extent } from '../../domain/lights/projectHull';
import { createProjector } from '../../domain/lights/projection';
import type { VesselView } from '../../domain/lights/vesselView';
import { formatLightGroup } from './describeLights';
import { layOutCallouts, type Box } from './layOutCallouts';
import type { SceneLayout } from './layOutScene';
import { fitVessel, getCanvasPoint, type VesselPlacement } from './vesselPlacement';

/** In ems. */
const CHARACTER_WIDTH = 0.51;
export const CALLOUT_LINE_HEIGHT = 1.3;
/** Beyond either limit, or without room for two lines, each callout is one line, without its `detail`. */
const MAX_TWO_LINE_COUNT = 4;
const MAX_TWO_LINE_FONT_SIZE_IN_LAMP_RADII = 3.4;

interface LightName {
  id: string;
  /** The highest of the like lights that share the name. */
  light: Light;
  name: string;
  detail?: string;
}

/** Tells the two masthead lights of a larger vessel apart. */
function findMast(light: Light, lights: readonly Light[]) {
  const other = lights.find(
    ({ kind, forwardM }) => kind === 'masthead' && forwardM !== light.forwardM,
  );
  if (light.kind !== 'masthead' || !other) return undefined;
  return light.forwardM > other.forwardM ? 'forward' : 'after';
}

/** Names a vessel's lights from the top down. Like lights in one vertical line share a name. */
export function listLightNames(
  t: TFunction<'lights'>,
  { vessel, isMakingWay }: Omit<VesselView, 'bearingDeg'>,
  formatDetail?: (light: Light) => string,
): LightName[] {
  const groups = groupItems(
    getExhibitedLights(vessel, isMakingWay).sort((left, right) => right.heightM - left.heightM),
    light => `${light.kind}:${light.color}:${light.forwardM}:${light.starboardM}`,
  );
  return [...groups].map(([id, members]) => {
    const light = getItemAt(members, 0);
    // The leader shows which hull carries the light, so the name omits "of the tow".
    const group = { id, light: { ...light, isOnTow: false }, lightCount: members.length };
    const name = formatLightGroup(t, group, findMast(light, vessel.lights));
    return { id, light, name, detail: formatDetail?.(light) };
  });
}

/** Returns the bounding box of each spar and of each part of the hull and of its tow. */
export function listPartBoxes(
  { vessel, bearingDeg }: VesselView,
  { x, y, unitsPerM }: VesselPlacement,
) {
  const convertToBox = ({ leftM, rightM, topM, bottomM }: Extent): Box => ({
    left: x + leftM * unitsPerM,
    right: x + rightM * unitsPerM,
    top: y - topM * unitsPerM,
    bottom: y - bottomM * unitsPerM,
  });
  const { hullExtents, mastExtents } = listPartExtents(vessel, bearingDeg);
  return { hullBoxes: hullExtents.map(convertToBox), mastBoxes: mastExtents.map(convertToBox) };
}

/** Places those of `names` whose lights are in sight. `fontSize` is in points. */
export function buildLightCallouts(
  view: VesselView,
  names: readonly LightName[],
  { frame, lampRadius, labelBounds }: SceneLayout,
  fontSize: number,
) {
  const { vessel, bearingDeg, isMakingWay } = view;
  const placement = fitVessel(vessel, bearingDeg, frame);
  const projectPoint = createProjector(bearingDeg);
  const locateLamp = (light: Light) => getCanvasPoint(projectPoint(light), placement);
  const visibleNames = names.filter(({ light }) => isBearingInArc(light, bearingDeg));
  const space = {
    bounds: labelBounds,
    lamps: getVisibleLights(vessel, bearingDeg, isMakingWay).map(locateLamp),
    lampRadius,
    ...listPartBoxes(view, placement),
  };

  function layOutNames(hasDetails: boolean) {
    const requests = visibleNames.map(({ id, light, name, detail: fullDetail }) => {
      const detail = hasDetails ? fullDetail : undefined;
      return {
        id,
        name,
        detail,
        anchor: locateLamp(light),
        width: Math.max(name.length, detail?.length ?? 0) * fontSize * CHARACTER_WIDTH,
        height: (detail ? 2 : 1) * fontSize * CALLOUT_LINE_HEIGHT,
      };
    });
    return layOutCallouts(requests, space);
  }

  const allowsDetails =
    visibleNames.length <= MAX_TWO_LINE_COUNT &&
    fontSize <= MAX_TWO_LINE_FONT_SIZE_IN_LAMP_RADII * lampRadius;
  const { callouts, hasRoomForAll } = layOutNames(allowsDetails);
  return allowsDetails && !hasRoomForAll ? layOutNames(false).callouts : callouts;
}

export type LightCallout = ReturnType<typeof buildLightCallouts>[number];
