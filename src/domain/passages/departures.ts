import dayjs from 'dayjs';
import { createRange } from '../arrays';
import { HOUR_MS } from '../time';
import { assessWeather, type Exposure, type WeatherCriteria } from './assessWeather';

const SLOT_MS = 3 * HOUR_MS;
export const SLOTS_PER_PAGE = 24;

type DepartureSuggestion =
  { status: 'within_limits'; departAtMs: number } | { status: 'over_limit' | 'not_checked' };

/**
 * Finds the first whole hour that keeps the route within limits, from the start of the planned
 * local date and not before `nowMs`. Without one, the status is `over_limit` if the forecast covered
 * any departure completely, or else `not_checked`.
 */
export function suggestDeparture(
  plan: WeatherCriteria,
  exposures: readonly Exposure[],
  nowMs: number,
): DepartureSuggestion {
  const hourly = exposures[0]?.hourly;
  if (!hourly) return { status: 'not_checked' };
  const { maxWindKn, maxWaveM } = plan;
  const earliestMs = Math.max(nowMs, dayjs(plan.departAtMs).startOf('day').valueOf());
  const endMs = hourly.startMs + hourly.windKn.length * HOUR_MS;
  let hasCompleteForecast = false;
  for (
    let departAtMs = Math.ceil(earliestMs / HOUR_MS) * HOUR_MS;
    departAtMs < endMs;
    departAtMs += HOUR_MS
  ) {
    const { status, isComplete } = assessWeather({ departAtMs, maxWindKn, maxWaveM }, exposures);
    if (status === 'within_limits') return { status, departAtMs };
    hasCompleteForecast ||= isComplete;
  }
  return { status: hasCompleteForecast ? 'over_limit' : 'not_checked' };
}

/** Slots are counted from local midnight. */
function getFirstSlotStartMs(earliestMs: number): number {
  return earliestMs - ((earliestMs - dayjs(earliestMs).startOf('day').valueOf()) % SLOT_MS);
}

/** Slot 0 contains `earliestMs`. The index is negative for a departure before that slot. */
export function findSlotIndex(earliestMs: number, departAtMs: number): number {
  return Math.floor((departAtMs - getFirstSlotStartMs(earliestMs)) / SLOT_MS);
}

/** Returns the departure that each slot of a page stands for: its start, or `earliestMs` in slot 0. */
export function listSlotDepartures(earliestMs: number, pageIndex: number): number[] {
  const pageStartMs = getFirstSlotStartMs(earliestMs) + pageIndex * SLOTS_PER_PAGE * SLOT_MS;
  return createRange(SLOTS_PER_PAGE).map(index =>
    Math.max(pageStartMs + index * SLOT_MS, earliestMs),
  );
}
