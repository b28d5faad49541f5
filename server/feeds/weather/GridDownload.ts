import {
  decodeWeatherGrid,
  encodeWeatherGrid,
  type EncodedWeatherGrid,
} from '../../../protocol/feeds/weatherGrid';
import { createRange, getItemAt } from '../../../src/domain/arrays';
import type { Position } from '../../../src/domain/geodesy/position';
import { isAtSea } from '../../../src/domain/weather/seaMask';
import { listGridNodes, type WeatherGrid } from '../../../src/domain/weather/weatherGrid';
import type { WeatherRegion } from '../../../src/domain/weather/weatherRegions';
import type { Requester } from '../../fairShare/FairQueue';
import { createEmptyGrid } from './createEmptyGrid';
import { isNoDataError, type OpenMeteoClient } from './OpenMeteoClient';
import { buildGridQuery, type Endpoint } from './openMeteoQueries';
import { retainGridWaves } from './retainGridWaves';
import { writeNodeSeries } from './writeNodeSeries';

/** A point request can wait for one batch, so a batch is small. */
const BATCH_NODE_COUNT = 100;
/** After this many failures in a row, the remaining nodes keep the waves of the previous grid. */
const MAX_MARINE_FAILURE_COUNT = 4;

const GRID_ACCOUNT = { purpose: 'grid' } as const;
const GRID_REQUESTER: Requester = { address: 'grid', signal: new AbortController().signal };

interface Batch {
  endpoint: Endpoint;
  nodeIndices: number[];
}

function splitBatch({ endpoint, nodeIndices }: Batch, nodeCount: number): Batch[] {
  return createRange(Math.ceil(nodeIndices.length / nodeCount)).map(index => ({
    endpoint,
    nodeIndices: nodeIndices.slice(index * nodeCount, (index + 1) * nodeCount),
  }));
}

/** One region's download. A failed batch can be repeated without losing the earlier ones. */
export class GridDownload {
  private readonly grid: WeatherGrid;
  private readonly nodes: Position[];
  private batches: Batch[];
  private marineFailureCount = 0;

  constructor(
    private readonly client: OpenMeteoClient,
    readonly region: WeatherRegion,
    readonly startedAtMs: number,
    /** The sea nodes that the wave model has refused. The download skips them, and adds to them. */
    private readonly refusedNodeIndices: Set<number>,
    private readonly previousGrid: EncodedWeatherGrid | undefined,
  ) {
    const grid = createEmptyGrid(region, startedAtMs);
    this.grid = grid;
    this.nodes = listGridNodes(grid);
    const nodeIndices = createRange(this.nodes.length);
    const seaIndices = nodeIndices.filter(
      index =>
        isAtSea(grid, Math.floor(index / grid.columnCount), index % grid.columnCount) &&
        !refusedNodeIndices.has(index),
    );
    this.batches = [
      ...splitBatch({ endpoint: 'forecast', nodeIndices }, BATCH_NODE_COUNT),
      ...splitBatch({ endpoint: 'marine', nodeIndices: seaIndices }, BATCH_NODE_COUNT),
    ];
  }

  hasQuotaForBatch(): boolean {
    const callCount = getItemAt(this.batches, 0).nodeIndices.length;
    return this.client.budget.checkCalls(GRID_ACCOUNT, callCount);
  }

  /** Returns the grid after the last batch, and null before it. */
  async downloadBatch(): Promise<EncodedWeatherGrid | null> {
    const batch = getItemAt(this.batches, 0);
    try {
      await this.client.queue.enqueueTask(GRID_REQUESTER, () => this.fillNodes(batch));
      this.batches.shift();
      this.marineFailureCount = 0;
    } catch (error) {
      if (batch.endpoint === 'forecast') throw error;
      if (isNoDataError(error)) this.bisectBatch(batch);
      else if (++this.marineFailureCount < MAX_MARINE_FAILURE_COUNT) throw error;
      else this.skipMarineBatches();
    }
    return this.batches.length === 0 ? encodeWeatherGrid(this.grid) : null;
  }

  private async fillNodes({ endpoint, nodeIndices }: Batch): Promise<void> {
    const locations = await this.client.fetchLocations(
      buildGridQuery(endpoint, this.grid.validTimesMs),
      nodeIndices.map(index => getItemAt(this.nodes, index)),
      GRID_ACCOUNT,
    );
    locations.forEach((series, index) =>
      writeNodeSeries(this.grid, getItemAt(nodeIndices, index), series),
    );
  }

  private skipMarineBatches(): void {
    const nodeIndices = this.batches.flatMap(batch => batch.nodeIndices);
    this.batches = [];
    if (this.previousGrid)
      retainGridWaves(this.grid, decodeWeatherGrid(this.previousGrid), nodeIndices);
  }

  /** One node without wave data can fail its whole batch. */
  private bisectBatch(batch: Batch): void {
    const nodeCount = batch.nodeIndices.length;
    this.batches.shift();
    if (nodeCount === 1) this.refusedNodeIndices.add(getItemAt(batch.nodeIndices, 0));
    else this.batches.unshift(...splitBatch(batch, Math.ceil(nodeCount / 2)));
  }
}
