import type { Tile } from '../../../protocol/feeds/coarsePositions';
import type { Attribution } from '../../../protocol/feeds/envelope';
import { JAMMING_FEED, ORBITAL_ELEMENT_FEED, VESSEL_FEED } from '../../../protocol/feeds/feeds';
import type { JammingMap } from '../../../protocol/feeds/jamming';
import type { OrbitalElements } from '../../../protocol/feeds/orbitalElements';
import type { VesselReport, VesselSnapshot } from '../../../protocol/feeds/vessels';
import { SECOND_MS } from '../../domain/time';
import { setCacheShard } from './feedCacheSlice';
import type { FeedResult, Provenance } from './feedResult';
import { readCacheShard, type FeedThunk } from './readCacheShard';
import { requestFeed } from './requestFeed';

interface ReceivedVessel extends Omit<VesselReport, 'ts'> {
  /** On the phone's clock, so `Date.now() - reportedAtMs` is right even if that clock is wrong. */
  reportedAtMs: number;
}

export interface ReceivedVessels extends Omit<VesselSnapshot, 'vessels'> {
  vessels: ReceivedVessel[];
  attribution: Attribution;
}

export type ReceivedJammingMap = JammingMap & Provenance;

/** Stores each response, and falls back to the last one. */
export function fetchOrbitalElements(): FeedThunk<FeedResult<OrbitalElements & Provenance>> {
  const shardId = 'orbitalElements';
  return async (dispatch, _getState, services) => {
    const result = await requestFeed(services, ORBITAL_ELEMENT_FEED, {});
    if (result.ok) {
      const { payload, attribution, clockOffsetMs } = result.value;
      const fetchedAtMs = payload.fetchedAtMs + clockOffsetMs;
      dispatch(setCacheShard({ shardId, entries: [{ payload, attribution, fetchedAtMs }] }));
      return { ok: true, value: { ...payload, attribution, fetchedAtMs, isCached: false } };
    }
    const [entry] = await dispatch(readCacheShard(shardId, ORBITAL_ELEMENT_FEED.payloadSchema));
    if (!entry) return result;
    const { payload, ...provenance } = entry;
    return { ok: true, value: { ...payload, ...provenance, isCached: true } };
  };
}

export function fetchVessels(tiles: Tile[]): FeedThunk<FeedResult<ReceivedVessels>> {
  return async (_dispatch, _getState, services) => {
    const result = await requestFeed(services, VESSEL_FEED, { tiles });
    if (!result.ok) return result;
    const { payload, attribution, clockOffsetMs } = result.value;
    const vessels = payload.vessels.map(({ ts, ...report }) => ({
      ...report,
      reportedAtMs: ts * SECOND_MS + clockOffsetMs,
    }));
    return { ok: true, value: { ...payload, vessels, attribution } };
  };
}

export function fetchJammingMap(): FeedThunk<FeedResult<ReceivedJammingMap>> {
  return async (_dispatch, _getState, services) => {
    const result = await requestFeed(services, JAMMING_FEED, {});
    if (!result.ok) return result;
    const { payload, attribution, clockOffsetMs } = result.value;
    const fetchedAtMs = payload.windowEndMs + clockOffsetMs;
    return { ok: true, value: { ...payload, attribution, fetchedAtMs, isCached: false } };
  };
}
