const CALL_FAILURES = ['offline', 'unreachable', 'service_failed', 'service_busy'] as const;

/**
 * Why a call to the server failed.
 * - `offline`: the device has no network.
 * - `unreachable`: it has one, but the call timed out or its connection failed.
 * - `service_failed`: the server answered with an error or a malformed body.
 * - `service_busy`: a rate limit, a capacity limit or a quota refused the call.
 */
export type CallFailure = (typeof CALL_FAILURES)[number];

export function isCallFailure(errorCode: string): errorCode is CallFailure {
  return CALL_FAILURES.some(failure => failure === errorCode);
}

/** True for Too Many Requests and Service Unavailable. */
export function isBusyStatus(httpStatus: number): boolean {
  return httpStatus === 429 || httpStatus === 503;
}
