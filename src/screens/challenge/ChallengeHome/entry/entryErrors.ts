import type { ChallengeFailure } from '../../../../store/challenge/challengeActions';

const CODE_ERRORS = [
  'no_challenge',
  'challenge_full',
  'challenge_locked',
  'too_many_attempts',
] as const;
const NICKNAME_ERRORS = ['nick_empty', 'nick_too_long', 'nick_taken'] as const;
const GENERAL_ERRORS = ['unreachable', 'server_busy', 'no_questions'] as const;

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
  return GENERAL_ERRORS.find(errorCode => errorCode === failure) ?? 'unexpected';
}
