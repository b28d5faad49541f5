import type { Tile } from '../../protocol/feeds/coarsePositions';
import type { Attribution } from '../../protocol/feeds/envelope';
import type { JammingMap } from '../../protocol/feeds/jamming';
import type { OrbitalElements } from '../../protocol/feeds/orbitalElements';
import type { VesselSnapshot } from '../../protocol/feeds/vessels';
import type { PointForecast } from '../../protocol/feeds/weather';
import type { EncodedWindGrid, WindRegion } from '../../protocol/feeds/wind';
import type { Position } from '../../src/domain/geodesy/position';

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
  getForecasts(points: Position[]): Promise<PointForecast[]>;
}

export interface WindGridSource extends FeedSource {
  getGrid(region: WindRegion): Promise<EncodedWindGrid | null>;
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
  wind: WindGridSource | null;
  jamming: JammingSource | null;
  orbitalElements: OrbitalElementSource | null;
}
