import { createRange, getItemAt } from '../../arrays';
import { computeBodyPosition } from '../../celestial/computeBodyPosition';
import { solvePzxTriangle } from '../../celestial/computeSkyPosition';
import { DEGREES_PER_HOUR } from '../../celestial/ephemeris';
import {
  formatArcmin,
  formatDegreesMinutes,
  formatHourAngle,
  roundToTenthArcmin,
} from '../../celestial/formatAngles';
import { normalizeBearing, normalizeSignedAngle } from '../../geodesy/angles';
import { formatCoordinate } from '../../geodesy/formatPosition';
import type { Position } from '../../geodesy/position';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';
import { formatAddend, formatArgument, formatClock } from '../phrase';
import {
  createAnswer,
  EMPTY_PART,
  type Extract,
  type Mistake,
  type ProblemPart,
  type Step,
} from '../problem';
import { ARCMIN_DEG, roundToStep, type Sampler } from '../sampler';
import type { Shape } from '../shapes';
import { listArccosineEquations } from './sailingSteps';

const ALMANAC_START_MS = Date.UTC(2027, 0, 1);

export interface SunInput {
  timeMs: number;
  position: Position;
  /** With false, the declination and the hour angle are stated. */
  hasAlmanac: boolean;
}

/** Draws a time, and the longitude at which the Sun then has about the hour angle `lhaDeg`. */
export function drawSunInput(
  {
    lhaDeg,
    isWorldwide,
    hasAlmanac,
  }: { lhaDeg: number; isWorldwide: boolean; hasAlmanac: boolean },
  { drawNumber, drawSign }: Sampler,
): SunInput {
  const timeMs =
    ALMANAC_START_MS +
    drawNumber(0, 364) * DAY_MS +
    drawNumber(1, 22) * HOUR_MS +
    drawNumber(4, 56) * MINUTE_MS;
  const lon = roundToStep(
    normalizeSignedAngle(lhaDeg - computeBodyPosition('sun', timeMs).ghaDeg),
    ARCMIN_DEG,
  );
  const lat = isWorldwide
    ? drawSign() * drawNumber(5, 50, ARCMIN_DEG)
    : drawNumber(26, 42, ARCMIN_DEG);
  return { timeMs, position: { lat, lon }, hasAlmanac };
}

/** Returns the printed lines of the hour of `timeMs`, and of the hours before and after it. */
function listAlmanacLines(timeMs: number) {
  return createRange(3).map(index => {
    const hourMs = (Math.floor(timeMs / HOUR_MS) + index - 1) * HOUR_MS;
    const { ghaDeg, decDeg } = computeBodyPosition('sun', hourMs);
    return { hourMs, ghaDeg: roundToTenthArcmin(ghaDeg), decDeg: roundToTenthArcmin(decDeg) };
  });
}

/** Interpolates the printed lines, so that the cadet's figures and ours are the same. */
export function readAlmanac({ timeMs, position, hasAlmanac }: SunInput) {
  const lines = listAlmanacLines(timeMs);
  const line = getItemAt(lines, 1);
  const hourFraction = (timeMs - line.hourMs) / HOUR_MS;
  const decDeg = roundToTenthArcmin(
    line.decDeg + hourFraction * (getItemAt(lines, 2).decDeg - line.decDeg),
  );
  const incrementDeg = hourFraction * DEGREES_PER_HOUR;
  const ghaDeg = line.ghaDeg + incrementDeg;
  const lhaDeg = normalizeBearing(ghaDeg + position.lon);
  const decText = formatCoordinate(decDeg, 'lat');

  function buildDeclinationPart(): ProblemPart {
    if (!hasAlmanac) return { ...EMPTY_PART, givens: [['declination', decText]] };
    const extract: Extract = {
      title: [{ termId: 'almanac' }, new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length)],
      columns: ['universalTime', 'gha', 'declination'],
      rows: lines.map(item => [
        formatClock(item.hourMs / MINUTE_MS),
        formatHourAngle(item.ghaDeg),
        formatCoordinate(item.decDeg, 'lat'),
      ]),
    };
    const increaseDeg = (decDeg - line.decDeg) * (line.decDeg < 0 ? -1 : 1);
    return {
      givens: [['universalTime', formatClock(timeMs / MINUTE_MS)]],
      extracts: [extract],
      steps: [
        {
          id: 'declination',
          equations: [
            [
              formatCoordinate(line.decDeg, 'lat'),
              formatAddend(increaseDeg, formatArcmin),
              decText,
            ],
          ],
        },
      ],
    };
  }

  function buildHourAnglePart(): ProblemPart {
    if (!hasAlmanac) return { ...EMPTY_PART, givens: [['lha', formatHourAngle(lhaDeg)]] };
    const reversed = solvePzxTriangle(position.lat, decDeg, ghaDeg - position.lon);
    const mistake: Mistake = {
      id: 'longitudeReversed',
      values: { trueBearing: reversed.azimuthDeg },
    };
    return {
      givens: [['longitude', formatCoordinate(position.lon, 'lon')]],
      extracts: [],
      steps: [
        {
          id: 'hourAngle',
          equations: [
            [
              formatHourAngle(line.ghaDeg),
              `+ ${formatDegreesMinutes(incrementDeg)}`,
              formatHourAngle(ghaDeg),
            ],
            [
              formatHourAngle(ghaDeg),
              formatAddend(position.lon, formatDegreesMinutes),
              formatHourAngle(lhaDeg),
            ],
          ],
          mistakes: [mistake],
        },
      ],
    };
  }

  return { decDeg, lhaDeg, declination: buildDeclinationPart(), hourAngle: buildHourAnglePart() };
}

export function buildCalculatedAltitudeStep(latDeg: number, decDeg: number, lhaDeg: number): Step {
  const [latText, decText, lhaText] = [latDeg, decDeg, lhaDeg].map(formatArgument);
  const altitudeText = formatDegreesMinutes(solvePzxTriangle(latDeg, decDeg, lhaDeg).altitudeDeg);
  return {
    id: 'calculatedAltitude',
    equations: [
      [
        'sin⁻¹',
        `(sin ${latText} sin ${decText} + cos ${latText} cos ${decText} cos ${lhaText})`,
        altitudeText,
      ],
    ],
  };
}

export function buildAzimuthStep(
  latDeg: number,
  decDeg: number,
  lhaDeg: number,
  shapes: Shape[],
): Step {
  const { altitudeDeg, azimuthDeg } = solvePzxTriangle(latDeg, decDeg, lhaDeg);
  const [latText, decText, altitudeText] = [latDeg, decDeg, altitudeDeg].map(formatArgument);
  return {
    id: 'azimuth',
    equations: listArccosineEquations(
      `((sin ${decText} − sin ${latText} sin ${altitudeText}) ÷ (cos ${latText} cos ${altitudeText}))`,
      azimuthDeg,
    ),
    shapes,
    answers: [createAnswer('trueBearing', 'azimuth', azimuthDeg, 0.5)],
    mistakes: [360 - azimuthDeg, 180 - azimuthDeg].map(bearingDeg => ({
      id: 'azimuthMisnamed',
      values: { trueBearing: normalizeBearing(bearingDeg) },
    })),
  };
}
