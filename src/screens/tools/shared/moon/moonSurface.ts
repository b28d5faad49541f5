// SVG paths of the Moon's near side, north up, on a disc centred on the origin.
import { curveBasisClosed, line } from 'd3-shape';
import { createRange } from '../../../../domain/arrays';
import { toRadians } from '../../../../domain/geodesy/angles';
import { createSeededRandom } from '../../../../domain/random';

export const MOON_RADIUS = 100;
const KM_PER_DEGREE = 30.3;
const OUTLINE_POINT_COUNT = 22;
const TYCHO_RAY_COUNT = 14;
const SURFACE_SEED = 1969;

/** Selenographic coordinates, with north and east positive. */
type Feature = readonly [latDeg: number, lonDeg: number, diameterKm: number];

const MARIA: Record<string, Feature> = {
  imbrium: [33, -17, 1200],
  serenitatis: [27, 18, 760],
  somniorum: [38, 30, 300],
  tranquillitatis: [9, 30, 920],
  crisium: [17, 59, 540],
  fecunditatis: [-5, 50, 740],
  asperitatis: [-6, 28, 300],
  nectaris: [-15, 35, 380],
  nubium: [-19, -16, 720],
  humorum: [-23, -39, 460],
  vaporum: [14, 4, 380],
  medii: [3, 0, 260],
  aestuum: [11, -8, 380],
  cognitum: [-8, -24, 680],
  insularum: [7, -26, 760],
  procellarumNorth: [38, -48, 850],
  procellarumCentral: [20, -50, 1250],
  procellarumSouth: [-2, -45, 950],
  roris: [52, -45, 330],
  frigorisWest: [59, -22, 280],
  frigorisCentral: [59, 0, 280],
  frigorisEast: [56, 20, 320],
};

const TYCHO: Feature = [-43, -11, 130];
const RAYED_CRATERS: Record<string, Feature> = {
  tycho: TYCHO,
  copernicus: [10, -20, 120],
  kepler: [8, -38, 70],
  aristarchus: [24, -47, 70],
  proclus: [16, 47, 60],
  langrenus: [-9, 61, 110],
  stevinus: [-32, 54, 100],
};

type Random = () => number;

const buildClosedCurve = line().curve(curveBasisClosed).digits(1);

/** Returns the orthographic projection of the point `distanceKm` from a feature's centre. */
function projectOffset(
  [latDeg, lonDeg]: Feature,
  bearingRad: number,
  distanceKm: number,
): [number, number] {
  const distanceRad = toRadians(distanceKm / KM_PER_DEGREE);
  const latRad = toRadians(latDeg) + distanceRad * Math.cos(bearingRad);
  const lonRad =
    toRadians(lonDeg) + (distanceRad * Math.sin(bearingRad)) / Math.cos(toRadians(latDeg));
  return [MOON_RADIUS * Math.cos(latRad) * Math.sin(lonRad), -MOON_RADIUS * Math.sin(latRad)];
}

function buildIrregularOutlines(
  random: Random,
  features: Feature[],
  scale: number,
  pointCount = OUTLINE_POINT_COUNT,
): string {
  const outlines = features.map(feature => {
    const [, , diameterKm] = feature;
    const points = createRange(pointCount).map(index => {
      const radiusKm = (diameterKm / 2) * scale * (0.62 + 0.76 * random());
      return projectOffset(feature, (2 * Math.PI * index) / pointCount, radiusKm);
    });
    return buildClosedCurve(points);
  });
  return outlines.join('');
}

function buildMottling(random: Random, featureCount: number, maxDiameterKm: number): string {
  const features = createRange(featureCount).map((): Feature => [
    140 * random() - 70,
    160 * random() - 80,
    maxDiameterKm * (0.25 + 0.75 * random() ** 2),
  ]);
  return buildIrregularOutlines(random, features, 1, 5);
}

function buildTychoRays(random: Random): string {
  const rays = createRange(TYCHO_RAY_COUNT).map(index => {
    const bearingRad = (2 * Math.PI * (index + random())) / TYCHO_RAY_COUNT;
    const tip = projectOffset(TYCHO, bearingRad, 450 + 700 * random());
    const [left, right] = [-0.25, 0.25].map(offsetRad =>
      projectOffset(TYCHO, bearingRad + offsetRad, 110),
    );
    return `M${left}L${tip}L${right}Z`;
  });
  return rays.join('');
}

const maria = Object.values(MARIA);
const craters = Object.values(RAYED_CRATERS);

/** Translucent outlines of several sizes give soft edges without an SVG filter. */
function buildFineLayers(random: Random) {
  return [
    ...[1.5, 1.3, 1.15, 1.05, 1, 0.92, 0.85, 0.7].map(scale => ({
      path: buildIrregularOutlines(random, maria, scale),
      isDark: true,
      opacity: scale > 1.1 ? 0.06 : 0.12,
    })),
    { path: buildMottling(random, 110, 330), isDark: true, opacity: 0.08 },
    { path: buildMottling(random, 70, 260), isDark: false, opacity: 0.07 },
    { path: buildMottling(random, 90, 120), isDark: true, opacity: 0.12 },
    { path: buildMottling(random, 90, 70), isDark: false, opacity: 0.35 },
    { path: buildTychoRays(random), isDark: false, opacity: 0.3 },
    { path: buildIrregularOutlines(random, craters, 3.2), isDark: false, opacity: 0.13 },
    { path: buildIrregularOutlines(random, craters, 1.8), isDark: false, opacity: 0.2 },
    { path: buildIrregularOutlines(random, craters, 0.8), isDark: false, opacity: 0.7 },
  ];
}

function buildPlainLayers(random: Random) {
  return [1.2, 0.9].map(scale => ({
    path: buildIrregularOutlines(random, maria, scale, 7),
    isDark: true,
    opacity: 0.3,
  }));
}

const LAYER_BUILDERS = { plain: buildPlainLayers, fine: buildFineLayers };
type SurfaceDetail = keyof typeof LAYER_BUILDERS;
const layerCache: Partial<Record<SurfaceDetail, ReturnType<typeof buildFineLayers>>> = {};

/** Builds the layers on first use, so that a small disc does not pay for a large one's. */
export function getMoonSurfaceLayers(detail: SurfaceDetail) {
  return (layerCache[detail] ??= LAYER_BUILDERS[detail](createSeededRandom(SURFACE_SEED)));
}

/** Returns the unlit part of the disc. The terminator is a half ellipse. */
export function buildMoonShadowPath(illuminatedFraction: number, isWaxing: boolean): string {
  // The shadow overlaps the limb, or antialiasing would leave a bright rim.
  const radius = MOON_RADIUS + 0.5;
  const terminatorRadius = radius * Math.abs(1 - 2 * illuminatedFraction);
  const isCrescent = illuminatedFraction < 0.5;
  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 ${isWaxing ? 0 : 1} 0 ${radius}`,
    `A${terminatorRadius.toFixed(2)} ${radius} 0 0 ${isWaxing === isCrescent ? 0 : 1} 0 ${-radius}Z`,
  ].join('');
}
