import { skipToken } from '@reduxjs/toolkit/query/react';
import { getPositionKey, getTile, listTilesAround } from '../../../protocol/feeds/coarsePositions';
import type { Position } from '../../domain/geodesy/position';
import { SECOND_MS } from '../../domain/time';
import { feedApiSlice } from '../../store/feeds/feedApiSlice';
import type { ReceivedVessels } from '../../store/feeds/fetchFeeds';
import { useFeedQuery, type FeedState } from './useFeedQuery';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** An empty list means "no vessels" only when the position is `covered`. */
type VesselCoverage = 'no_feed' | 'no_coverage' | 'covered';

function getCoverage(snapshot: ReceivedVessels, position: Position): VesselCoverage {
  if (!snapshot.isReceiving) return 'no_feed';
  const coveredKeys = snapshot.coveredTiles.map(getPositionKey);
  return coveredKeys.includes(getPositionKey(getTile(position))) ? 'covered' : 'no_coverage';
}

/** Returns the vessels in the tiles around `position`. After an error, `data` stays as it was. */
export function useVessels(
  position: Position | null,
): FeedState<ReceivedVessels> & { coverage: VesselCoverage | undefined } {
  const tiles = position ? listTilesAround(position) : skipToken;
  const { latestData, ...state } = useFeedQuery(
    feedApiSlice.endpoints.vessels,
    tiles,
    REFRESH_INTERVAL_MS,
  );
  if (!position || !latestData) return { ...state, coverage: undefined };
  return { ...state, data: latestData, coverage: getCoverage(latestData, position) };
}
