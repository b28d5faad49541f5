import { getRelativeBearingDeg, isForwardOfBeam } from '../geometry';
import {
  FOG_SIGNAL_IDS,
  getTurnSignalId,
  listSignalOrders,
  MANOEUVRING_SIGNAL_IDS,
  MINUTE_S,
  OVERTAKING_SIGNAL_IDS,
  type Order,
  type SignalOrder,
} from '../order';
import { getRepeatedFogSignalId, getUnderwayFogSignalId, isInSight } from '../perception';
import { isTurning } from '../ship';
import type { Run } from '../simulation';
import { FOG_SIGNAL_INTERVAL_S, type Target } from '../targetBehaviour';
import { createFinding, type Finding } from './finding';
import { getFrameAt, getTurnDeg, getTurnSide, listManoeuvres, type Manoeuvre } from './manoeuvres';
import type { TargetHistory } from './targetHistory';

/** A signal indicates a manoeuvre if it is made within this time of the order. */
const SIGNAL_WINDOW_S = 60;

function includesSignal(signals: SignalOrder[], { signalId, timeS }: SignalOrder): boolean {
  return signals.some(
    signal => signal.signalId === signalId && Math.abs(signal.timeS - timeS) <= SIGNAL_WINDOW_S,
  );
}

/** Returns the signal of Rule 34(a), if any, that `order` makes true. */
function listMatchingSignals(order: Order): SignalOrder[] {
  const { timeS } = order;
  if ('turnDeg' in order) return [{ timeS, signalId: getTurnSignalId(order.turnDeg) }];
  return 'speed' in order && order.speed === 'astern'
    ? [{ timeS, signalId: 'astern-propulsion' }]
    : [];
}

/** Resuming the initial course is not graded as a manoeuvre under the Rules. */
function listRequiredSignals(run: Run, manoeuvre: Manoeuvre): SignalOrder[] {
  const { timeS, own } = manoeuvre.frame;
  const { speedSetting } = manoeuvre.orderedOwn;
  const orders: Order[] = [];
  if (getTurnSide(run, manoeuvre)) orders.push({ timeS, turnDeg: getTurnDeg(manoeuvre) });
  if (speedSetting !== own.speedSetting) orders.push({ timeS, speed: speedSetting });
  return orders.flatMap(listMatchingSignals);
}

/** Omits the helm orders that were countermanded before own ship had visibly turned. */
function listEffectiveOrders(run: Run): Order[] {
  const turnOrders = listManoeuvres(run).flatMap(manoeuvre =>
    manoeuvre.orders.filter(
      order => 'turnDeg' in order && order.turnDeg * getTurnDeg(manoeuvre) > 0,
    ),
  );
  return [...turnOrders, ...run.orders.filter(order => 'speed' in order)];
}

/** Tells whether own ship was still turning or going astern as `signalId` states. */
function isManoeuvreInProgress(run: Run, { signalId, timeS }: SignalOrder): boolean {
  const { own } = getFrameAt(run, timeS);
  return signalId === 'astern-propulsion'
    ? own.speedSetting === 'astern'
    : isTurning(own) && signalId === getTurnSignalId(own.orderedHeadingDeg - own.headingDeg);
}

function gradeManoeuvringSignals(run: Run, manoeuvres: Manoeuvre[]): Finding[] {
  const signals = listSignalOrders(run.orders, MANOEUVRING_SIGNAL_IDS);
  const truthfulSignals = listEffectiveOrders(run).flatMap(listMatchingSignals);
  const falseSignal = signals.find(
    signal => !includesSignal(truthfulSignals, signal) && !isManoeuvreInProgress(run, signal),
  );
  if (falseSignal) return [createFinding('falseSignal', 'Rule 34(a)', falseSignal)];
  if (getFrameAt(run, 0).own.category === 'sailing') {
    return signals.length > 0 ? [createFinding('needlessSignal', 'Rule 34(a)')] : [];
  }
  const requiredSignals = manoeuvres.flatMap(manoeuvre => listRequiredSignals(run, manoeuvre));
  if (requiredSignals.length === 0) return [];
  const missingSignal = requiredSignals.find(signal => !includesSignal(signals, signal));
  const kind = missingSignal ? 'manoeuvreNotSignalled' : 'manoeuvresSignalled';
  return [createFinding(kind, 'Rule 34(a)', missingSignal ?? requiredSignals[0])];
}

