// The hand methods for a printed tide table. Times are minutes after the table's midnight.

export interface TableTide {
  timeMinutes: number;
  heightM: number;
}

/** A high water and the low water before or after it. */
export interface TidePair {
  highWater: TableTide;
  lowWater: TableTide;
}

export type TableEntry = readonly [argument: number, value: number];

/** Interpolates linearly, and extrapolates if `argument` is outside the two entries. */
export function interpolateEntries(
  [firstArgument, firstValue]: TableEntry,
  [secondArgument, secondValue]: TableEntry,
  argument: number,
): number {
  const fraction = (argument - firstArgument) / (secondArgument - firstArgument);
  return firstValue + fraction * (secondValue - firstValue);
}

export function getTideRangeM({ highWater, lowWater }: TidePair): number {
  return highWater.heightM - lowWater.heightM;
}

/** Reads a cosine curve. `factor` is 1 at high water and 0 at low water. */
export function computeCurveHeight(tides: TidePair, timeMinutes: number) {
  const { highWater, lowWater } = tides;
  const phaseRad = interpolateEntries(
    [highWater.timeMinutes, 0],
    [lowWater.timeMinutes, Math.PI],
    timeMinutes,
  );
  const factor = (1 + Math.cos(phaseRad)) / 2;
  return { factor, heightM: lowWater.heightM + factor * getTideRangeM(tides) };
}

/** The inverse of `computeCurveHeight`. Returns null if the tide does not reach `heightM`. */
export function computeCurveTime(tides: TidePair, heightM: number) {
  const { highWater, lowWater } = tides;
  const factor = (heightM - lowWater.heightM) / getTideRangeM(tides);
  if (factor < 0 || factor > 1) return null;
  const timeMinutes = interpolateEntries(
    [0, highWater.timeMinutes],
    [Math.PI, lowWater.timeMinutes],
    Math.acos(2 * factor - 1),
  );
  return { factor, timeMinutes };
}
