import { z } from 'zod';
import {
  ommSchema,
  orbitalElementsSchema,
  orbitConstellationSchema,
  type OrbitConstellation,
  type OrbitalElements,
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

const cacheSchema = orbitalElementsSchema.extend({
  /** `fetchedAtMs` is the oldest of these, and stands in for a missing one. */
  groupTimesMs: z.partialRecord(orbitConstellationSchema, z.number()).default({}),
});

const SERVICE_UNAVAILABLE_STATUS = 503;

/** CelesTrak blocks a client that keeps retrying after a non-200 response, or repeats within 2 h. */
function getBackoffMs(error: unknown): number {
  const isRefused = error instanceof HttpStatusError && error.status !== SERVICE_UNAVAILABLE_STATUS;
  return isRefused ? DAY_MS : 2 * HOUR_MS;
}

/** Has no `satellites` until its first download. */
interface Group extends OrbitalElements {
  constellation: OrbitConstellation;
  requestedAtMs: number;
}

function splitGroups(cache: z.infer<typeof cacheSchema> | undefined): Group[] {
  return orbitConstellationSchema.options.map(constellation => ({
    constellation,
    requestedAtMs: 0,
    fetchedAtMs: cache?.groupTimesMs[constellation] ?? cache?.fetchedAtMs ?? 0,
    satellites:
      cache?.satellites.filter(satellite => satellite.constellation === constellation) ?? [],
  }));
}

function mergeGroups(groups: Group[]): OrbitalElements | undefined {
  const heldGroups = groups.filter(group => group.satellites.length > 0);
  if (heldGroups.length === 0) return undefined;
  return {
    fetchedAtMs: Math.min(...heldGroups.map(group => group.fetchedAtMs)),
    satellites: heldGroups.flatMap(group => group.satellites),
  };
}

/** Reads OMM JSON from CelesTrak's `gp.php` or a mirror of it, at most once a day. */
export function createOrbitalElementSource(
  baseUrl: string,
  context: UpstreamContext,
): OrbitalElementSource {
  const { clock } = context;
  const client = new UpstreamClient('orbital-elements', baseUrl, context, getBackoffMs);
  const file = new CacheFile('orbital-elements', cacheSchema, context);
  const groups = splitGroups(file.readValue());
  let elements = mergeGroups(groups);
  let pendingRefresh: Promise<void> | undefined;

  const isDue = (group: Group) =>
    group.satellites.length === 0 || clock.getNowMs() - group.fetchedAtMs >= DAY_MS;

  async function downloadGroup(group: Group): Promise<void> {
    const { constellation } = group;
    const url = new URL(baseUrl);
    url.searchParams.set('GROUP', GROUP_NAMES[constellation]);
    url.searchParams.set('FORMAT', 'json');
    group.requestedAtMs = clock.getNowMs();
    const records = await client.fetchJson(url, groupSchema);
    group.satellites = records.map(omm => ({ constellation, omm }));
    group.fetchedAtMs = clock.getNowMs();
  }

  async function refreshElements(): Promise<void> {
    // A failure stops the refresh, so the next one starts with the groups that it did not reach.
    const dueGroups = groups
      .filter(isDue)
      .sort((left, right) => left.requestedAtMs - right.requestedAtMs);
    try {
      for (const group of dueGroups) await downloadGroup(group);
    } catch (error) {
      logTaskFault(context, 'orbital-elements', error);
    }
    elements = mergeGroups(groups);
    if (!elements || dueGroups.every(isDue)) return;
    const groupTimes = groups.map(group => [group.constellation, group.fetchedAtMs]);
    file.writeValue({ ...elements, groupTimesMs: Object.fromEntries(groupTimes) });
  }

  return {
    attribution: { text: 'CelesTrak', url: 'https://celestrak.org/' },
    async getElements() {
      if (client.isReady() && groups.some(isDue)) {
        pendingRefresh ??= refreshElements().finally(() => (pendingRefresh = undefined));
      }
      // Older elements are served while the refresh runs.
      if (!elements) await pendingRefresh;
      if (!elements) throw new UpstreamError('no orbital elements are cached');
      return elements;
    },
    close: () => client.close(),
  };
}
