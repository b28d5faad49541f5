import { Body, Illumination, MoonPhase, SearchMoonPhase } from 'astronomy-engine';
import { getItemAt } from '../arrays';
import { DAY_MS } from '../time';
import type { TimeRange } from '../timeZones';
import { createEphemerisTime } from './ephemeris';

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;
const QUARTER_DEG = 90;
const MAX_LUNATION_DAYS = 31;
/** Phases are defined by the apparent Sun. astronomy-engine uses the geometric one, and is 40 s late. */
const SOLAR_ABERRATION_DEG = 20.5 / 3600;

export interface PrincipalPhase {
  name: (typeof PRINCIPAL_PHASES)[number];
  timeMs: number;
  elongationDeg: number;
}

interface DailyMoonPhase {
  name: PrincipalPhase['name'] | (typeof INTERMEDIATE_PHASES)[number];
  /** The Moon's ecliptic longitude minus the Sun's: 0 at new moon and 180 at full moon. */
  elongationDeg: number;
  illuminatedFraction: number;
  ageDays: number;
  /** The next four, from the start of the day. */
  principalPhases: PrincipalPhase[];
}

/** A negative `limitDays` searches backwards from `startMs`. */
function findPhaseTimeMs(elongationDeg: number, startMs: number, limitDays: number): number {
  const time = SearchMoonPhase(
    elongationDeg - SOLAR_ABERRATION_DEG,
    createEphemerisTime(startMs),
    limitDays,
  );
  if (!time)
    throw new Error(
      `No elongationDeg ${elongationDeg} within ${limitDays} days of startMs ${startMs}`,
    );
  return time.date.getTime();
}

function findPrincipalPhases(startMs: number): PrincipalPhase[] {
  return PRINCIPAL_PHASES.map((name, index) => {
    const elongationDeg = index * QUARTER_DEG;
    return {
      name,
      elongationDeg,
      timeMs: findPhaseTimeMs(elongationDeg, startMs, MAX_LUNATION_DAYS),
    };
  }).sort((left, right) => left.timeMs - right.timeMs);
}

/** Returns the phase at the middle of a day. A day that contains a principal phase takes its name. */
export function computeDailyMoonPhase({ startMs, endMs }: TimeRange): DailyMoonPhase {
  const middayMs = (startMs + endMs) / 2;
  const midday = createEphemerisTime(middayMs);
  const elongationDeg = MoonPhase(midday);
  const principalPhases = findPrincipalPhases(startMs);
  return {
    name:
      principalPhases.find(({ timeMs }) => timeMs < endMs)?.name ??
      getItemAt(INTERMEDIATE_PHASES, Math.floor(elongationDeg / QUARTER_DEG)),
    elongationDeg,
    illuminatedFraction: Illumination(Body.Moon, midday).phase_fraction,
    ageDays: (middayMs - findPhaseTimeMs(0, middayMs, -MAX_LUNATION_DAYS)) / DAY_MS,
    principalPhases,
  };
}
