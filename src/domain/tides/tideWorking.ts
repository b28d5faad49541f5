// h(t) = Z₀ + Σ f·H·cos(ω·t + (V₀ + u) − g), with t in hours since 00:00 UTC of the date.
import { astro, constituents, type AstroData } from '@neaps/tide-predictor';
import { normalizeBearing, toRadians } from '../geodesy/angles';
import { DAY_MS, HOUR_MS } from '../time';
import type { Constituent, Port } from './port';

export interface TideTerm {
  constituent: Constituent;
  /** f, which scales the amplitude over the 18.6-year cycle of the Moon's node. */
  nodeFactor: number;
  /** V₀ + u at `epochMs`. */
  equilibriumArgumentDeg: number;
  /** ω·t + (V₀ + u) − g, in [0, 360). */
  angleDeg: number;
  contributionM: number;
}

export interface TideWorking {
  /** 00:00 UTC of the date, for which V₀, f and u are computed. */
  epochMs: number;
  elapsedHours: number;
  terms: TideTerm[];
  heightM: number;
}

function computeTerm(
  constituent: Constituent,
  elements: AstroData,
  elapsedHours: number,
): TideTerm {
  const { name, ampM, phaseDeg, speedDegPerHr } = constituent;
  const definition = constituents[name];
  if (!definition) throw new Error(`Unknown tidal constituent "${name}"`);
  const { f: nodeFactor, u: nodeAngleDeg } = definition.correction(elements);
  const equilibriumArgumentDeg = normalizeBearing(definition.value(elements) + nodeAngleDeg);
  const angleDeg = normalizeBearing(
    speedDegPerHr * elapsedHours + equilibriumArgumentDeg - phaseDeg,
  );
  const contributionM = nodeFactor * ampM * Math.cos(toRadians(angleDeg));
  return { constituent, nodeFactor, equilibriumArgumentDeg, angleDeg, contributionM };
}

export function sumContributions(terms: readonly TideTerm[]): number {
  return terms.reduce((sumM, term) => sumM + term.contributionM, 0);
}

/** Returns the height at `timeMs` with each of its terms. Every prediction starts from this. */
export function computeTideWorking(port: Port, timeMs: number): TideWorking {
  const epochMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  const elapsedHours = (timeMs - epochMs) / HOUR_MS;
  const elements = astro(new Date(epochMs));
  const terms = port.constituents.map(constituent =>
    computeTerm(constituent, elements, elapsedHours),
  );
  return { epochMs, elapsedHours, terms, heightM: port.datumM + sumContributions(terms) };
}

/** Returns metres above the port's datum. */
export function predictTideHeight(port: Port, timeMs: number): number {
  return computeTideWorking(port, timeMs).heightM;
}

/** Tests the sign of dh/dt = −Σ f·H·ω·sin(angle). */
export function isTideRising({ terms }: TideWorking): boolean {
  let rateMPerHr = 0;
  for (const { constituent, nodeFactor, angleDeg } of terms) {
    const speedRadPerHr = toRadians(constituent.speedDegPerHr);
    rateMPerHr -= nodeFactor * constituent.ampM * speedRadPerHr * Math.sin(toRadians(angleDeg));
  }
  return rateMPerHr > 0;
}
