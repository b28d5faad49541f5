import {
  encodeWindGrid,
  type EncodedWindGrid,
  type WindRegion,
} from '../../../protocol/feeds/wind';
import type { Position } from '../../../src/domain/geodesy/position';
import type { OpenMeteoClient } from '../weather/OpenMeteoClient';
import { buildGridQuery, findValueAt, type GridLocation } from '../weather/openMeteoQueries';
import { buildWindGrid, type WindSample } from './buildWindGrid';
import { listGridPoints, listValidTimesMs } from './windRegions';

const BATCH_POINT_COUNT = 200;

/** One region's download. A failed batch can be repeated without losing the earlier ones. */
export class GridDownload {
  private readonly points: Position[];
  private readonly validTimesMs: number[];
  private readonly samples: WindSample[][] = [];

  constructor(
    private readonly client: OpenMeteoClient,
    readonly region: WindRegion,
    readonly startedAtMs: number,
  ) {
    this.points = listGridPoints(region);
    this.validTimesMs = listValidTimesMs(region, startedAtMs);
  }

  hasQuotaForBatch(): boolean {
    return this.client.budget.checkCalls('grid', this.getNextBatch().length);
  }

  /** Returns the grid after the last batch, and null before it. */
  async downloadBatch(): Promise<EncodedWindGrid | null> {
    const { region, validTimesMs, samples } = this;
    const query = buildGridQuery(validTimesMs);
    const locations = await this.client.fetchLocations(query, this.getNextBatch(), 'grid');
    samples.push(...locations.map(location => this.listSamples(location)));
    if (samples.length < this.points.length) return null;
    return encodeWindGrid(buildWindGrid(region, validTimesMs, samples), this.startedAtMs);
  }

  private getNextBatch(): Position[] {
    return this.points.slice(this.samples.length, this.samples.length + BATCH_POINT_COUNT);
  }

  private listSamples({ hourly }: GridLocation): WindSample[] {
    return this.validTimesMs.map(timeMs => ({
      windKn: findValueAt(timeMs, hourly.time, hourly.wind_speed_10m),
      windFromDeg: findValueAt(timeMs, hourly.time, hourly.wind_direction_10m),
    }));
  }
}
