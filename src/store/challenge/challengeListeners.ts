import { challengeEventSchema } from '../../../protocol/challengeEvents';
import type { ChallengeRequest } from '../../../protocol/challengeRequests';
import { HOUR_MS, SECOND_MS } from '../../domain/time';
import {
  openResilientSocket,
  type ResilientSocket,
} from '../../services/server/openResilientSocket';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { applyChallengeEvent } from './applyChallengeEvent';
import {
  clearChallenge,
  failChallenge,
  resyncChallenge,
  sendChallengeRequest,
} from './challengeActions';
import { createOpeningRequest, selectIsConnected, selectIsInChallenge } from './challengeSelectors';
import { beginEntry, markDisconnected } from './liveChallengeSlice';
import { manageWithdrawal } from './manageWithdrawal';
import { settleWithdrawal, type Membership } from './savedChallengeSlice';

const ENTRY_TIMEOUT_MS = 10 * SECOND_MS;

/** An older challenge is over, so start-up does not connect for it. */
const MAX_RESUME_AGE_MS = 6 * HOUR_MS;

function discardStaleChallenge(store: AppStore): void {
  const { membership, results, withdrawal } = store.getState().savedChallenge;
  const isStale = ({ enteredAtMs }: Membership) => Date.now() - enteredAtMs > MAX_RESUME_AGE_MS;
  if (membership && !results && isStale(membership)) store.dispatch(clearChallenge());
  if (withdrawal && isStale(withdrawal)) store.dispatch(settleWithdrawal());
}

/** Keeps a socket open for exactly as long as the user is entering a challenge or is in one. */
function manageSocket(
  store: AppStore,
  baseUrl: string,
  { server, network, logger }: Services,
): void {
  let socket: ResilientSocket<ChallengeRequest> | null = null;

  function sendOpeningRequest(): void {
    const request = createOpeningRequest(store.getState());
    if (request) socket?.sendMessage(request);
  }

  function applyMessage(data: unknown): void {
    const event = challengeEventSchema.safeParse(data).data;
    if (event) store.dispatch(applyChallengeEvent(event));
  }

  function closeSocket(): void {
    socket?.closeSocket();
    socket = null;
  }

  function updateSocket(): void {
    const state = store.getState();
    if (!state.liveChallenge.isEntering && !selectIsInChallenge(state)) return closeSocket();
    socket ??= openResilientSocket({
      baseUrl,
      WebSocket: server.WebSocket,
      onOpen: sendOpeningRequest,
      onDisconnect: () => store.dispatch(markDisconnected()),
      onMessage: applyMessage,
      onError(error) {
        if (network.isConnected()) logger.logError('challenge.connect', error);
      },
    });
  }

  function resyncSocket(): void {
    if (selectIsConnected(store.getState())) return sendOpeningRequest();
    // A new socket skips the backoff delay.
    closeSocket();
    updateSocket();
  }

  store.startListening({
    actionCreator: sendChallengeRequest,
    effect: action => socket?.sendMessage(action.payload),
  });
  store.startListening({ actionCreator: resyncChallenge, effect: resyncSocket });
  store.subscribe(updateSocket);
  updateSocket();
}

export function startChallengeListeners(store: AppStore, services: Services): void {
  const { network, server } = services;
  discardStaleChallenge(store);
  if (server.baseUrl === null) return;

  network.addConnectionListener(isOnline => {
    if (isOnline && selectIsInChallenge(store.getState())) store.dispatch(resyncChallenge());
  });
  store.startListening({
    actionCreator: beginEntry,
    async effect(_action, { condition, dispatch }) {
      const isSettled =
        network.isConnected() &&
        (await condition((_, state) => !state.liveChallenge.isEntering, ENTRY_TIMEOUT_MS));
      if (!isSettled) dispatch(failChallenge(network.isConnected() ? 'unreachable' : 'offline'));
    },
  });
  manageSocket(store, server.baseUrl, services);
  manageWithdrawal(store, server.baseUrl, services);
}
