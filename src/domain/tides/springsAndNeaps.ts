import { normalizeBearing } from '../geodesy/angles';
import { HOUR_MS } from '../time';
import type { TimeRange } from '../timeZones';
import type { Port } from './port';
import { computeTideWorking, type TideTerm } from './tideWorking';

const CYCLE_CONSTITUENTS = new Set(['M2', 'S2', 'O1']);

export interface SpringNeapCycle {
  stage: 'springs' | 'neaps' | 'towardsSprings' | 'towardsNeaps';
  nextSpringsMs: number;
  nextNeapsMs: number;
  /** True if O1 exceeds S2, so that the Moon's declination varies the range more than its phase. */
  isDeclinational: boolean;
}

function getTerm(terms: readonly TideTerm[], name: string): TideTerm {
  const term = terms.find(({ constituent }) => constituent.name === name);
  if (!term) throw new Error(`terms has no constituent "${name}"`);
  return term;
}

function getStage(springsMs: number, neapsMs: number, endMs: number): SpringNeapCycle['stage'] {
  if (springsMs < endMs) return 'springs';
  if (neapsMs < endMs) return 'neaps';
  return springsMs < neapsMs ? 'towardsSprings' : 'towardsNeaps';
}

/**
 * Springs are when the port's M2 and S2 are in phase, and neaps when they are opposed. Unlike the
 * Moon's phase, this includes the age of the tide at the port.
 */
export function computeSpringNeapCycle(port: Port, { startMs, endMs }: TimeRange): SpringNeapCycle {
  const constituents = port.constituents.filter(({ name }) => CYCLE_CONSTITUENTS.has(name));
  const { terms } = computeTideWorking({ ...port, constituents }, startMs);
  const lunar = getTerm(terms, 'M2');
  const solar = getTerm(terms, 'S2');
  const beatSpeedDegPerHr = solar.constituent.speedDegPerHr - lunar.constituent.speedDegPerHr;

  function findNextTimeMs(phaseDifferenceDeg: number): number {
    const remainingDeg = normalizeBearing(phaseDifferenceDeg - (solar.angleDeg - lunar.angleDeg));
    return startMs + (remainingDeg / beatSpeedDegPerHr) * HOUR_MS;
  }

  const nextSpringsMs = findNextTimeMs(0);
  const nextNeapsMs = findNextTimeMs(180);
  return {
    stage: getStage(nextSpringsMs, nextNeapsMs, endMs),
    nextSpringsMs,
    nextNeapsMs,
    isDeclinational: getTerm(terms, 'O1').constituent.ampM > solar.constituent.ampM,
  };
}
