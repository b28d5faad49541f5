import {
  FOG_SIGNAL_IDS,
  listSignalOrders,
  STEP_S,
  type Command,
  type Order,
  type SignalOrder,
} from './order';
import { getRepeatedFogSignalId } from './perception';
import type { CompassBearing, SavedRun } from './savedRun';
import type { Setup } from './scenario';
import { isFinished, moveShips, stepSimulation, type Frame } from './simulation';
import { FOG_SIGNAL_INTERVAL_S } from './targetBehaviour';

const REAL_TIME_RATE = 1;
const DEFAULT_TIME_RATE = 10;
const TIME_RATES = [REAL_TIME_RATE, DEFAULT_TIME_RATE, 30, 60];

/** A run in progress. */
export interface Session {
  setup: Setup;
  frame: Frame;
  /** The simulated time since `frame`, which is less than one step. */
  remainderS: number;
  orders: Order[];
  bearings: CompassBearing[];
  /** The turn that the helm previews. It has not been ordered. */
  trialTurnDeg: number;
  timeRate: number;
  isPaused: boolean;
  isComplete: boolean;
}

export type SessionAction =
  | { type: 'advanceClock'; realDurationS: number }
  | { type: 'giveOrder'; command: Command }
  | { type: 'setTrialTurn'; turnDeg: number }
  | { type: 'recordBearing'; bearing: CompassBearing }
  | { type: 'togglePause' | 'cycleTimeRate' | 'skipToEnd' };

export function createSession(setup: Setup, frame: Frame): Session {
  return {
    setup,
    frame,
    remainderS: 0,
    orders: [],
    bearings: [],
    trialTurnDeg: 0,
    timeRate: DEFAULT_TIME_RATE,
    isPaused: true,
    isComplete: false,
  };
}

/** Replays a saved run on a new `session`, which stays paused. */
export function restoreSession(session: Session, { timeS, orders, bearings }: SavedRun): Session {
  let { frame, isComplete } = session;
  while (frame.timeS < timeS && !isComplete) {
    frame = stepSimulation(session.setup, frame, orders);
    isComplete = isFinished(session.setup, frame);
  }
  return { ...session, frame, orders, bearings, isComplete };
}

function advanceClock(session: Session, realDurationS: number): Session {
  const { setup, orders } = session;
  let { frame, isComplete } = session;
  let remainderS = session.remainderS + realDurationS * session.timeRate;
  while (remainderS >= STEP_S && !isComplete) {
    frame = stepSimulation(setup, frame, orders);
    isComplete = isFinished(setup, frame);
    remainderS = isComplete ? 0 : remainderS - STEP_S;
  }
  const isNewSignalHeard = frame.heardSignal?.signalId !== session.frame.heardSignal?.signalId;
  return {
    ...session,
    frame,
    remainderS,
    isComplete,
    timeRate: isNewSignalHeard ? REAL_TIME_RATE : session.timeRate,
  };
}

/** The clock drops to real time whenever a prompt response, such as a signal, may be due. */
export function updateSession(session: Session, action: SessionAction): Session {
  switch (action.type) {
    case 'advanceClock':
      return advanceClock(session, action.realDurationS);
    case 'giveOrder':
      return {
        ...session,
        orders: [...session.orders, { ...action.command, timeS: session.frame.timeS }],
        trialTurnDeg: 'turnDeg' in action.command ? 0 : session.trialTurnDeg,
        timeRate: 'signalId' in action.command ? session.timeRate : REAL_TIME_RATE,
      };
    case 'setTrialTurn':
      return { ...session, trialTurnDeg: action.turnDeg };
    case 'recordBearing':
      return { ...session, bearings: [...session.bearings, action.bearing] };
    case 'togglePause':
      return { ...session, isPaused: !session.isPaused };
    case 'cycleTimeRate':
      return {
        ...session,
        timeRate: TIME_RATES.find(rate => rate > session.timeRate) ?? REAL_TIME_RATE,
      };
    case 'skipToEnd':
      return { ...session, isComplete: true };
    // A store also dispatches actions of its own.
    default:
      return session;
  }
}

/** Returns the ships between two steps, so that they move smoothly on screen. */
export function interpolateFrame({ setup, frame, orders, remainderS }: Session): Frame {
  return moveShips(setup, frame, orders, remainderS);
}

/** Includes the automatic repetitions of the fog signal. */
export function findLatestOwnSignal({ setup, frame, orders }: Session): SignalOrder | undefined {
  const latestSignal = listSignalOrders(orders).at(-1);
  const fogSignal = listSignalOrders(orders, FOG_SIGNAL_IDS).at(-1);
  if (!latestSignal || !fogSignal || setup.visibility !== 'fog') return latestSignal;
  const timeS = frame.timeS - ((frame.timeS - fogSignal.timeS) % FOG_SIGNAL_INTERVAL_S);
  if (timeS <= latestSignal.timeS) return latestSignal;
  return { timeS, signalId: getRepeatedFogSignalId(fogSignal.signalId, frame.own) };
}
