import { getItemAt } from '../../arrays';
import { normalizeSignedAngle } from '../../geodesy/angles';
import { isClosingWithin } from '../geometry';
import { SPEED_FRACTIONS, STEP_S, type Order } from '../order';
import { applyCommand, completeOrders, type Ship } from '../ship';
import type { Frame, Run } from '../simulation';
import { STANDARDS } from '../standards';

/** Orders given within this time of the first look like one manoeuvre from another ship. */
const MERGE_WINDOW_S = 30;
/** Once own ship has swung or slowed this much, an opposite order no longer cancels the first. */
const VISIBLE_SWING_DEG = 10;
const VISIBLE_SPEED_FRACTION = 1 / 6;

export interface Manoeuvre {
  /** The frame of the first order. */
  frame: Frame;
  orders: Order[];
  /** Own ship in that frame, with all the manoeuvre's orders given. */
  orderedOwn: Ship;
}

export function getFrameAt({ frames }: Run, timeS: number): Frame {
  return getItemAt(frames, Math.floor(timeS / STEP_S));
}

export function getTurnDeg({ frame, orderedOwn }: Manoeuvre): number {
  return orderedOwn.orderedHeadingDeg - frame.own.orderedHeadingDeg;
}

/** Returns the ordered reduction as a fraction of full speed. An increase is negative. */
export function getSpeedReduction({ frame, orderedOwn }: Manoeuvre): number {
  return SPEED_FRACTIONS[frame.own.speedSetting] - SPEED_FRACTIONS[orderedOwn.speedSetting];
}

/** Tells whether `order` extends `manoeuvre`, or corrects it before another ship could see it. */
function isPartOfManoeuvre(run: Run, manoeuvre: Manoeuvre, order: Order): boolean {
  const { frame, orderedOwn } = manoeuvre;
  if (order.timeS - frame.timeS > MERGE_WINDOW_S) return false;
  const { own } = getFrameAt(run, order.timeS);
  if ('turnDeg' in order) {
    const isOpposite = order.turnDeg * getTurnDeg(manoeuvre) < 0;
    return !isOpposite || Math.abs(own.headingDeg - frame.own.headingDeg) < VISIBLE_SWING_DEG;
  }
  const isIncrease =
    'speed' in order && SPEED_FRACTIONS[order.speed] > SPEED_FRACTIONS[orderedOwn.speedSetting];
  return !isIncrease || frame.own.speedKn - own.speedKn < VISIBLE_SPEED_FRACTION * own.fullSpeedKn;
}

export function listManoeuvres(run: Run): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];
  for (const order of run.orders) {
    if ('signalId' in order) continue;
    const latest = manoeuvres.at(-1);
    if (latest && isPartOfManoeuvre(run, latest, order)) {
      latest.orderedOwn = applyCommand(latest.orderedOwn, order);
      latest.orders.push(order);
    } else {
      const frame = getFrameAt(run, order.timeS);
      manoeuvres.push({ frame, orders: [order], orderedOwn: applyCommand(frame.own, order) });
    }
  }
  // An order that is countermanded at once is no manoeuvre.
  return manoeuvres.filter(
    manoeuvre =>
      getTurnDeg(manoeuvre) !== 0 ||
      manoeuvre.orderedOwn.speedSetting !== manoeuvre.frame.own.speedSetting,
  );
}

export type Side = 'port' | 'starboard';

/** Returns the side of a turn away from the initial course. A turn back towards it has none. */
export function getTurnSide({ setup }: Run, manoeuvre: Manoeuvre): Side | undefined {
  const turnDeg = getTurnDeg(manoeuvre);
  const direction = Math.sign(turnDeg);
  // Measured in the direction of the turn, so that a reciprocal course can be undone either way.
  const priorDeviationDeg = normalizeSignedAngle(
    direction * (manoeuvre.frame.own.orderedHeadingDeg - setup.own.courseDeg),
  );
  if (priorDeviationDeg + Math.abs(turnDeg) <= 0) return undefined;
  return turnDeg > 0 ? 'starboard' : 'port';
}

/** Tells whether `manoeuvre` only returns towards the initial course or speed. */
export function isResumption(run: Run, manoeuvre: Manoeuvre): boolean {
  return !getTurnSide(run, manoeuvre) && getSpeedReduction(manoeuvre) <= 0;
}

/** Tells whether the target was then a risk, on the last orders or on the initial ones. */
export function isManoeuvreForTarget(
  { setup }: Run,
  { frame }: Manoeuvre,
  targetIndex: number,
): boolean {
  const target = getItemAt(frame.targets, targetIndex);
  const unalteredOwn = {
    ...frame.own,
    headingDeg: setup.own.courseDeg,
    speedKn: setup.own.speedKn,
  };
  return [completeOrders(frame.own), unalteredOwn].some(own =>
    isClosingWithin(own, target, STANDARDS[setup.standard].passingNm),
  );
}
