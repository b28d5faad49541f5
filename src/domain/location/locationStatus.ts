import type { Fix } from './fix';

export type LocationStatus =
  /** The permission has not been read yet. */
  | 'checking'
  /** The user has not answered the system's prompt during this run. */
  | 'undetermined'
  /** Refused, and the system's prompt can be shown again. */
  | 'denied'
  /** Refused, and only the system's settings can change that. */
  | 'blocked'
  | 'approximate'
  /** Location is switched off for the whole device. */
  | 'off'
  | 'searching'
  | 'tracking';

export interface LocationSnapshot {
  status: LocationStatus;
  /** The current fix; null unless `status` is `tracking`. */
  fix: Fix | null;
}

/** Tells whether no fix can arrive until the user changes a permission or a setting. */
export function isLocationUnavailable(status: LocationStatus): boolean {
  return status !== 'checking' && status !== 'searching' && status !== 'tracking';
}
