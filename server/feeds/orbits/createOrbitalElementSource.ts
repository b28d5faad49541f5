import { z } from 'zod';
import {
  ommSchema,
  orbitalElementsSchema,
  orbitConstellationSchema,
  type OrbitConstellation,
  type SatelliteElements,
} from '../../../protocol/feeds/orbitalElements';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import type { OrbitalElementSource } from '../FeedSources';
import { CacheFile } from '../upstream/CacheFile';
import { UpstreamClient } from '../upstream/UpstreamClient';
import type { UpstreamContext } from '../upstream/UpstreamContext';
import { HttpStatusError, logTaskFault, UpstreamError } from '../upstream/upstreamErrors';

/** The group gives the constellation, because names do not: GLONASS satellites are "COSMOS". */
const GROUP_NAMES: Record<OrbitConstellation, string> = {
  gps: 'gps-ops',
  glonass: 'glo-ops',
  galileo: 'galileo',
  beidou: 'beidou',
};

const groupSchema = z.array(ommSchema).min(1).max(100);

/** CelesTrak blocks a client that keeps retrying after a non-200 response, or repeats within 2 h. */
function getBackoffMs(error: unknown): number {
  return error instanceof HttpStatusError ? DAY_MS : 2 * HOUR_MS;
}

/** Reads OMM JSON from CelesTrak's `gp.php` or a mirror of it, at most once a day. */
export function createOrbitalElementSource(
  baseUrl: string,
  context: UpstreamContext,
): OrbitalElementSource {
  const client = new UpstreamClient('orbital-elements', context, getBackoffMs);
  const file = new CacheFile('orbital-elements', orbitalElementsSchema, context);
  let elements = file.readValue();
  let pendingRefresh: Promise<void> | undefined;

  async function downloadSatellites(): Promise<SatelliteElements[]> {
    const satellites: SatelliteElements[] = [];
    for (const constellation of orbitConstellationSchema.options) {
      const url = new URL(baseUrl);
      url.searchParams.set('GROUP', GROUP_NAMES[constellation]);
      url.searchParams.set('FORMAT', 'json');
      const records = await client.fetchJson(url, groupSchema);
      satellites.push(...records.map(omm => ({ constellation, omm })));
    }
    return satellites;
  }

  async function refreshElements(): Promise<void> {
    const satellites = await downloadSatellites().catch(error =>
      logTaskFault(context, 'orbital-elements', error),
    );
    pendingRefresh = undefined;
    if (!satellites) return;
    elements = { fetchedAtMs: context.clock.getNowMs(), satellites };
    file.writeValue(elements);
  }

  return {
    attribution: { text: 'CelesTrak', url: 'https://celestrak.org/' },
    async getElements() {
      const ageMs = context.clock.getNowMs() - (elements?.fetchedAtMs ?? -Infinity);
      if (ageMs >= DAY_MS) pendingRefresh ??= refreshElements();
      // Older elements are served while the refresh runs.
      if (!elements) await pendingRefresh;
      if (!elements) throw new UpstreamError('no orbital elements are cached');
      return elements;
    },
    close: () => client.close(),
  };
}
