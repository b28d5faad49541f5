import { encodedWeatherGridSchema } from '../../../protocol/feeds/weatherGrid';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { WEATHER_REGIONS, type WeatherRegion } from '../../../src/domain/weather/weatherRegions';
import type { CancelTimer } from '../../clock';
import type { WeatherGridSource } from '../FeedSources';
import { CacheFile } from '../upstream/CacheFile';
import type { UpstreamContext } from '../upstream/UpstreamContext';
import { logTaskFault, UpstreamError } from '../upstream/upstreamErrors';
import { GridDownload } from './GridDownload';
import { OPEN_METEO_ATTRIBUTION, type OpenMeteoClient } from './OpenMeteoClient';
import { REGION_SCHEDULES } from './regionSchedules';

const CHECK_INTERVAL_MS = 15 * SECOND_MS;
// A failed batch is charged too, so the backoff grows until an outage costs less than normal use.
const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 2 * HOUR_MS;
/** Batches further apart than this could come from different model runs. */
const MAX_DOWNLOAD_DURATION_MS = HOUR_MS;

/** From its first call on, refreshes every region in the background, finest first. */
export function createGridSource(
  client: OpenMeteoClient,
  context: UpstreamContext,
): WeatherGridSource {
  const { clock } = context;
  const openFile = (region: WeatherRegion) =>
    new CacheFile(`weather-grid-${region}`, encodedWeatherGridSchema, context);
  const grids = new Map(WEATHER_REGIONS.map(region => [region, openFile(region).readValue()]));
  const refusedNodeIndices: Partial<Record<WeatherRegion, Set<number>>> = {};
  let status: 'idle' | 'running' | 'closed' = 'idle';
  let download: GridDownload | undefined;
  let backoffMs = 0;
  let cancelTimer: CancelTimer | undefined;

  function isRefreshDue(region: WeatherRegion): boolean {
    const ageMs = clock.getNowMs() - (grids.get(region)?.fetchedAtMs ?? -Infinity);
    return ageMs >= REGION_SCHEDULES[region].refreshIntervalMs;
  }

  /** Returns the download in progress, or else a new one for a region that is due. */
  function selectDownload(): GridDownload | undefined {
    const nowMs = clock.getNowMs();
    if (download && nowMs - download.startedAtMs <= MAX_DOWNLOAD_DURATION_MS) return download;
    const region = WEATHER_REGIONS.find(isRefreshDue);
    if (!region) return undefined;
    refusedNodeIndices[region] ??= new Set();
    return new GridDownload(client, region, nowMs, refusedNodeIndices[region], grids.get(region));
  }

  async function downloadDueBatches(): Promise<void> {
    for (download = selectDownload(); download?.hasQuotaForBatch(); download = selectDownload()) {
      const grid = await download.downloadBatch();
      backoffMs = 0;
      if (!grid) continue;
      grids.set(download.region, grid);
      openFile(download.region).writeValue(grid);
      download = undefined;
    }
  }

  async function refreshGrids(): Promise<void> {
    try {
      await downloadDueBatches();
    } catch (error) {
      logTaskFault(context, 'weather-grid', error);
      backoffMs = Math.min(MAX_BACKOFF_MS, Math.max(MIN_BACKOFF_MS, 2 * backoffMs));
    }
    if (status === 'running')
      cancelTimer = clock.startTimer(backoffMs || CHECK_INTERVAL_MS, refreshGrids);
  }

  return {
    attribution: OPEN_METEO_ATTRIBUTION,
    async getGrid(region) {
      if (status === 'idle') {
        status = 'running';
        void refreshGrids();
      }
      const grid = grids.get(region);
      if (grid?.validTimesMs.some(timeMs => timeMs > clock.getNowMs())) return grid;
      if (backoffMs > 0) throw new UpstreamError(`no valid grid is cached for region ${region}`);
      return null;
    },
    close() {
      status = 'closed';
      cancelTimer?.();
      client.close();
    },
  };
}
