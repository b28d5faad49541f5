import { getItemAt } from '../../domain/arrays';
import type { ProjectedLight } from '../../domain/lights/getVisibleLights';
import { groupLights, type LightGroup } from '../../domain/lights/light';
import type { Point } from '../diagrams/polarGeometry';
import { getCanvasPoint, type VesselPlacement } from '../lights/vesselPlacement';

const LABEL_HEIGHT = 20;
/** An upper estimate for the `micro` variant at its largest scale. */
const CHARACTER_WIDTH = 7.8;
const LAMP_CLEARANCE = 8;
const LEADER_GAP = 4;
/** The positions to try, relative to a lamp, in order of preference. */
const OFFSETS_Y = [0, -22, 22, -44, 44];
const OFFSETS_X = [30, -30, 16, -16];

type Bounds = Record<'left' | 'right' | 'top' | 'bottom', number>;
type Box = Record<'left' | 'top' | 'width' | 'height', number>;

interface LightLabel {
  text: string;
  box: Box;
  /** The side of its lamp on which the label lies. */
  side: 'left' | 'right';
  leaderPath: string;
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function isBoxInside({ left, top, width, height }: Box, bounds: Bounds): boolean {
  return (
    left >= bounds.left &&
    left + width <= bounds.right &&
    top >= bounds.top &&
    top + height <= bounds.bottom
  );
}

function listCandidateLabels(text: string, { x, y }: Point): LightLabel[] {
  const width = text.length * CHARACTER_WIDTH;
  return OFFSETS_Y.flatMap(offsetY =>
    OFFSETS_X.map((offsetX): LightLabel => {
      const sign = Math.sign(offsetX);
      return {
        text,
        side: sign < 0 ? 'left' : 'right',
        box: {
          left: x + offsetX - (sign < 0 ? width : 0),
          top: y + offsetY - LABEL_HEIGHT / 2,
          width,
          height: LABEL_HEIGHT,
        },
        leaderPath: `M${x + sign * LAMP_CLEARANCE} ${y}L${x + offsetX - sign * LEADER_GAP} ${y + offsetY}`,
      };
    }),
  );
}

/**
 * Labels the highest lamp of each group of `lights`. A label stays inside `bounds` and covers no
 * lamp or other label; a group for which no position is free has none.
 */
export function layOutLightLabels(
  lights: readonly ProjectedLight[],
  placement: VesselPlacement,
  bounds: Bounds,
  getText: (group: LightGroup) => string,
): LightLabel[] {
  const sortedLights = [...lights].sort((left, right) => right.heightM - left.heightM);
  const records = sortedLights.map(({ light }) => light);
  const lamps = sortedLights.map(light => getCanvasPoint(light, placement));
  const occupiedBoxes = lamps.map(({ x, y }) => ({
    left: x - LAMP_CLEARANCE,
    top: y - LAMP_CLEARANCE,
    width: 2 * LAMP_CLEARANCE,
    height: 2 * LAMP_CLEARANCE,
  }));
  return groupLights(records).flatMap(group => {
    const label = listCandidateLabels(
      getText(group),
      getItemAt(lamps, records.indexOf(group.light)),
    ).find(
      ({ box }) =>
        isBoxInside(box, bounds) && !occupiedBoxes.some(other => doBoxesOverlap(box, other)),
    );
    if (label) occupiedBoxes.push(label.box);
    return label ?? [];
  });
}
