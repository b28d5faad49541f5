import type { Tile } from '../../protocol/feeds/coarsePositions';
import type { Attribution } from '../../protocol/feeds/envelope';
import type { JammingMap } from '../../protocol/feeds/jamming';
import type { OrbitalElements } from '../../protocol/feeds/orbitalElements';
import type { VesselSnapshot } from '../../protocol/feeds/vessels';
import type { PointForecast } from '../../protocol/feeds/weather';
import type { EncodedWeatherGrid } from '../../protocol/feeds/weatherGrid';
import type { Position } from '../../src/domain/geodesy/position';
import type { WeatherRegion } from '../../src/domain/weather/weatherRegions';
import type { Requester } from '../fairShare/FairQueue';

/**
 * A source contacts nothing until its first call. A call rejects with an `UpstreamError` if
 * upstream has failed, and resolves to null if the first download is still in progress.
 */
export interface FeedSource {
  attribution: Attribution;
  /** Stops background work. */
  close?(): void;
}

export interface VesselSource extends FeedSource {
  getSnapshot(tiles: Tile[]): Promise<VesselSnapshot | null>;
}

export interface WeatherSource extends FeedSource {
  /** Returns one forecast for each of `points`, in order. */
  getForecasts(points: Position[], requester: Requester): Promise<PointForecast[]>;
}

export interface WeatherGridSource extends FeedSource {
  getGrid(region: WeatherRegion): Promise<EncodedWeatherGrid | null>;
}

export interface JammingSource extends FeedSource {
  getMap(): Promise<JammingMap>;
}

export interface OrbitalElementSource extends FeedSource {
  getElements(): Promise<OrbitalElements>;
}

/** A source is null if the operator has not configured it. */
export interface FeedSources {
  vessels: VesselSource | null;
  weather: WeatherSource | null;
  weatherGrid: WeatherGridSource | null;
  jamming: JammingSource | null;
  orbitalElements: OrbitalElementSource | null;
}