/** Rule 34(d) requires the signal immediately. `doubtTimeS` is when own ship's doubt was certain. */
export function gradeDoubtSignal({ orders }: Run, doubtTimeS: number): Finding {
  const hasSignalled = listSignalOrders(orders, ['doubt']).some(
    order => order.timeS <= doubtTimeS + SIGNAL_WINDOW_S,
  );
  return createFinding(hasSignalled ? 'doubtSignalled' : 'doubtNotSignalled', 'Rule 34(d)');
}

/** Returns the longest time for which the selected fog signal was missing or incorrect. */
function measureFogSignalGapS({ orders, frames }: Run): number {
  const signals = listSignalOrders(orders, FOG_SIGNAL_IDS);
  let lastCorrectTimeS = 0;
  let longestGapS = 0;
  for (const { timeS, own } of frames) {
    longestGapS = Math.max(longestGapS, timeS - lastCorrectTimeS);
    const selectedId = signals.filter(signal => signal.timeS <= timeS).at(-1)?.signalId;
    if (selectedId && getRepeatedFogSignalId(selectedId, own) === getUnderwayFogSignalId(own)) {
      lastCorrectTimeS = timeS;
    }
  }
  return longestGapS;
}

function gradeFogSignal(run: Run): Finding {
  const isCorrect = measureFogSignalGapS(run) <= FOG_SIGNAL_INTERVAL_S;
  const citation =
    getUnderwayFogSignalId(getFrameAt(run, 0).own) === 'sailing' ? 'Rule 35(c)' : 'Rule 35(a)';
  return createFinding(isCorrect ? 'fogSignalled' : 'fogNotSignalled', citation);
}

function gradeSignalsInFog(run: Run): Finding[] {
  const inSightSignals = listSignalOrders(run.orders, [
    ...MANOEUVRING_SIGNAL_IDS,
    ...OVERTAKING_SIGNAL_IDS,
    'overtaking-agreed',
    'doubt',
  ]);
  const unseenSignal = inSightSignals.find(({ timeS }) => {
    const { own, targets } = getFrameAt(run, timeS);
    return !targets.some(target => isInSight(own, target, run.setup));
  });
  return unseenSignal
    ? [gradeFogSignal(run), createFinding('signalNotInSight', 'Rule 34', unseenSignal)]
    : [gradeFogSignal(run)];
}

/** `manoeuvres` are those made under the Rules, before a vessel that was a risk had passed. */
export function gradeSignals(run: Run, manoeuvres: Manoeuvre[]): Finding[] {
  const { setup, orders } = run;
  if (setup.visibility === 'fog') return gradeSignalsInFog(run);
  const findings = gradeManoeuvringSignals(run, manoeuvres);
  const [fogSignal] = listSignalOrders(orders, FOG_SIGNAL_IDS);
  if (fogSignal) findings.push(createFinding('needlessSignal', 'Rule 35', fogSignal));
  const channelSignals = listSignalOrders(orders, [...OVERTAKING_SIGNAL_IDS, 'overtaking-agreed']);
  if (setup.waterway?.kind !== 'channel' && channelSignals.length > 0) {
    findings.push(createFinding('needlessSignal', 'Rule 34(c)', channelSignals[0]));
  }
  return findings;
}

export function hasRequestedOvertaking({ record }: Target): boolean {
  return listSignalOrders(record.orders ?? [], OVERTAKING_SIGNAL_IDS).length > 0;
}

/** Rules 9(e) and 34(c), for either vessel of an overtaking that needs agreement. */
export function gradeOvertakingSignals({ run, closestSample, samples }: TargetHistory): Finding[] {
  const { own, target, timeS } = closestSample;
  const orders = run.orders.filter(order => order.timeS <= timeS - MINUTE_S);
  if (hasRequestedOvertaking(target)) {
    const hasAnswered = listSignalOrders(orders, ['overtaking-agreed', 'doubt']).length > 0;
    return [
      createFinding(
        hasAnswered ? 'overtakingSignalled' : 'overtakingNotAnswered',
        'Rule 34(c)(ii)',
      ),
    ];
  }
  const hasOvertaken = samples.some(sample => isForwardOfBeam(sample.target, sample.own));
  if (!target.record.isAgreementRequired || !hasOvertaken) return [];
  const expectedSignalId =
    getRelativeBearingDeg(target, own) > 0 ? 'overtaking-to-starboard' : 'overtaking-to-port';
  const isCorrect =
    listSignalOrders(orders, OVERTAKING_SIGNAL_IDS).at(-1)?.signalId === expectedSignalId;
  return [
    createFinding(isCorrect ? 'overtakingSignalled' : 'overtakingNotSignalled', 'Rule 34(c)(i)'),
  ];
}
