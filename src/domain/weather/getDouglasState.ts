import { getItemAt } from '../arrays';
import type { Limit } from '../text/formatNumbers';

export const DOUGLAS_STATES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

export type DouglasState = (typeof DOUGLAS_STATES)[number];

/** The greatest wave height of states 0 to 8 (WMO code table 3700). */
export const STATE_MAX_HEIGHTS_M = [0, 0.1, 0.5, 1.25, 2.5, 4, 6, 9, 14];

export const STATE_LIMITS = STATE_MAX_HEIGHTS_M.map((value): Limit => ({ value, comparison: '>' }));

/** As in the WMO table, a height exactly on a boundary takes the lower state. */
export function getDouglasState(waveM: number): DouglasState {
  return getItemAt(DOUGLAS_STATES, STATE_MAX_HEIGHTS_M.filter(heightM => waveM > heightM).length);
}
