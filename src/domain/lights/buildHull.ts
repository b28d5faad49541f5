import type { Hull, HullRecord, Material, MeshPart, Solid } from './hull';
import { buildMarkings } from './hullMarkings';
import type { VesselPoint } from './projection';

/** Halfway along its taper, a bow keeps this fraction of its breadth. */
const BOW_FULLNESS = 0.7;

/** Returns the outline from the starboard quarter, round the bow, to the port quarter. */
function buildOutline(solid: Solid, section: Solid['base'], sheerM: number): VesselPoint[] {
  const { aftM, foreM, breadthM, heightM } = section;
  const createPoint = (forwardM: number, breadthFraction: number) => ({
    forwardM,
    starboardM: solid.starboardM + (breadthFraction * breadthM) / 2,
    heightM: heightM + (sheerM * (forwardM - aftM)) / (foreM - aftM),
  });
  const bowPoints = [
    createPoint(foreM - solid.taperM / 2, BOW_FULLNESS),
    createPoint(foreM, 0),
    createPoint(foreM - solid.taperM / 2, -BOW_FULLNESS),
  ];
  return [
    createPoint(aftM, 1),
    createPoint(foreM - solid.taperM, 1),
    ...(solid.taperM > 0 ? bowPoints : []),
    createPoint(foreM - solid.taperM, -1),
    createPoint(aftM, -1),
  ];
}

function createPart(material: Material, base: VesselPoint[], top: VesselPoint[]): MeshPart {
  const computeMean = (axis: keyof VesselPoint) =>
    base.reduce((sum, point) => sum + point[axis], 0) / base.length;
  const center = {
    forwardM: computeMean('forwardM'),
    starboardM: computeMean('starboardM'),
    heightM: computeMean('heightM'),
  };
  return { material, center, base, top, markings: [] };
}

function buildSolidPart(solid: Solid): MeshPart {
  const base = buildOutline(solid, solid.base, 0);
  const top = buildOutline(solid, solid.top, solid.sheerM);
  return { ...createPart(solid.material, base, top), markings: buildMarkings(solid, base, top) };
}

/** Converts a record of content/hulls.json to vertices. */
export function buildHull({ solids, panels, ...record }: HullRecord): Hull {
  const parts = [
    ...solids.map(buildSolidPart),
    ...panels.map(panel => createPart(panel.material, panel.vertices, [])),
  ];
  const points = [...parts.flatMap(part => [...part.base, ...part.top]), ...record.spars.flat()];
  return { ...record, parts, airDraughtM: Math.max(...points.map(point => point.heightM)) };
}
