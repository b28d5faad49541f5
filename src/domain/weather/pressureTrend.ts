/** A smaller change is of the size of the barometer's daily cycle. */
const MAX_STEADY_HPA = 1;
/** Marine forecasts call a larger change in three hours quick. */
const MAX_MODERATE_HPA = 3.5;

type PressureTrend = 'steady' | 'rising' | 'falling';

export function classifyTrend(changeHpa: number): PressureTrend {
  if (Math.abs(changeHpa) <= MAX_STEADY_HPA) return 'steady';
  return changeHpa > 0 ? 'rising' : 'falling';
}

/** `tendencyHpa` is a change over three hours. */
export function classifyTendency(
  tendencyHpa: number,
): PressureTrend | 'risingQuickly' | 'fallingQuickly' {
  if (Math.abs(tendencyHpa) <= MAX_MODERATE_HPA) return classifyTrend(tendencyHpa);
  return tendencyHpa > 0 ? 'risingQuickly' : 'fallingQuickly';
}
