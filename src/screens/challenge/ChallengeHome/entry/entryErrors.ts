import type { CallFailure } from '../../../../domain/callFailure';
import type { ChallengeFailure } from '../../../../store/challenge/challengeActions';

const CODE_ERRORS = [
  'no_challenge',
  'challenge_full',
  'challenge_locked',
  'too_many_attempts',
] as const;
const NICKNAME_ERRORS = ['nick_empty', 'nick_too_long', 'nick_taken'] as const;

export type GeneralError = CallFailure | 'no_questions' | 'unknown_questions' | 'unexpected';

const GENERAL_ERRORS: Partial<Record<ChallengeFailure, GeneralError>> = {
  offline: 'offline',
  unreachable: 'unreachable',
  internal_error: 'service_failed',
  server_busy: 'service_busy',
  rate_limited: 'service_busy',
  no_questions: 'no_questions',
  unknown_questions: 'unknown_questions',
};

/** Assigns `failure` to the field that it concerns, if any. */
export function findFieldErrors(failure: ChallengeFailure | null) {
  return {
    code: CODE_ERRORS.find(errorCode => errorCode === failure),
    nickname: NICKNAME_ERRORS.find(errorCode => errorCode === failure),
  };
}

/** Returns the error to show for a `failure` that concerns no field. */
export function findGeneralError(failure: ChallengeFailure | null) {
  const fieldErrors = findFieldErrors(failure);
  if (failure === null || fieldErrors.code || fieldErrors.nickname) return undefined;
  return GENERAL_ERRORS[failure] ?? 'unexpected';
}
