import { getItemAt } from '../../arrays';
import { SPEED_FRACTIONS, STEP_S } from '../order';
import type { Setup } from '../scenario';
import { completeOrders, type Ship } from '../ship';
import type { Run } from '../simulation';
import { getSpeedReduction, getTurnDeg, getTurnSide, type Manoeuvre } from './manoeuvres';

const SUBSTANTIAL_TURN_DEG = 30;
/** A narrow channel does not admit a large alteration. */
const SUBSTANTIAL_CHANNEL_TURN_DEG = 5;
const SUBSTANTIAL_SPEED_FRACTION = 1 / 3;

/** Adds a turn and a fractional reduction of speed, on a scale where 1 is substantial. */
export function computeSize({ waterway }: Setup, turnDeg: number, speedReduction: number): number {
  return (
    turnDeg / (waterway?.kind === 'channel' ? SUBSTANTIAL_CHANNEL_TURN_DEG : SUBSTANTIAL_TURN_DEG) +
    speedReduction / SUBSTANTIAL_SPEED_FRACTION
  );
}

/** Returns the size of the difference between the orders of `own` and the initial ones. */
export function measureDeviation(setup: Setup, own: Ship): number {
  return computeSize(
    setup,
    Math.abs(own.orderedHeadingDeg - setup.own.courseDeg),
    1 - SPEED_FRACTIONS[own.speedSetting],
  );
}

/**
 * Returns the largest value of `getChange` that own ship reached after `manoeuvre`. A part that was
 * countermanded does not count, even if later orders restored it.
 */
function measureExecutedChange(
  { frames }: Run,
  { orders }: Manoeuvre,
  getChange: (ship: Ship) => number,
): number {
  const { timeS } = getItemAt(orders, orders.length - 1);
  const laterShips = frames.slice(timeS / STEP_S + 1).map(frame => frame.own);
  laterShips.push(completeOrders(getItemAt(laterShips, laterShips.length - 1)));
  let minOrderedChange = Infinity;
  let executedChange = 0;
  for (const ship of laterShips) {
    minOrderedChange = Math.min(minOrderedChange, getChange(completeOrders(ship)));
    executedChange = Math.max(executedChange, Math.min(getChange(ship), minOrderedChange));
  }
  return executedChange;
}

/** Returns the size of what own ship carried out of `manoeuvre`. A resumption counts as 0. */
export function measureSize(run: Run, manoeuvre: Manoeuvre): number {
  const { own } = manoeuvre.frame;
  const orderedTurnDeg = getTurnSide(run, manoeuvre) ? getTurnDeg(manoeuvre) : 0;
  const turnDeg = Math.min(
    Math.abs(orderedTurnDeg),
    measureExecutedChange(
      run,
      manoeuvre,
      ship => Math.sign(orderedTurnDeg) * (ship.headingDeg - own.headingDeg),
    ),
  );
  const speedReduction = Math.min(
    Math.max(getSpeedReduction(manoeuvre), 0),
    measureExecutedChange(run, manoeuvre, ship => (own.speedKn - ship.speedKn) / own.fullSpeedKn),
  );
  return computeSize(run.setup, turnDeg, speedReduction);
}
