import type { Attribution } from '../../../protocol/feeds/envelope';
import type { JammingMap } from '../../../protocol/feeds/jamming';
import { getItemAt } from '../../../src/domain/arrays';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { CancelTimer } from '../../clock';
import type { JammingSource } from '../FeedSources';
import { UpstreamClient } from '../upstream/UpstreamClient';
import type { UpstreamContext } from '../upstream/UpstreamContext';
import { logTaskFault, UpstreamError } from '../upstream/upstreamErrors';
import { aircraftListSchema, parseIntegrityReport, type AircraftList } from './aircraftReports';
import { buildJammingCells } from './buildJammingCells';
import { ObservationLog } from './ObservationLog';

/** An airliner takes about three minutes to cross a cell. */
const POLL_INTERVAL_MS = MINUTE_MS;
/** Ends before the next poll, also after a timeout, so that a failure does not skip that poll. */
const BACKOFF_MS = POLL_INTERVAL_MS / 2;
const WINDOW_MS = 6 * HOUR_MS;
const MAX_MAP_AGE_MS = 15 * MINUTE_MS;
const OUTDATED_REASON = `no aircraft list is newer than ${MAX_MAP_AGE_MS} ms`;

/** Returns the reason that `list` adds nothing to the map. An empty sky is no fault. */
export function findListFault(
  { timeMs, records }: AircraftList,
  nowMs: number,
): string | undefined {
  // The list's own time reveals a receiver that has stopped while its file is still served.
  if (nowMs - timeMs > MAX_MAP_AGE_MS) return OUTDATED_REASON;
  if (records.length === 0 || records.some(parseIntegrityReport)) return undefined;
  return `none of ${records.length} records is an airborne ADS-B aircraft with hex, version, a position, and nic or nac_p`;
}

/** From its first call on, polls readsb's JSON at each of `urls`, spread evenly over the interval. */
export function createJammingSource(
  urls: readonly string[],
  attribution: Attribution,
  context: UpstreamContext,
): JammingSource {
  const { clock } = context;
  const receivers = urls.map((url, index) => {
    const name = urls.length === 1 ? 'adsb' : `adsb-${index + 1}`;
    return { name, url, client: new UpstreamClient(name, url, context, () => BACKOFF_MS) };
  });
  const observations = new ObservationLog();
  let map: JammingMap | undefined;
  let firstPoll: Promise<void> | undefined;
  let cancelTimer: CancelTimer | undefined;

  const isOutdated = (timeMs: number) => clock.getNowMs() - timeMs > MAX_MAP_AGE_MS;

  function updateMap(records: unknown[], timeMs: number): void {
    for (const report of records.map(parseIntegrityReport)) {
      if (report) observations.addReport(report, timeMs);
    }
    const windowEndMs = Math.max(map?.windowEndMs ?? timeMs, timeMs);
    const windowStartMs = Math.max(map?.windowStartMs ?? windowEndMs, windowEndMs - WINDOW_MS);
    const cells = buildJammingCells(observations.countAircraft(windowStartMs));
    map = { windowStartMs, windowEndMs, cells };
  }

  async function pollAircraft(receiverIndex: number): Promise<void> {
    const { name, url, client } = getItemAt(receivers, receiverIndex);
    cancelTimer = clock.startTimer(POLL_INTERVAL_MS / receivers.length, () =>
      pollAircraft((receiverIndex + 1) % receivers.length),
    );
    try {
      const list = await client.fetchJson(new URL(url), aircraftListSchema);
      const fault = findListFault(list, clock.getNowMs());
      if (fault) context.logFailure(name, fault);
      else updateMap(list.records, Math.min(list.timeMs, clock.getNowMs()));
    } catch (error) {
      logTaskFault(context, name, error);
    }
  }

  return {
    attribution,
    async getMap() {
      firstPoll ??= pollAircraft(0);
      await firstPoll;
      if (map && !isOutdated(map.windowEndMs)) return map;
      throw new UpstreamError(OUTDATED_REASON);
    },
    close() {
      cancelTimer?.();
      for (const { client } of receivers) client.close();
    },
  };
}
