// Analytic wind and pressure: the world's wind belts, travelling depressions and a Gulf shamal.
import { createRange } from '../../../src/domain/arrays';
import {
  normalizeBearing,
  normalizeSignedAngle,
  toDegrees,
  toRadians,
} from '../../../src/domain/geodesy/angles';
import type { Position } from '../../../src/domain/geodesy/position';
import { DAY_MS } from '../../../src/domain/time';

/** Eastward and northward components in knots. */
type Vector = [u: number, v: number];

const SHAMAL_PEAK_MS = Date.UTC(2027, 0, 9, 2);
const SHAMAL_PERIOD_MS = 3 * DAY_MS;
const DEPRESSION_DRIFT_DEG_PER_DAY = 11;
const MAX_DEPRESSION_RANGE_DEG = 20;
const ARABIAN_HIGH: Position = { lat: 23.5, lon: 49 };

const DEPRESSIONS: Position[] = createRange(6).flatMap(index => [
  { lat: 58 - (index % 3) * 5, lon: index * 60 + 4 },
  { lat: -50 - (index % 2) * 7, lon: index * 60 + 25 },
]);

function computeGaussian(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}

function createVector(speedKn: number, fromDeg: number): Vector {
  return [-speedKn * Math.sin(toRadians(fromDeg)), -speedKn * Math.cos(toRadians(fromDeg))];
}

/** The trades, which include the Arabian Sea's north-east monsoon, and the westerlies. */
function listWindBelts({ lat, lon }: Position, dayOffset: number): Vector[] {
  const meanderDeg = 16 * Math.sin(toRadians(9 * lon + 7 * lat - 40 * dayOffset));
  return [
    createVector(16 * computeGaussian(lat - 14, 10), 50 + meanderDeg),
    createVector(15 * computeGaussian(lat + 16, 11), 120 + meanderDeg),
    createVector(14 * computeGaussian(lat - 46, 14), 260 + meanderDeg),
    createVector(22 * computeGaussian(lat + 48, 12), 280 + meanderDeg),
  ];
}

/** Cyclonic flow with some inflow, strongest at `radiusDeg` from `center`. */
function computeVortex(
  position: Position,
  center: Position,
  radiusDeg: number,
  peakKn: number,
): Vector {
  const x =
    (normalizeSignedAngle(position.lon - center.lon) * Math.cos(toRadians(center.lat))) / radiusDeg;
  const y = (position.lat - center.lat) / radiusDeg;
  const scaleKn = peakKn * Math.exp((1 - x * x - y * y) / 2);
  const rotationSign = Math.sign(center.lat);
  return [scaleKn * (-rotationSign * y - 0.25 * x), scaleKn * (rotationSign * x - 0.25 * y)];
}

/** A north-westerly jet down the Gulf that backs towards Hormuz. Each surge starts off Kuwait. */
function computeShamal({ lat, lon }: Position, timeMs: number): Vector {
  const eastingDeg = Math.max(-3, Math.min(10, lon - 48));
  const axisLat = 30 - 1.15 * eastingDeg + 0.078 * eastingDeg ** 2;
  const delayMs = ((eastingDeg - 7) * DAY_MS) / 14;
  const surge =
    (1 + Math.cos((2 * Math.PI * (timeMs - SHAMAL_PEAK_MS - delayMs)) / SHAMAL_PERIOD_MS)) / 2;
  const diurnalFactor = 1 + 0.08 * Math.sin((2 * Math.PI * timeMs) / DAY_MS - 1);
  const envelope =
    computeGaussian(lat - axisLat, 2.8) * computeGaussian(((lon - 51.5) / 6) ** 2, 1);
  const fromDeg = 335 - 2 * eastingDeg - 0.5 * eastingDeg ** 2 + 14 * (surge - 0.5);
  return createVector((7 + 25 * surge) * diurnalFactor * envelope, fromDeg);
}

/** A Gaussian low or high of `peakHpa` at `center`. */
function computeAnomalyHpa(
  position: Position,
  center: Position,
  radiusDeg: number,
  peakHpa: number,
) {
  const eastingDeg =
    normalizeSignedAngle(position.lon - center.lon) * Math.cos(toRadians(center.lat));
  return (
    peakHpa * Math.exp(-(eastingDeg ** 2 + (position.lat - center.lat) ** 2) / (2 * radiusDeg ** 2))
  );
}

/** The subtropical ridges, the lows of the wind field, and the Arabian high that drives the shamal. */
function computePressureHpa(
  position: Position,
  timeMs: number,
  depressions: Position[],
  makranLow: Position,
) {
  const surge = (1 + Math.cos((2 * Math.PI * (timeMs - SHAMAL_PEAK_MS)) / SHAMAL_PERIOD_MS)) / 2;
  return [
    1010 + 7 * computeGaussian(Math.abs(position.lat) - 30, 14),
    computeAnomalyHpa(position, ARABIAN_HIGH, 3.4, 3 + 7 * surge),
    computeAnomalyHpa(position, makranLow, 3.4, -4 - 5 * surge),
    ...depressions.map(center => computeAnomalyHpa(position, center, 5, -26)),
  ].reduce((sum, termHpa) => sum + termHpa);
}

export function computeFakeAtmosphere(position: Position, timeMs: number) {
  const dayOffset = (timeMs - SHAMAL_PEAK_MS) / DAY_MS;
  const driftDeg = DEPRESSION_DRIFT_DEG_PER_DAY * dayOffset;
  const depressions = DEPRESSIONS.filter(
    ({ lat }) => Math.abs(lat - position.lat) < MAX_DEPRESSION_RANGE_DEG,
  ).map(({ lat, lon }) => ({ lat, lon: lon + driftDeg }));
  const makranLow = { lat: 27.5, lon: 58.5 + 1.5 * Math.sin(2 * dayOffset) };
  const [u, v] = [
    ...listWindBelts(position, dayOffset),
    ...depressions.map(center => computeVortex(position, center, 5, 24)),
    computeVortex(position, makranLow, 2.2, 9),
    computeShamal(position, timeMs),
  ].reduce((sum, vector) => [sum[0] + vector[0], sum[1] + vector[1]]);
  return {
    windKn: Math.hypot(u, v),
    windFromDeg: normalizeBearing(toDegrees(Math.atan2(-u, -v))),
    pressureHpa: computePressureHpa(position, timeMs, depressions, makranLow),
  };
}
