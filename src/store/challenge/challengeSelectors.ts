import type { ChallengeRequest } from '../../../protocol/challengeRequests';
import type { RootState } from '../rootReducer';

export function selectIsInChallenge({ savedChallenge }: RootState): boolean {
  return savedChallenge.membership !== null && savedChallenge.results === null;
}

export function selectIsHost(state: RootState): boolean {
  return state.savedChallenge.membership?.nick === null;
}

/** Selects null for the host. */
export function selectOwnNick(state: RootState): string | null {
  return state.savedChallenge.membership?.nick ?? null;
}

export function selectIsConnected(state: RootState): boolean {
  return state.liveChallenge.isConnected;
}

/** Returns the first request to send on a new socket. */
export function createOpeningRequest(state: RootState): ChallengeRequest | null {
  const { membership } = state.savedChallenge;
  if (!membership) return state.liveChallenge.entryRequest;
  const { playerId, code, serverId } = membership;
  return { type: 'resume', playerId, code, serverId };
}
