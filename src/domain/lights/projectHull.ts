import { getItemAt } from '../arrays';
import type { Hull, Marking, Material, MeshPart } from './hull';
import { compareDepths, createProjector, type Projector, type ViewPoint } from './projection';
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
  return chain.slice(0, -1);
}

/** Andrew's monotone chain algorithm. */
function computeConvexOutline(points: ViewPoint[]): ViewPoint[] {
  const sortedPoints = [...points].sort(
    (left, right) => left.rightM - right.rightM || left.heightM - right.heightM,
  );
  return [...buildConvexChain(sortedPoints), ...buildConvexChain([...sortedPoints].reverse())];
}

/** Keeps the rows on the sides that face the observer. */
function projectMarkings(markings: Marking[], projectPoint: Projector): ProjectedMarking[] {
  return markings.map(marking => ({
    ...marking,
    rows: marking.rows
      .map(({ start, end, dashCount }) => ({
        start: projectPoint(start),
        end: projectPoint(end),
        dashCount,
      }))
      .filter(({ start, end }) => end.rightM > start.rightM),
  }));
}

function projectPart(part: MeshPart, projectPoint: Projector, isDetailed: boolean): ProjectedPart {
  const base = part.base.map(projectPoint);
  const top = part.top.map(projectPoint);
  const shadedFaces = top.flatMap((start, index) => {
    const nextIndex = (index + 1) % top.length;
    const end = getItemAt(top, nextIndex);
    // An outline runs from left to right along the sides that face the observer.
    const widthM = end.rightM - start.rightM;
    const recessionM = end.depthM - start.depthM;
    const shade = recessionM / Math.hypot(widthM, recessionM);
    if (widthM <= 0 || shade < MIN_SHADE) return [];
    return { vertices: [start, end, getItemAt(base, nextIndex), getItemAt(base, index)], shade };
  });
  return {
    material: part.material,
    depthM: projectPoint(part.center).depthM,
    outline: computeConvexOutline([...base, ...top]),
    shadedFaces,
    markings: isDetailed
      ? projectMarkings(
          part.markings.filter(marking => !marking.isInFront),
          projectPoint,
        )
      : [],
  };
}

function projectParts(hull: Hull, projectPoint: Projector, isDetailed: boolean): ProjectedPart[] {
  const parts = hull.parts
    .map(part => projectPart(part, projectPoint, isDetailed))
    .sort(compareDepths);
  if (isDetailed) {
    const rails = hull.parts.flatMap(part => part.markings).filter(marking => marking.isInFront);
    getItemAt(parts, parts.length - 1).markings.push(...projectMarkings(rails, projectPoint));
  }
  return parts;
}

function projectVesselParts(
  { hull, tow }: Vessel,
  projectPoint: Projector,
  isDetailed: boolean,
): ProjectedPart[] {
  const ownParts = projectParts(hull, projectPoint, isDetailed);
  if (!tow) return ownParts;
  const towParts = projectParts(
    tow.hull,
    point =>
      projectPoint({
        forwardM: point.forwardM + tow.origin.forwardM,
        starboardM: point.starboardM + tow.origin.starboardM,
        heightM: point.heightM,
      }),
    isDetailed,
  );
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
