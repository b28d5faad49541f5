import type { ChallengeErrorCode } from '../../protocol/challengeEvents';

/** Refuses the request being handled. The client receives `errorCode`. */
export class RefusalError extends Error {
  constructor(readonly errorCode: ChallengeErrorCode) {
    super(`Request refused with errorCode "${errorCode}"`);
  }
}
