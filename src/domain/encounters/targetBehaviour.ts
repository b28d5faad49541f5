import { getItemAt } from '../arrays';
import { isClosingWithin } from './geometry';
import {
  getTurnSignalId,
  listSignalOrders,
  OVERTAKING_SIGNAL_IDS,
  STEP_S,
  type Command,
  type Order,
} from './order';
import { getUnderwayFogSignalId, isInSight } from './perception';
import type { Engagement } from './rules/engagement';
import type { Setup, TargetRecord } from './scenario';
import { applyCommand, completeOrders, type Ship } from './ship';
import { isHeadToWind } from './shipMotion';
import { STANDARDS } from './standards';

export const FOG_SIGNAL_INTERVAL_S = 120;
/** Separates the fog signals of successive targets. */
const FOG_SIGNAL_PHASE_S = 25;
const AGREEMENT_DELAY_S = 20;
/** In order of preference. */
const AVOIDING_TURNS_DEG = [30, 45, 60, 75, 90, -30, -45, -60, -90];
/** Allows for the distance that the target runs while turning. */
const PASSING_MARGIN = 1.2;

export interface Target extends Ship {
  record: TargetRecord;
  engagement: Engagement | undefined;
}

function planAvoidance(target: Ship, own: Ship, setup: Setup): Command[] {
  const { passingNm } = STANDARDS[setup.standard];
  const steadyOwn = completeOrders(own);
  if (!isClosingWithin(target, steadyOwn, passingNm)) return [];
  const turnDeg = AVOIDING_TURNS_DEG.find(angleDeg => {
    const turned = completeOrders(applyCommand(target, { turnDeg: angleDeg }));
    return (
      !isHeadToWind(turned, setup.windFromDeg) &&
      !isClosingWithin(turned, steadyOwn, passingNm * PASSING_MARGIN)
    );
  });
  if (turnDeg === undefined) return [];
  const isSignalRequired = target.category !== 'sailing' && isInSight(target, own, setup);
  return isSignalRequired ? [{ turnDeg }, { signalId: getTurnSignalId(turnDeg) }] : [{ turnDeg }];
}

/** Returns what `target` does at `timeS`. */
export function listTargetCommands(
  target: Target,
  own: Ship,
  setup: Setup,
  ownOrders: readonly Order[],
  timeS: number,
): Command[] {
  const { orders = [], avoidanceTimeS, isAgreementRequired } = target.record;
  const commands: Command[] = orders.filter(order => order.timeS === timeS);
  if (timeS === avoidanceTimeS) commands.push(...planAvoidance(target, own, setup));
  const isAgreeing =
    isAgreementRequired &&
    listSignalOrders(ownOrders, OVERTAKING_SIGNAL_IDS).some(
      order => order.timeS + AGREEMENT_DELAY_S === timeS,
    );
  if (isAgreeing) commands.push({ signalId: 'overtaking-agreed' }, { speed: 'half' });
  return commands;
}

/** Returns the fog signal, if any, that the target at `targetIndex` begins at `timeS`. */
export function findDueFogSignalId(
  target: Ship,
  targetIndex: number,
  timeS: number,
): string | undefined {
  if ((timeS - STEP_S - targetIndex * FOG_SIGNAL_PHASE_S) % FOG_SIGNAL_INTERVAL_S !== 0)
    return undefined;
  return target.category === 'anchored'
    ? getItemAt(target.vessel.fogSignalIds, 0)
    : getUnderwayFogSignalId(target);
}
