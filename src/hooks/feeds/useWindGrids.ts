import { useMemo } from 'react';
import { decodeWindGrid, type WindRegion } from '../../../protocol/feeds/wind';
import { HOUR_MS } from '../../domain/time';
import type { WindGrid } from '../../domain/wind/windGrid';
import { feedApiSlice } from '../../store/feeds/feedApiSlice';
import { mergeProvenance, type Provenance } from '../../store/feeds/feedResult';
import { useFeedQuery, type FeedState } from './useFeedQuery';

export type RegionalWindGrid = WindGrid & Provenance & { region: WindRegion };

export interface WindGrids extends Provenance {
  /** The grids that have loaded, finest first. There is at least one. */
  grids: RegionalWindGrid[];
}

function useWindGrid(region: WindRegion): FeedState<RegionalWindGrid> {
  const { data, ...state } = useFeedQuery(feedApiSlice.endpoints.windGrid, region, HOUR_MS);
  const grid = useMemo(() => data && { ...data, ...decodeWindGrid(data), region }, [data, region]);
  return { ...state, data: grid };
}

/** Each region is a request of its own, so that a slow link still delivers some of them. */
export function useWindGrids(): FeedState<WindGrids> {
  const gulf = useWindGrid('gulf');
  const arabianSea = useWindGrid('arabianSea');
  const northSea = useWindGrid('northSea');
  const world = useWindGrid('world');
  const states = [gulf, arabianSea, northSea, world];

  const data = useMemo(() => {
    const grids = [gulf.data, arabianSea.data, northSea.data, world.data].filter(
      grid => grid !== undefined,
    );
    const provenance = mergeProvenance(grids);
    return provenance && { grids, ...provenance };
  }, [gulf.data, arabianSea.data, northSea.data, world.data]);

  return {
    data,
    error: states.every(state => state.error) ? gulf.error : undefined,
    isFetching: states.some(state => state.isFetching),
    refetch: () => states.forEach(state => state.refetch()),
  };
}
