import { getItemAt, groupItems } from '../arrays';
import type { Hull } from './hull';
import type { VesselPoint } from './projection';
import type { Vessel, VesselRecord } from './vessel';

/**
 * Returns a support for each vertical line of `points`: a mast on the centreline, a yard out to the
 * highest point and a halyard down through the rest.
 */
function buildMasts(points: VesselPoint[], hull: Hull, centerlineM: number): VesselPoint[][] {
  const verticalLines = groupItems(points, point => `${point.forwardM}:${point.starboardM}`);
  return [...verticalLines.values()].map(line => {
    line.sort((left, right) => right.heightM - left.heightM);
    const top = getItemAt(line, 0);
    const mast = [hull.deckHeightM, top.heightM].map(heightM => ({
      forwardM: top.forwardM,
      starboardM: centerlineM,
      heightM,
    }));
    return top.starboardM === centerlineM ? mast : [...mast, ...line];
  });
}

export function buildVessel(record: VesselRecord, getHull: (hullId: string) => Hull): Vessel {
  const hull = getHull(record.hullId);
  const tow = record.tow && { hull: getHull(record.tow.hullId), origin: record.tow.origin };
  const ownLights = record.lights.filter(light => !light.isOnTow);
  const towLights = record.lights.filter(light => light.isOnTow);
  const masts = [
    ...buildMasts([...ownLights, ...record.hoists], hull, 0),
    ...(tow ? buildMasts(towLights, tow.hull, tow.origin.starboardM) : []),
  ];
  return { ...record, hull, tow, masts };
}
