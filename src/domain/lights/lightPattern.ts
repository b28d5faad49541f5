import { getItemAt } from '../arrays';
import { projectLights, type LitVessel, type ProjectedLight } from './getVisibleLights';
import type { LightColor } from './light';

/** Lights closer than this fraction of the highest light's height are seen as in line. */
const RESOLUTION_FRACTION = 0.025;

/** Lights that appear in one vertical line, from the top down. */
export interface LightColumn {
  lights: { color: LightColor; isFlashing: boolean }[];
  /** Relative to the first column of the pattern, which has none. */
  offset?: `${'higher' | 'level' | 'lower'}${'Left' | 'Right'}`;
}

/** `lights` are the farthest first. A light directly behind a nearer one is omitted. */
function splitIntoColumns(lights: ProjectedLight[], resolutionM: number): ProjectedLight[][] {
  const columns: ProjectedLight[][] = [];
  for (const light of [...lights].reverse()) {
    const column = columns.find(
      members => Math.abs(getItemAt(members, 0).rightM - light.rightM) < resolutionM,
    );
    if (!column) columns.push([light]);
    else if (column.every(member => Math.abs(member.heightM - light.heightM) >= resolutionM)) {
      column.push(light);
    }
  }
  return columns.map(column => column.sort((left, right) => right.heightM - left.heightM));
}

/** The longest column first, then the highest, then from left to right. */
function compareColumns(left: ProjectedLight[], right: ProjectedLight[]): number {
  const leftTop = getItemAt(left, 0);
  const rightTop = getItemAt(right, 0);
  return (
    right.length - left.length ||
    rightTop.heightM - leftTop.heightM ||
    leftTop.rightM - rightTop.rightM
  );
}

function getOffset(light: ProjectedLight, mainColumn: ProjectedLight[]): LightColumn['offset'] {
  const top = getItemAt(mainColumn, 0);
  const bottom = getItemAt(mainColumn, mainColumn.length - 1);
  const side = light.rightM < top.rightM ? 'Left' : 'Right';
  if (light.heightM > top.heightM) return `higher${side}`;
  return light.heightM < bottom.heightM ? `lower${side}` : `level${side}`;
}

/** Returns only what the observer sees: colours and their arrangement, without names or scale. */
export function getLightPattern(
  vessel: LitVessel,
  bearingDeg: number,
  isMakingWay = true,
): LightColumn[] {
  const resolutionM = RESOLUTION_FRACTION * Math.max(...vessel.lights.map(light => light.heightM));
  const lights = projectLights(vessel, bearingDeg, isMakingWay);
  const columns = splitIntoColumns(lights, resolutionM).sort(compareColumns);
  return columns.map((column, index) => ({
    lights: column.map(({ light }) => ({ color: light.color, isFlashing: Boolean(light.flash) })),
    offset: index === 0 ? undefined : getOffset(getItemAt(column, 0), getItemAt(columns, 0)),
  }));
}
