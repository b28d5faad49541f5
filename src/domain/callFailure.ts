/**
 * Why a call to the server failed.
 * - `offline`: the device has no network.
 * - `unreachable`: it has one, but the call timed out or its connection failed.
 * - `service_failed`: the server answered with an error or a malformed body.
 * - `service_busy`: a rate limit, a capacity limit or a quota refused the call.
 */
export type CallFailure = 'offline' | 'unreachable' | 'service_failed' | 'service_busy';

/** True for Too Many Requests and Service Unavailable. */
export function isBusyStatus(httpStatus: number): boolean {
  return httpStatus === 429 || httpStatus === 503;
}
