import { getItemAt } from '../arrays';
import type { Hull, Marking, Material, MeshPart } from './hull';
import {
  compareDepths,
  createProjector,
  type Projector,
  type VesselPoint,
  type ViewPoint,
} from './projection';
import type { Vessel } from './vessel';

/** Shading below this is not visible, so the face is not drawn. */
const MIN_SHADE = 0.05;

export type ProjectedMarking = Marking<ViewPoint>;

interface ProjectedPart {
  material: Material;
  depthM: number;
  outline: ViewPoint[];
  /** Visible sides turned away from a light source on the observer's left. `shade` is 0 to 1. */
  shadedFaces: { vertices: ViewPoint[]; shade: number }[];
  markings: ProjectedMarking[];
}

interface ProjectedHull {
  /** The farthest first. */
  parts: ProjectedPart[];
  spars: ViewPoint[][];
  wires: ViewPoint[][];
}

function isLeftTurn(first: ViewPoint, second: ViewPoint, third: ViewPoint): boolean {
  return (
    (second.rightM - first.rightM) * (third.heightM - first.heightM) >
    (second.heightM - first.heightM) * (third.rightM - first.rightM)
  );
}

function buildConvexChain(sortedPoints: ViewPoint[]): ViewPoint[] {
  const chain: ViewPoint[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length >= 2 &&
      !isLeftTurn(getItemAt(chain, chain.length - 2), getItemAt(chain, chain.length - 1), point)
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  chain.pop();
  return chain;
}

/** Andrew's monotone chain algorithm. It reorders `points`. */
function computeConvexOutline(points: ViewPoint[]): ViewPoint[] {
  points.sort((left, right) => left.rightM - right.rightM || left.heightM - right.heightM);
  return buildConvexChain(points).concat(buildConvexChain(points.reverse()));
}

/** Keeps the rows on the sides that face the observer. */
function projectMarking(marking: Marking, projectPoint: Projector): ProjectedMarking {
  const rows: ProjectedMarking['rows'] = [];
  for (const row of marking.rows) {
    const start = projectPoint(row.start);
    const end = projectPoint(row.end);
    if (end.rightM > start.rightM) rows.push({ start, end, dashCount: row.dashCount });
  }
  return { ...marking, rows };
}

function listShadedFaces(base: ViewPoint[], top: ViewPoint[]): ProjectedPart['shadedFaces'] {
  const faces: ProjectedPart['shadedFaces'] = [];
  top.forEach((start, index) => {
    const nextIndex = (index + 1) % top.length;
    const end = getItemAt(top, nextIndex);
    // An outline runs from left to right along the sides that face the observer.
    const widthM = end.rightM - start.rightM;
    if (widthM <= 0) return;
    const recessionM = end.depthM - start.depthM;
    const shade = recessionM / Math.hypot(widthM, recessionM);
    if (shade < MIN_SHADE) return;
    const vertices = [start, end, getItemAt(base, nextIndex), getItemAt(base, index)];
    faces.push({ vertices, shade });
  });
  return faces;
}

function projectPart(part: MeshPart, projectPoint: Projector, isDetailed: boolean): ProjectedPart {
  const base = part.base.map(projectPoint);
  const top = part.top.map(projectPoint);
  const markings = isDetailed ? part.markings.filter(marking => !marking.isInFront) : [];
  return {
    material: part.material,
    depthM: projectPoint(part.center).depthM,
    outline: computeConvexOutline(base.concat(top)),
    shadedFaces: listShadedFaces(base, top),
    markings: markings.map(marking => projectMarking(marking, projectPoint)),
  };
}

function projectParts(hull: Hull, projectPoint: Projector, isDetailed: boolean): ProjectedPart[] {
  const parts = hull.parts
    .map(part => projectPart(part, projectPoint, isDetailed))
    .sort(compareDepths);
  if (isDetailed) {
    const rails = hull.parts.flatMap(part => part.markings).filter(marking => marking.isInFront);
    getItemAt(parts, parts.length - 1).markings.push(
      ...rails.map(rail => projectMarking(rail, projectPoint)),
    );
  }
  return parts;
}

function createTowProjector(origin: VesselPoint, projectPoint: Projector): Projector {
  return ({ forwardM, starboardM, heightM }) =>
    projectPoint({
      forwardM: forwardM + origin.forwardM,
      starboardM: starboardM + origin.starboardM,
      heightM,
    });
}

function projectVesselParts(
  { hull, tow }: Vessel,
  projectPoint: Projector,
  isDetailed: boolean,
): ProjectedPart[] {
  const ownParts = projectParts(hull, projectPoint, isDetailed);
  if (!tow) return ownParts;
  const towParts = projectParts(tow.hull, createTowProjector(tow.origin, projectPoint), isDetailed);
  const isTowFarther = projectPoint(tow.origin).depthM > 0;
  return isTowFarther ? [...towParts, ...ownParts] : [...ownParts, ...towParts];
}

/** Projects the hull, the tow and the rigging as `projectLights` projects the lights. */
export function projectHull(vessel: Vessel, bearingDeg: number, isDetailed = false): ProjectedHull {
  const projectPoint = createProjector(bearingDeg);
  return {
    parts: projectVesselParts(vessel, projectPoint, isDetailed),
    spars: [...vessel.hull.spars, ...vessel.masts].map(line => line.map(projectPoint)),
    wires: [...vessel.hull.wires, ...vessel.wires].map(line => line.map(projectPoint)),
  };
}

export type Extent = Record<'leftM' | 'rightM' | 'bottomM' | 'topM', number>;

function computeExtent(points: VesselPoint[], projectPoint: Projector): Extent {
  const extent = { leftM: Infinity, rightM: -Infinity, bottomM: Infinity, topM: -Infinity };
  for (const point of points) {
    const { rightM, heightM } = projectPoint(point);
    if (rightM < extent.leftM) extent.leftM = rightM;
    if (rightM > extent.rightM) extent.rightM = rightM;
    if (heightM < extent.bottomM) extent.bottomM = heightM;
    if (heightM > extent.topM) extent.topM = heightM;
  }
  return extent;
}

/** Returns the projected bounds of each spar and of each part of the hull and of its tow. */
export function listPartExtents({ hull, tow, masts }: Vessel, bearingDeg: number) {
  const projectPoint = createProjector(bearingDeg);
  const listExtents = ({ parts }: Hull, projectPartPoint: Projector) =>
    parts.map(({ base, top }) => computeExtent(base.concat(top), projectPartPoint));
  const towExtents = tow ? listExtents(tow.hull, createTowProjector(tow.origin, projectPoint)) : [];
  return {
    hullExtents: listExtents(hull, projectPoint).concat(towExtents),
    mastExtents: masts.concat(hull.spars).map(spar => computeExtent(spar, projectPoint)),
  };
}
