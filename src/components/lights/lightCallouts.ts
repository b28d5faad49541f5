import type { TFunction } from 'i18next';
import { getItemAt, groupItems } from '../../domain/arrays';
import { projectLights } from '../../domain/lights/getVisibleLights';
import type { Light } from '../../domain/lights/light';
import { projectHull } from '../../domain/lights/projectHull';
import type { VesselView } from '../../domain/lights/vesselView';
import { CALLOUT_COLORS } from '../../styles/vesselColors';
import type { DiagramLabel } from '../diagrams/layOutLabels';
import { formatLightGroup } from './describeLights';
import { layOutCallouts, type Box } from './layOutCallouts';
import { SCENE_FRAME, SCENE_SIZE } from './sceneFrame';
import { fitVessel, getCanvasPoint, type VesselPlacement } from './vesselPlacement';

/** In ems. */
const CHARACTER_WIDTH = 0.5;
const LINE_HEIGHT = 1.25;
/** With more callouts than this, each is one line, without the range. */
const MAX_TWO_LINE_COUNT = 4;

interface CalloutText {
  t: TFunction<'lights'>;
  formatRange(light: Light): string;
  /** In canvas units. */
  fontSize: number;
}

/** Tells the two masthead lights of a larger vessel apart. */
function findMast(light: Light, lights: readonly Light[]) {
  const other = lights.find(
    ({ kind, forwardM }) => kind === 'masthead' && forwardM !== light.forwardM,
  );
  if (light.kind !== 'masthead' || !other) return undefined;
  return light.forwardM > other.forwardM ? 'forward' : 'after';
}

/** Returns the bounding box of each part of the hull and of its tow. */
export function listPartBoxes(
  { vessel, bearingDeg }: VesselView,
  placement: VesselPlacement,
): Box[] {
  return projectHull(vessel, bearingDeg).parts.map(({ outline }) => {
    const points = outline.map(point => getCanvasPoint(point, placement));
    const left = Math.min(...points.map(({ x }) => x));
    const top = Math.min(...points.map(({ y }) => y));
    const width = Math.max(...points.map(({ x }) => x)) - left;
    const height = Math.max(...points.map(({ y }) => y)) - top;
    return { x: left + width / 2, y: top + height / 2, width, height };
  });
}

/** Names the lights of `view` in a scene. Like lights in one vertical line share a callout. */
export function buildLightCallouts(view: VesselView, { t, formatRange, fontSize }: CalloutText) {
  const { vessel, bearingDeg, isMakingWay } = view;
  const placement = fitVessel(vessel, bearingDeg, SCENE_FRAME);
  const lamps = projectLights(vessel, bearingDeg, isMakingWay)
    .map(lamp => ({ light: lamp.light, ...getCanvasPoint(lamp, placement) }))
    .sort((left, right) => left.y - right.y);
  const groups = groupItems(
    lamps,
    ({ light }) => `${light.kind}:${light.color}:${light.forwardM}:${light.starboardM}`,
  );
  const lineCount = groups.size > MAX_TWO_LINE_COUNT ? 1 : 2;
  const lineHeight = fontSize * LINE_HEIGHT;
  const callouts = [...groups].map(([id, members]) => {
    const { light, ...anchor } = getItemAt(members, 0);
    const name = formatLightGroup(
      t,
      { id, light, lightCount: members.length },
      findMast(light, vessel.lights),
    );
    const size = {
      width: name.length * fontSize * CHARACTER_WIDTH,
      height: lineCount * lineHeight,
    };
    return { anchor, size, lines: [name, formatRange(light)].slice(0, lineCount) };
  });

  const hullBoxes = listPartBoxes(view, placement);
  return layOutCallouts(callouts, lamps, hullBoxes, SCENE_SIZE).map(
    ({ box, leaderPath, lines }) => ({
      box,
      leaderPath,
      labels: lines.map((text, index): DiagramLabel => ({
        text,
        fontSize,
        x: box.x,
        y: box.y + (index - (lineCount - 1) / 2) * lineHeight,
        width: SCENE_SIZE.width,
        color: index === 0 ? CALLOUT_COLORS.name : CALLOUT_COLORS.detail,
        weight: index === 0 ? 'semibold' : 'regular',
      })),
    }),
  );
}

export type LightCallout = ReturnType<typeof buildLightCallouts>[number];
