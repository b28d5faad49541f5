import type { BeaufortForce } from '../../../src/domain/weather/getBeaufortForce';

export interface SeaAppearance {
  /** The size of the nearest waves, in canvas units. */
  height: number;
  length: number;
  /** The fraction of crests that break. */
  foam: number;
  /** The density of foam streaks and of spray, each from 0 to 1. */
  streaks: number;
  spray: number;
}

/** Follows the scale's criteria: whitecaps from force 3, spray from 5 and streaks from 7. */
export const SEA_APPEARANCES: Record<BeaufortForce, SeaAppearance> = {
  0: { height: 0, length: 60, foam: 0, streaks: 0, spray: 0 },
  1: { height: 2, length: 28, foam: 0, streaks: 0, spray: 0 },
  2: { height: 4, length: 42, foam: 0, streaks: 0, spray: 0 },
  3: { height: 7, length: 60, foam: 0.08, streaks: 0, spray: 0 },
  4: { height: 11, length: 84, foam: 0.25, streaks: 0, spray: 0 },
  5: { height: 16, length: 112, foam: 0.5, streaks: 0, spray: 0.05 },
  6: { height: 22, length: 142, foam: 0.75, streaks: 0, spray: 0.12 },
  7: { height: 29, length: 172, foam: 0.85, streaks: 0.15, spray: 0.2 },
  8: { height: 37, length: 204, foam: 0.95, streaks: 0.3, spray: 0.4 },
  9: { height: 46, length: 238, foam: 1, streaks: 0.5, spray: 0.55 },
  10: { height: 56, length: 272, foam: 1, streaks: 0.7, spray: 0.7 },
  11: { height: 67, length: 308, foam: 1, streaks: 0.85, spray: 0.85 },
  12: { height: 78, length: 340, foam: 1, streaks: 1, spray: 1 },
};
