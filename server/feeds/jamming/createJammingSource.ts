import type { Attribution } from '../../../protocol/feeds/envelope';
import type { JammingMap } from '../../../protocol/feeds/jamming';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { CancelTimer } from '../../clock';
import type { JammingSource } from '../FeedSources';
import { UpstreamClient } from '../upstream/UpstreamClient';
import type { UpstreamContext } from '../upstream/UpstreamContext';
import { logTaskFault, UpstreamError } from '../upstream/upstreamErrors';
import { aircraftListSchema, parseIntegrityReport } from './aircraftReports';
import { buildJammingCells } from './buildJammingCells';
import { ObservationLog } from './ObservationLog';

/** An airliner takes about three minutes to cross a cell. */
const POLL_INTERVAL_MS = MINUTE_MS;
/** Ends before the next poll, also after a timeout, so that a failure does not skip that poll. */
const BACKOFF_MS = POLL_INTERVAL_MS / 2;
const WINDOW_MS = 6 * HOUR_MS;
const MAX_MAP_AGE_MS = 15 * MINUTE_MS;
const OUTDATED_REASON = `no aircraft list is newer than ${MAX_MAP_AGE_MS} ms`;

/** From its first call on, polls readsb's JSON at `url`. */
export function createJammingSource(
  url: string,
  attribution: Attribution,
  context: UpstreamContext,
): JammingSource {
  const { clock } = context;
  const client = new UpstreamClient('adsb', context, () => BACKOFF_MS);
  const observations = new ObservationLog();
  let map: JammingMap | undefined;
  let firstPoll: Promise<void> | undefined;
  let cancelTimer: CancelTimer | undefined;

  const isOutdated = (timeMs: number) => clock.getNowMs() - timeMs > MAX_MAP_AGE_MS;

  function updateMap(records: unknown[], windowEndMs: number): void {
    for (const report of records.map(parseIntegrityReport)) {
      if (report) observations.addReport(report, windowEndMs);
    }
    const windowStartMs = Math.max(map?.windowStartMs ?? windowEndMs, windowEndMs - WINDOW_MS);
    const cells = buildJammingCells(observations.countAircraft(windowStartMs));
    map = { windowStartMs, windowEndMs, cells };
  }

  async function pollAircraft(): Promise<void> {
    cancelTimer = clock.startTimer(POLL_INTERVAL_MS, pollAircraft);
    try {
      const list = await client.fetchJson(new URL(url), aircraftListSchema);
      // The list's own time reveals a receiver that has stopped while its file is still served.
      if (isOutdated(list.timeMs)) context.logFailure('adsb', OUTDATED_REASON);
      updateMap(list.records, Math.min(list.timeMs, clock.getNowMs()));
    } catch (error) {
      logTaskFault(context, 'adsb', error);
    }
  }

  return {
    attribution,
    async getMap() {
      firstPoll ??= pollAircraft();
      await firstPoll;
      if (map && !isOutdated(map.windowEndMs)) return map;
      throw new UpstreamError(OUTDATED_REASON);
    },
    close() {
      cancelTimer?.();
      client.close();
    },
  };
}
