import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { useVessels } from '../../../hooks/feeds/useVessels';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStore';
import { createStabilizer } from '../../../store/createStabilizer';
import { RadarMonitor, type RadarSnapshot } from '../../../store/radar/RadarMonitor';
import type { RadarPicture } from '../../../store/radar/readRadarPicture';

/** The feed's tiles are chosen from a position this coarse, so that a fix renders nothing. */
const FEED_STEPS_PER_DEG = 100;

export type VesselFeed = ReturnType<typeof useVessels>;

export const RadarContext = createContext<RadarMonitor | null>(null);

export function useRadarMonitor(): RadarMonitor {
  const monitor = use(RadarContext);
  if (!monitor) throw new Error('useRadarMonitor must be called inside a RadarContext');
  return monitor;
}

/** React reads a value several times, so `selector` runs only for a new snapshot. */
function createReader<Value>(
  monitor: RadarMonitor,
  selector: (snapshot: RadarSnapshot) => Value,
  stabilizeValue: (value: Value) => Value,
): () => Value {
  let latestSnapshot: RadarSnapshot | undefined;
  let value: Value;
  return () => {
    const snapshot = monitor.getSnapshot();
    if (snapshot !== latestSnapshot) value = stabilizeValue(selector(snapshot));
    latestSnapshot = snapshot;
    return value;
  };
}

/** Renders only if the result of `selector` is not shallowly equal to its previous one. */
export function useRadarSelector<Value>(selector: (snapshot: RadarSnapshot) => Value): Value {
  const monitor = useRadarMonitor();
  const [stabilizeValue] = useState(createStabilizer);
  return useSyncExternalStore(monitor.subscribe, createReader(monitor, selector, stabilizeValue));
}

/** Renders at every update. */
export function useRadarPicture(): RadarPicture {
  return useRadarSelector(snapshot => snapshot);
}

function useCoarseCoordinate(monitor: RadarMonitor, axis: 'lat' | 'lon'): number | null {
  return useSyncExternalStore(monitor.subscribe, () => {
    const { position } = monitor.getSnapshot().ownPosition;
    return position && Math.floor(position[axis] * FEED_STEPS_PER_DEG) / FEED_STEPS_PER_DEG;
  });
}

/** Creates a monitor, runs it while the screen is active, and gives it the server's reports. */
export function useRadarSession(): { monitor: RadarMonitor; feed: VesselFeed } {
  const store = useAppStore();
  const services = useServices();
  const isActive = useIsScreenActive();
  const [monitor] = useState(() => new RadarMonitor(store, services));
  const lat = useCoarseCoordinate(monitor, 'lat');
  const lon = useCoarseCoordinate(monitor, 'lon');
  const feed = useVessels(lat === null || lon === null ? null : { lat, lon });
  const reports = feed.data?.vessels;
  const isFeedLive = feed.coverage === 'covered' && !feed.error;

  useEffect(() => monitor.setFeed(reports ?? [], isFeedLive), [isFeedLive, monitor, reports]);
  useEffect(() => (isActive ? monitor.startUpdates() : undefined), [isActive, monitor]);
  return { monitor, feed };
}
