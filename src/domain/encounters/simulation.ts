import type { Vessel } from '../lights/vessel';
import { createVector, ZERO_VECTOR } from '../radar/planeVector';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import { getRangeNm, getRelativeBearingDeg, predictApproach } from './geometry';
import { MINUTE_S, STEP_S, type Order } from './order';
import { isAudible } from './perception';
import { detectEngagement } from './rules/engagement';
import type { Setup } from './scenario';
import { applyCommand, createShip, isTurning, type Ship } from './ship';
import { moveShip } from './shipMotion';
import { STANDARDS } from './standards';
import { findDueFogSignalId, listTargetCommands, type Target } from './targetBehaviour';

const HOUR_S = 60 * MINUTE_S;
const MAX_DURATION_S = 90 * MINUTE_S;
const MAX_PLANNED_MINUTES = 30;
/** A run continues for a target that will pass clear within this time. */
const PASSING_WINDOW_MINUTES = 8;
/** It then continues until the range has been opening for this time. */
const OPENING_MINUTES = 1;

interface HeardSignal {
  timeS: number;
  signalId: string;
  relativeBearingDeg: number;
}

/** The state at `timeS`, before own ship's orders of that time. */
export interface Frame {
  timeS: number;
  own: Ship;
  targets: Target[];
  /** The latest signal heard from a target. */
  heardSignal: HeardSignal | undefined;
  /** When the last target would pass if nobody acted. Turning away cannot end a run sooner. */
  minEndTimeS: number;
}

export function createInitialFrame(setup: Setup, getVessel: (id: string) => Vessel): Frame {
  const own = createShip(setup.own, getVessel(setup.own.vesselId), ZERO_VECTOR);
  const targets = setup.targets.map(record => {
    const ship = createShip(
      record,
      getVessel(record.vesselId),
      createVector(record.bearingDeg, record.rangeNm),
    );
    return { ...ship, record, engagement: detectEngagement(own, ship, setup, 0) };
  });
  const lastTcpaMinutes = Math.max(
    ...targets.map(target => predictApproach(own, target).tcpaMinutes),
  );
  const minEndTimeS = Math.min(lastTcpaMinutes, MAX_PLANNED_MINUTES) * MINUTE_S;
  return { timeS: 0, own, targets, heardSignal: undefined, minEndTimeS };
}

/** Applies own ship's orders of `frame.timeS`, then moves every ship for up to one step. */
export function moveShips(
  setup: Setup,
  frame: Frame,
  orders: readonly Order[],
  durationS: number,
): Frame {
  const own = orders.filter(order => order.timeS === frame.timeS).reduce(applyCommand, frame.own);
  return {
    timeS: frame.timeS + durationS,
    own: moveShip(own, durationS, setup.windFromDeg),
    targets: frame.targets.map(target =>
      Object.assign(moveShip(target, durationS, setup.windFromDeg), {
        record: target.record,
        engagement: target.engagement,
      }),
    ),
    heardSignal: frame.heardSignal,
    minEndTimeS: frame.minEndTimeS,
  };
}

export function stepSimulation(setup: Setup, frame: Frame, orders: readonly Order[]): Frame {
  const movedFrame = moveShips(setup, frame, orders, STEP_S);
  const { own, timeS, minEndTimeS } = movedFrame;
  let { heardSignal } = frame;

  const targets = movedFrame.targets.map((target, index) => {
    const commands = listTargetCommands(target, own, setup, orders, timeS);
    const fogSignalId =
      setup.visibility === 'fog' ? findDueFogSignalId(target, index, timeS) : undefined;
    const signalId = commands.find(command => 'signalId' in command)?.signalId ?? fogSignalId;
    if (signalId && isAudible(own, target)) {
      heardSignal = { timeS, signalId, relativeBearingDeg: getRelativeBearingDeg(own, target) };
    }
    if (commands.length === 0) return target;
    const ship = commands.reduce<Ship>(applyCommand, target);
    // A risk created by own ship's manoeuvre confers no right to stand on: Rule 8(c) grades it.
    const isAltering = commands.some(command => 'turnDeg' in command);
    const engagement =
      target.engagement ?? (isAltering ? detectEngagement(own, ship, setup, timeS) : undefined);
    return { ...ship, record: target.record, engagement };
  });
  return { timeS, own, targets, heardSignal, minEndTimeS };
}

/** Returns the least range within half a step of now, which sampling alone would miss. */
export function getLeastRangeNm(own: Ship, target: Ship): number {
  const { cpaNm, tcpaMinutes } = predictApproach(own, target);
  return Math.abs(tcpaMinutes) * MINUTE_S <= STEP_S / 2 ? cpaNm : getRangeNm(own, target);
}

export function hasCollided(own: Ship, target: Ship): boolean {
  const contactRangeM = (own.vessel.hull.lengthM + target.vessel.hull.lengthM) / 2;
  // Most steps are at a range that one step cannot close, and need no prediction.
  const maxClosingNm = ((own.speedKn + target.speedKn) * STEP_S) / HOUR_S;
  if ((getRangeNm(own, target) - maxClosingNm) * NAUTICAL_MILE_M > contactRangeM) return false;
  return getLeastRangeNm(own, target) * NAUTICAL_MILE_M < contactRangeM;
}

function isPastAndClear(own: Ship, target: Ship, passingNm: number): boolean {
  const { cpaNm, tcpaMinutes } = predictApproach(own, target);
  if (tcpaMinutes > 0) return cpaNm >= passingNm && tcpaMinutes > PASSING_WINDOW_MINUTES;
  return tcpaMinutes === 0 || tcpaMinutes <= -OPENING_MINUTES;
}

export function isFinished(setup: Setup, { timeS, minEndTimeS, own, targets }: Frame): boolean {
  if (timeS >= MAX_DURATION_S || targets.some(target => hasCollided(own, target))) return true;
  const { passingNm } = STANDARDS[setup.standard];
  return (
    timeS >= minEndTimeS &&
    !isTurning(own) &&
    targets.every(target => isPastAndClear(own, target, passingNm))
  );
}

/** A whole encounter. `frames[index]` is at `index * STEP_S`. */
export interface Run {
  setup: Setup;
  orders: readonly Order[];
  frames: Frame[];
}

/** The simulation is deterministic, so `setup` and `orders` reproduce what the cadet saw. */
export function simulateRun(
  setup: Setup,
  orders: readonly Order[],
  getVessel: (id: string) => Vessel,
): Run {
  let frame = createInitialFrame(setup, getVessel);
  const frames = [frame];
  while (!isFinished(setup, frame)) {
    frame = stepSimulation(setup, frame, orders);
    frames.push(frame);
  }
  return { setup, orders: orders.filter(order => order.timeS < frame.timeS), frames };
}
