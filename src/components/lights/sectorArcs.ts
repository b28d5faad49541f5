import { getItemAt, groupItems } from '../../domain/arrays';
import { FULL_CIRCLE_DEG, getArcWidthDeg, type Light } from '../../domain/lights/light';

const OUTER_RADIUS = 70;
const ALL_ROUND_SPACING = 7;
/** With a masthead light, the sidelights and sternlight are at this fraction of its radius. */
const INNER_RADIUS_FRACTION = 0.68;

export interface SectorArc {
  key: string;
  light: Light;
  radius: number;
  isAllRound: boolean;
}

/** Returns one arc for each distinct colour and sector, at radii at which no two overlap. */
export function layOutSectorArcs(lights: readonly Light[]): SectorArc[] {
  const groups = groupItems(
    lights,
    light => `${light.color}:${light.arcStartDeg}:${light.arcEndDeg}`,
  );
  const arcs = [...groups].map(([key, members]) => {
    const light = getItemAt(members, 0);
    return { key, light, isAllRound: getArcWidthDeg(light) === FULL_CIRCLE_DEG };
  });
  const allRoundArcs = arcs.filter(arc => arc.isAllRound);
  const mastheadRadius = OUTER_RADIUS - allRoundArcs.length * ALL_ROUND_SPACING;
  const hasMastheadLight = lights.some(light => light.kind === 'masthead');
  const sidelightRadius = mastheadRadius * (hasMastheadLight ? INNER_RADIUS_FRACTION : 1);

  return arcs.map(arc => {
    if (arc.isAllRound) {
      return { ...arc, radius: OUTER_RADIUS - allRoundArcs.indexOf(arc) * ALL_ROUND_SPACING };
    }
    // A towing light covers exactly the sector that a masthead light leaves dark.
    const isOuter = arc.light.kind === 'masthead' || arc.light.kind === 'towing';
    return { ...arc, radius: isOuter ? mastheadRadius : sidelightRadius };
  });
}
