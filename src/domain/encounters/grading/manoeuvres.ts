import { getItemAt } from '../../arrays';
import { normalizeSignedAngle } from '../../geodesy/angles';
import { isClosingWithin } from '../geometry';
import { STEP_S } from '../order';
import { applyCommand, completeOrders, type Ship } from '../ship';
import type { Frame, Run } from '../simulation';
import { STANDARDS } from '../standards';

/** Orders given within this time of the first look like one manoeuvre from another ship. */
const MERGE_WINDOW_S = 30;

export interface Manoeuvre {
  /** The frame of the first order. */
  frame: Frame;
  /** Own ship in that frame, with all the manoeuvre's orders given. */
  orderedOwn: Ship;
}

export function getFrameAt({ frames }: Run, timeS: number): Frame {
  return getItemAt(frames, timeS / STEP_S);
}

export function getTurnDeg({ frame, orderedOwn }: Manoeuvre): number {
  return orderedOwn.orderedHeadingDeg - frame.own.orderedHeadingDeg;
}

export function listManoeuvres(run: Run): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];
  for (const order of run.orders) {
    if ('signalId' in order) continue;
    const latest = manoeuvres.at(-1);
    if (latest && order.timeS - latest.frame.timeS <= MERGE_WINDOW_S) {
      latest.orderedOwn = applyCommand(latest.orderedOwn, order);
    } else {
      const frame = getFrameAt(run, order.timeS);
      manoeuvres.push({ frame, orderedOwn: applyCommand(frame.own, order) });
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
