import { subtractVectors, type PlaneVector } from '../../radar/planeVector';
import { createArea, createMark, createPoint, listCurvePoints, type Shape } from '../shapes';

/** A side view is about 10 units wide, and its sea extends this far beyond the centre. */
export const SEA_EXTENT = 30;
const SEA_CURVATURE = 0.075;

type Outline = readonly (readonly [east: number, north: number])[];

// prettier-ignore
const SHIP_PROFILE: Outline = [
  [-0.95, -0.4], [-1.1, 0.22], [-0.75, 0.22], [-0.75, 0.45], [-0.6, 0.45], [-0.62, 0.75],
  [-0.44, 0.75], [-0.38, 0.45], [-0.2, 0.45], [-0.2, 0.68], [-0.04, 0.68], [-0.03, 1], [0.03, 1],
  [0.04, 0.68], [0.24, 0.68], [0.2, 0.45], [0.32, 0.45], [0.38, 0.24], [0.95, 0.3], [0.6, -0.2],
];
// prettier-ignore
const SHIP_SECTION: Outline = [
  [-0.55, 0], [-0.8, 0.05], [-0.9, 0.16], [-1, 0.5], [-0.55, 0.5], [-0.55, 0.63], [-0.95, 0.63],
  [-0.95, 0.68], [-0.45, 0.68], [-0.45, 0.73], [-0.05, 0.73], [-0.05, 0.87], [-0.3, 0.87],
  [-0.3, 0.885], [-0.04, 0.885], [0, 1], [0.04, 0.885], [0.3, 0.885], [0.3, 0.87], [0.05, 0.87],
  [0.05, 0.73], [0.45, 0.73], [0.45, 0.68], [0.95, 0.68], [0.95, 0.63], [0.55, 0.63], [0.55, 0.5],
  [1, 0.5], [0.9, 0.16], [0.8, 0.05], [0.55, 0],
];
// prettier-ignore
const ISLET: Outline = [
  [-1.6, -0.6], [-1.05, 0.02], [-0.88, 0.07], [-0.8, 0.19], [-0.62, 0.24], [-0.55, 0.36],
  [-0.42, 0.42], [0.45, 0.42], [0.62, 0.37], [0.7, 0.26], [0.95, 0.2], [1.08, 0.07], [1.4, -0.02],
  [2.2, -0.9],
];
// prettier-ignore
const TOWER: Outline = [
  [-0.34, 0.42], [-0.34, 0.45], [-0.28, 0.45], [-0.18, 0.86], [-0.3, 0.88], [-0.3, 0.9],
  [-0.15, 0.9], [-0.15, 1], [0.15, 1], [0.15, 0.9], [0.3, 0.9], [0.3, 0.88], [0.18, 0.86],
  [0.28, 0.45], [0.34, 0.45], [0.34, 0.42],
];
// prettier-ignore
const TOWER_BANDS: Outline[] = [
  [[-0.23, 0.53], [-0.21, 0.61], [0.21, 0.61], [0.23, 0.53]],
  [[-0.19, 0.69], [-0.17, 0.77], [0.17, 0.77], [0.19, 0.69]],
];
/** The crest of each wave: its east coordinate, and its distance below the sea's surface. */
// prettier-ignore
const WAVE_CRESTS: Outline = [[-4.2, 1.1], [-2.2, 1.7], [0.4, 1.2], [2.4, 1.9], [4.2, 1]];
// prettier-ignore
const WAVE: Outline = [[-0.6, -0.14], [-0.22, -0.09], [0, 0], [0.22, -0.09], [0.6, -0.14], [0, -0.11]];

function scaleOutline(
  outline: Outline,
  origin: PlaneVector,
  eastScale: number,
  northScale: number,
): PlaneVector[] {
  return outline.map(([east, north]) =>
    createPoint(origin.east + east * eastScale, origin.north + north * northScale),
  );
}

/** The ship is upright along the line from `waterline` to `eye`. The invisible mark keeps the stern in view. */
export function buildShipProfile(waterline: PlaneVector, eye: PlaneVector): Shape[] {
  const upward = subtractVectors(eye, waterline);
  const getPoint = (forward: number, up: number) =>
    createPoint(
      waterline.east + forward * upward.north + up * upward.east,
      waterline.north - forward * upward.east + up * upward.north,
    );
  return [
    createArea(
      'guide',
      SHIP_PROFILE.map(([forward, up]) => getPoint(forward, up)),
    ),
    createMark('guide', 'none', getPoint(-0.8, 0.2)),
  ];
}

export function createShipSection(keel: PlaneVector, halfBeam: number, height: number): Shape {
  return createArea('guide', scaleOutline(SHIP_SECTION, keel, halfBeam, height));
}

/** The invisible mark keeps the islet in view. */
export function buildLighthouse(foot: PlaneVector, lantern: PlaneVector): Shape[] {
  const height = lantern.north - foot.north;
  return [
    createArea('land', scaleOutline(ISLET, foot, 1, height)),
    createArea('guide', scaleOutline(TOWER, foot, 1, height)),
    ...TOWER_BANDS.map(band => createArea('paper', scaleOutline(band, foot, 1, height))),
    createMark('accent', 'sun', lantern),
    createMark('guide', 'none', createPoint(foot.east + 0.5, foot.north - 0.5)),
  ];
}

/** `getSurfacePoint` returns the sea's surface at a distance east of the picture's centre. */
export function buildWaves(getSurfacePoint: (east: number) => PlaneVector): Shape[] {
  return WAVE_CRESTS.map(([east, depth]) => {
    const crest = subtractVectors(getSurfacePoint(east), createPoint(0, depth));
    return createArea('paper', scaleOutline(WAVE, crest, 1, 1));
  });
}

function getCurvedSeaPoint(east: number): PlaneVector {
  return createPoint(east, -SEA_CURVATURE * east ** 2);
}

export function listCurvedSeaPoints(west: number, east: number): PlaneVector[] {
  return listCurvePoints(fraction => getCurvedSeaPoint(west + fraction * (east - west)));
}

/** A ship and a lighthouse on either side of the horizon, which is at the origin. */
export function buildHorizonScene(eye: PlaneVector, lantern: PlaneVector): Shape[] {
  // One step of Newton's method finds the point of the sea that is nearest to `eye`.
  const slope = -2 * SEA_CURVATURE * eye.east;
  const height = eye.north - getCurvedSeaPoint(eye.east).north;
  const waterline = getCurvedSeaPoint(eye.east + (slope * height) / (1 + slope ** 2));
  return [
    ...buildLighthouse(getCurvedSeaPoint(lantern.east), lantern),
    ...buildShipProfile(waterline, eye),
    createArea('sea', listCurvedSeaPoints(-SEA_EXTENT / 2, SEA_EXTENT / 2)),
    ...buildWaves(getCurvedSeaPoint),
    createMark('ink', 'dot', eye),
  ];
}
