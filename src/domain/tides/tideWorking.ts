// h(t) = Z₀ + Σ f·H·cos(ω·t + (V₀ + u) − g), with t in hours since 00:00 UTC of the date.
import { astro, constituents, type AstroData } from '@neaps/tide-predictor';
import { lruMemoize } from '@reduxjs/toolkit';
import { normalizeBearing, toRadians } from '../geodesy/angles';
import { DAY_MS, HOUR_MS } from '../time';
import type { Constituent, Port } from './port';

/** More than the dates of one screen. */
const CACHED_DATE_COUNT = 16;

/** The part of a term that is the same for every port. */
interface AstronomicalFactors {
  /** f, which scales the amplitude over the 18.6-year cycle of the Moon's node. */
  nodeFactor: number;
  /** V₀ + u at `epochMs`. */
  equilibriumArgumentDeg: number;
}

export interface TideTerm extends AstronomicalFactors {
  constituent: Constituent;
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

function computeFactors(name: string, elements: AstroData): AstronomicalFactors {
  const definition = constituents[name];
  if (!definition) throw new Error(`Unknown tidal constituent "${name}"`);
  const { f: nodeFactor, u: nodeAngleDeg } = definition.correction(elements);
  return {
    nodeFactor,
    equilibriumArgumentDeg: normalizeBearing(definition.value(elements) + nodeAngleDeg),
  };
}

/** Returns a function that gives a constituent's factors at `epochMs`, and computes each once. */
const getFactorTable = lruMemoize(
  (epochMs: number) => {
    const elements = astro(new Date(epochMs));
    const factorsByName: Record<string, AstronomicalFactors> = {};
    return (name: string) => (factorsByName[name] ??= computeFactors(name, elements));
  },
  { maxSize: CACHED_DATE_COUNT },
);

function computeTerm(
  constituent: Constituent,
  { nodeFactor, equilibriumArgumentDeg }: AstronomicalFactors,
  elapsedHours: number,
): TideTerm {
  const { ampM, phaseDeg, speedDegPerHr } = constituent;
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
  const getFactors = getFactorTable(epochMs);
  const terms = port.constituents.map(constituent =>
    computeTerm(constituent, getFactors(constituent.name), elapsedHours),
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
