import { getItemAt } from '../arrays';
import { normalizeBearing } from '../geodesy/angles';
import type { Vessel } from '../lights/vessel';
import {
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  ZERO_VECTOR,
} from '../radar/planeVector';
import { advanceOffset } from '../radar/relativeMotion';
import { createSeededRandom, sampleItems, type RandomSource } from '../random';
import { gradeRun } from './grading/gradeRun';
import { getTurnSignalId, MINUTE_S, type Order } from './order';
import type { Setup } from './scenario';
import { createInitialFrame, simulateRun, type Run } from './simulation';
import { STANDARDS } from './standards';

const OWN_VESSEL_ID = 'power-driven-50m-or-more';
const TCPA_MINUTES = 18;
const MIN_RANGES_NM = { day: 2.5, night: 2.5, fog: 3.5 };
const GIVE_WAY_PROBABILITY = 0.6;
const AVOIDANCE_TIME_S = 2 * MINUTE_S;
/** In order of preference. */
const MODEL_TURNS_DEG = [40, 60, -40, -60, 90, -90, 120];

/** Within `maxRangeNm`, all of the vessel's lights are visible. A repeated entry is drawn more often. */
const SHIP = { vesselId: OWN_VESSEL_ID, minSpeedKn: 6, maxSpeedKn: 22, maxRangeNm: 6 };
const TARGET_TYPES = [
  SHIP,
  SHIP,
  SHIP,
  SHIP,
  { vesselId: 'pushing-ahead', minSpeedKn: 5, maxSpeedKn: 8, maxRangeNm: 4 },
  { vesselId: 'sailing-red-over-green', minSpeedKn: 5, maxSpeedKn: 9, maxRangeNm: 4 },
  { vesselId: 'trawling-50m-or-more', minSpeedKn: 3, maxSpeedKn: 5, maxRangeNm: 6 },
  { vesselId: 'restricted', minSpeedKn: 3, maxSpeedKn: 7, maxRangeNm: 6 },
  { vesselId: 'not-under-command', minSpeedKn: 2, maxSpeedKn: 4, maxRangeNm: 6 },
  { vesselId: 'constrained-by-draught', minSpeedKn: 8, maxSpeedKn: 12, maxRangeNm: 6 },
];

function drawInteger(min: number, max: number, random: RandomSource): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Returns undefined if the drawn courses and speeds put the target too near or too far. */
function drawSetup(random: RandomSource): Setup | undefined {
  const visibility = getItemAt(
    sampleItems(['day', 'night', 'night', 'fog'] as const, 1, random),
    0,
  );
  const { vesselId, minSpeedKn, maxSpeedKn, maxRangeNm } = getItemAt(
    sampleItems(TARGET_TYPES, 1, random),
    0,
  );
  const own = {
    vesselId: OWN_VESSEL_ID,
    courseDeg: drawInteger(0, 359, random),
    speedKn: drawInteger(10, visibility === 'fog' ? 11 : 16, random),
  };
  const courseDeg = drawInteger(0, 359, random);
  const speedKn = drawInteger(minSpeedKn, maxSpeedKn, random);
  const relativeVelocityKn = subtractVectors(
    createVector(courseDeg, speedKn),
    createVector(own.courseDeg, own.speedKn),
  );
  const offsetNm = advanceOffset(ZERO_VECTOR, relativeVelocityKn, -TCPA_MINUTES);
  const rangeNm = getMagnitude(offsetNm);
  if (rangeNm < MIN_RANGES_NM[visibility] || rangeNm > maxRangeNm) return undefined;
  return {
    visibility,
    standard: visibility === 'fog' ? 'fog' : 'open',
    // A beam wind suits a target under sail.
    windFromDeg: normalizeBearing(courseDeg + 90),
    own,
    targets: [{ vesselId, courseDeg, speedKn, rangeNm, bearingDeg: getDirectionDeg(offsetNm) }],
  };
}

function isStandingOn(setup: Setup, getVessel: (id: string) => Vessel): boolean {
  return createInitialFrame(setup, getVessel).targets.every(
    target => target.engagement?.ruling.duty === 'standOn',
  );
}

/** Returns one target on a collision course. A give-way target acts or not, at random. */
export function createRandomSetup(seed: number, getVessel: (id: string) => Vessel): Setup {
  const random = createSeededRandom(seed);
  let setup = drawSetup(random);
  while (!setup) setup = drawSetup(random);
  if (!isStandingOn(setup, getVessel) || random() >= GIVE_WAY_PROBABILITY) return setup;
  return {
    ...setup,
    targets: setup.targets.map(target => ({ ...target, avoidanceTimeS: AVOIDANCE_TIME_S })),
  };
}

function buildTurnOrders(setup: Setup, turnDeg: number, isStandOn: boolean): Order[] {
  if (setup.visibility === 'fog')
    return [
      { timeS: 0, signalId: 'power-making-way' },
      { timeS: MINUTE_S, turnDeg },
    ];
  const doubtTimeS = isStandOn ? (TCPA_MINUTES - STANDARDS.open.standOnMinutes) * MINUTE_S : 0;
  const timeS = doubtTimeS + MINUTE_S;
  const orders: Order[] = [
    { timeS, turnDeg },
    { timeS, signalId: getTurnSignalId(turnDeg) },
  ];
  return isStandOn ? [{ timeS: doubtTimeS, signalId: 'doubt' }, ...orders] : orders;
}

/** Searches for a run that passes a setup from `createRandomSetup` without a remark. */
export function findModelRun(setup: Setup, getVessel: (id: string) => Vessel): Run | undefined {
  const isStandOn = isStandingOn(setup, getVessel);
  const candidates = MODEL_TURNS_DEG.map(turnDeg => buildTurnOrders(setup, turnDeg, isStandOn));
  for (const orders of isStandOn ? [[], ...candidates] : candidates) {
    const run = simulateRun(setup, orders, getVessel);
    const { isPassed, remarkCount } = gradeRun(run);
    if (isPassed && remarkCount === 0) return run;
  }
  return undefined;
}
