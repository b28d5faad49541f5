import { computeAmplitude } from '../../celestial/amplitude';
import { MAX_RELIABLE_BEARING_ALTITUDE_DEG } from '../../celestial/checkCompass';
import { solvePzxTriangle } from '../../celestial/computeSkyPosition';
import { formatDegrees } from '../../celestial/formatAngles';
import { formatCoordinate } from '../../geodesy/formatPosition';
import { createVector, ZERO_VECTOR } from '../../radar/planeVector';
import { formatBearing, roundDecimal } from '../../text/formatNumbers';
import {
  appendCompassCheck,
  drawCompassInput,
  HORIZON_RADIUS,
  type CompassInput,
} from '../parts/compassCheck';
import {
  buildAzimuthStep,
  buildCalculatedAltitudeStep,
  drawSunInput,
  readAlmanac,
  type SunInput,
} from '../parts/sunAlmanac';
import { formatAddend, formatArgument, formatTrueBearing } from '../phrase';
import { createAnswer, type Problem } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createLine, createMark, listArcPoints, type Shape } from '../shapes';

function createBearingLine(bearingDeg: number): Shape {
  return createLine('ink', [ZERO_VECTOR, createVector(bearingDeg, HORIZON_RADIUS)], {
    label: formatTrueBearing(bearingDeg, 1),
  });
}

function buildSunLine(bearingDeg: number): Shape[] {
  return [
    createBearingLine(bearingDeg),
    createMark('accent', 'sun', createVector(bearingDeg, HORIZON_RADIUS)),
  ];
}

interface TransitInput {
  trueBearingDeg: number;
  compass: CompassInput;
}

export function drawTransitInput(level: ProblemLevel, sampler: Sampler): TransitInput {
  return { trueBearingDeg: sampler.drawNumber(30, 330), compass: drawCompassInput(level, sampler) };
}

export function buildTransitProblem({ trueBearingDeg, compass }: TransitInput): Problem {
  const beacons = [0.75, 1].map(fraction =>
    createMark('ink', 'light', createVector(trueBearingDeg, fraction * HORIZON_RADIUS)),
  );
  return appendCompassCheck(
    {
      taskId: 'transit',
      givens: [['chartedTransit', formatTrueBearing(trueBearingDeg, 1)]],
      shapes: [createBearingLine(trueBearingDeg), ...beacons],
      steps: [],
    },
    trueBearingDeg,
    compass,
  );
}

interface AzimuthInput {
  sun: SunInput;
  compass: CompassInput;
}

export function drawAzimuthInput(level: ProblemLevel, sampler: Sampler): AzimuthInput {
  const lhaDeg = sampler.drawSign() * sampler.drawNumber(40, 80, 0.01);
  return {
    sun: drawSunInput({ lhaDeg, hasAlmanac: level > 1, isWorldwide: level === 3 }, sampler),
    compass: drawCompassInput(level, sampler),
  };
}

export function buildAzimuthProblem({ sun, compass }: AzimuthInput): Problem | null {
  const { lat } = sun.position;
  const { decDeg, lhaDeg, declination, hourAngle } = readAlmanac(sun);
  const { altitudeDeg, azimuthDeg } = solvePzxTriangle(lat, decDeg, lhaDeg);
  if (altitudeDeg < 0 || altitudeDeg > MAX_RELIABLE_BEARING_ALTITUDE_DEG) return null;
  return appendCompassCheck(
    {
      taskId: 'azimuth',
      givens: [
        ['latitude', formatCoordinate(lat, 'lat')],
        ...hourAngle.givens,
        ...declination.givens,
      ],
      extracts: declination.extracts,
      shapes: [],
      steps: [
        ...hourAngle.steps,
        ...declination.steps,
        buildCalculatedAltitudeStep(lat, decDeg, lhaDeg),
        buildAzimuthStep(lat, decDeg, lhaDeg, buildSunLine(azimuthDeg)),
      ],
    },
    roundDecimal(azimuthDeg, 1),
    compass,
  );
}

interface AmplitudeInput extends AzimuthInput {
  event: 'rise' | 'set';
}

export function drawAmplitudeInput(level: ProblemLevel, sampler: Sampler): AmplitudeInput {
  const event = level === 1 ? 'rise' : sampler.drawItem(['rise', 'set']);
  const lhaDeg = event === 'rise' ? -90 : 90;
  return {
    event,
    sun: drawSunInput({ lhaDeg, hasAlmanac: level > 1, isWorldwide: level === 3 }, sampler),
    compass: drawCompassInput(level, sampler),
  };
}

export function buildAmplitudeProblem({ sun, event, compass }: AmplitudeInput): Problem | null {
  const latDeg = sun.position.lat;
  const { decDeg, declination } = readAlmanac(sun);
  const amplitude = computeAmplitude({ latDeg, decDeg, event });
  if (!amplitude) return null;
  const { bearingDeg } = amplitude;
  const cardinalDeg = event === 'rise' ? 90 : 270;
  const offsetDeg = bearingDeg - cardinalDeg;
  const amplitudeText = `${event === 'rise' ? 'E' : 'W'} ${formatDegrees(Math.abs(offsetDeg))} ${decDeg < 0 ? 'S' : 'N'}`;
  return appendCompassCheck(
    {
      taskId: event === 'rise' ? 'sunrise' : 'sunset',
      givens: [['latitude', formatCoordinate(latDeg, 'lat')], ...declination.givens],
      extracts: declination.extracts,
      shapes: [
        createLine('guide', [createVector(270, HORIZON_RADIUS), createVector(90, HORIZON_RADIUS)]),
      ],
      steps: [
        ...declination.steps,
        {
          id: 'amplitude',
          equations: [
            [
              'sin⁻¹',
              `(sin ${formatArgument(Math.abs(decDeg))} ÷ cos ${formatArgument(Math.abs(latDeg))})`,
              amplitudeText,
            ],
            [
              formatBearing(cardinalDeg),
              formatAddend(offsetDeg, formatDegrees),
              formatTrueBearing(bearingDeg, 1),
            ],
          ],
          shapes: [
            createLine(
              'accent',
              listArcPoints(ZERO_VECTOR, HORIZON_RADIUS, cardinalDeg, offsetDeg),
              { label: amplitudeText },
            ),
            ...buildSunLine(bearingDeg),
          ],
          answers: [createAnswer('trueBearing', 'azimuth', bearingDeg, 0.5)],
          mistakes: [
            { id: 'amplitudeMisnamed', values: { trueBearing: cardinalDeg - offsetDeg } },
            { id: 'amplitudeMisnamed', values: { trueBearing: 360 - bearingDeg } },
          ],
        },
      ],
    },
    roundDecimal(bearingDeg, 1),
    compass,
  );
}
