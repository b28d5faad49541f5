import { challengeEventSchema } from '../../../protocol/challengeEvents';
import type { ChallengeRequest } from '../../../protocol/challengeRequests';
import { challengeResultsSchema } from '../../domain/challenge/challengeResults';
import {
  openResilientSocket,
  type ResilientSocket,
} from '../../services/server/openResilientSocket';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { keepHostReport } from './applyChallengeEvent';
import { settleWithdrawal, type Membership } from './savedChallengeSlice';

/** Tells the server that the user has left, as soon as it can be reached, also after a restart. */
export function manageWithdrawal(
  store: AppStore,
  baseUrl: string,
  { server, network, logger }: Services,
): void {
  let attempt: { membership: Membership; socket: ResilientSocket<ChallengeRequest> } | null = null;

  function openSocket(membership: Membership): ResilientSocket<ChallengeRequest> {
    const { playerId, code } = membership;
    const socket = openResilientSocket<ChallengeRequest>({
      baseUrl,
      WebSocket: server.WebSocket,
      onOpen: () => socket.sendMessage({ type: 'withdraw', playerId, code }),
      onMessage(data) {
        const event = challengeEventSchema.safeParse(data).data;
        if (event?.type === 'end')
          store.dispatch(keepHostReport(membership, challengeResultsSchema.parse(event)));
        if (event?.type === 'withdrawn' || event?.type === 'error')
          store.dispatch(settleWithdrawal());
      },
      onError: error => logger.logError('challenge.connect', error),
    });
    return socket;
  }

  function updateSocket(): void {
    const membership = network.isConnected() ? store.getState().savedChallenge.withdrawal : null;
    if (membership === (attempt?.membership ?? null)) return;
    attempt?.socket.closeSocket();
    attempt = membership && { membership, socket: openSocket(membership) };
  }

  store.subscribe(updateSocket);
  network.addConnectionListener(updateSocket);
  updateSocket();
}
