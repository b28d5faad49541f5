import { skipToken } from '@reduxjs/toolkit/query/react';
import type { OrbitalElements } from '../../../protocol/feeds/orbitalElements';
import { HOUR_MS } from '../../domain/time';
import { feedApiSlice } from '../../store/feeds/feedApiSlice';
import type { Provenance } from '../../store/feeds/feedResult';
import { useFeedQuery, type FeedState } from './useFeedQuery';

const REFRESH_INTERVAL_MS = 6 * HOUR_MS;

export function useOrbitalElements(isEnabled = true): FeedState<OrbitalElements & Provenance> {
  const argument = isEnabled ? undefined : skipToken;
  return useFeedQuery(feedApiSlice.endpoints.orbitalElements, argument, REFRESH_INTERVAL_MS);
}
