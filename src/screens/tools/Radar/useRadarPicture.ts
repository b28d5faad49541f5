import type { MotionReport } from '../../../domain/radar/target';
import { getVelocityKn, trackTargets } from '../../../domain/radar/trackTargets';
import { SECOND_MS } from '../../../domain/time';
import { useVessels } from '../../../hooks/feeds/useVessels';
import { useNowMs } from '../../../hooks/useNowMs';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useAppSelector } from '../../../hooks/useStore';

/** Returns own ship and the targets, advanced every second. */
export function useRadarPicture() {
  const settings = useAppSelector(state => state.preferences.radar);
  const ownMmsi = useAppSelector(state => state.preferences.shipProfile.mmsi);
  const nowMs = useNowMs(SECOND_MS);
  const ownPosition = useOwnPosition();
  const { position, fix } = ownPosition;
  const feed = useVessels(position);

  const ownShip: MotionReport | null = fix
    ? { ...fix, reportedAtMs: fix.timeMs }
    : position && { ...position, sogKn: null, cogDeg: null, reportedAtMs: nowMs };
  const ownCourseDeg = fix?.cogDeg ?? null;
  return {
    settings,
    ownPosition,
    ownCourseDeg,
    ownVelocityKn: ownShip && getVelocityKn(ownShip),
    /** The orientation in effect, since course-up needs a course. */
    orientation: ownCourseDeg === null ? 'northUp' : settings.orientation,
    feed,
    /** Only while this is true does an empty scope mean that no vessel is reporting. */
    isLive: feed.coverage === 'covered' && !feed.error,
    targets:
      ownShip && feed.data
        ? trackTargets(ownShip, feed.data.vessels, { ...settings, ownMmsi }, nowMs)
        : [],
  };
}

export type RadarPicture = ReturnType<typeof useRadarPicture>;
