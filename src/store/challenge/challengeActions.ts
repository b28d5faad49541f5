import { createAction } from '@reduxjs/toolkit';
import type { ChallengeErrorCode } from '../../../protocol/challengeEvents';
import type { ChallengeRequest } from '../../../protocol/challengeRequests';

/** Why the user could not enter a challenge, or is no longer in one. */
export type ChallengeFailure =
  ChallengeErrorCode | 'offline' | 'unreachable' | 'host_left' | 'expired';

export const JOIN_DRAFT_ID = 'joinChallenge';

export const failChallenge = createAction<ChallengeFailure>('challenge/fail');

/** Forgets the challenge and closes its socket. */
export const clearChallenge = createAction('challenge/clear');

/** Sends a request on the socket, if it is connected. */
export const sendChallengeRequest = createAction<ChallengeRequest>('challenge/sendRequest');

/** Requests the current state from the server, reconnecting at once if necessary. */
export const resyncChallenge = createAction('challenge/resync');
