import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { getItemAt } from '../../../../domain/arrays';
import type { Ship } from '../../../../domain/encounters/ship';
import { getLeastRangeNm, type Frame, type Run } from '../../../../domain/encounters/simulation';
import { fitTracks } from '../shared/scene/trackGeometry';

export function findNearestTarget({ own, targets }: Frame) {
  const rangesNm = targets.map(target => getLeastRangeNm(own, target));
  const rangeNm = Math.min(...rangesNm);
  return { rangeNm, targetIndex: rangesNm.indexOf(rangeNm) };
}

export function findClosestFrameIndex({ frames }: Run): number {
  const rangesNm = frames.map(frame => findNearestTarget(frame).rangeNm);
  return rangesNm.indexOf(Math.min(...rangesNm));
}

/** Fits the tracks of `run`, and own ship's in `modelRun`, into a north-up plot of `size`. */
export function projectTracks(
  run: Run,
  modelRun: Run | undefined,
  size: { width: number; height: number },
) {
  const ownShips = run.frames.map(frame => frame.own);
  const modelShips = modelRun?.frames.map(frame => frame.own);
  const shipsByTarget = run.setup.targets.map((_, index) =>
    run.frames.map(frame => getItemAt(frame.targets, index)),
  );
  const projection = fitTracks(
    [ownShips, modelShips ?? [], ...shipsByTarget].flat().map(ship => ship.positionNm),
    size,
  );

  function projectTrack(ships: readonly Ship[]) {
    const poses = ships.map(({ positionNm, headingDeg }) => ({
      ...projection.getPoint(positionNm),
      headingDeg,
    }));
    return { poses, path: buildLinePath(poses) };
  }

  return {
    ...projection,
    ownTrack: projectTrack(ownShips),
    modelTrack: modelShips && projectTrack(modelShips),
    targetTracks: shipsByTarget.map(projectTrack),
  };
}

export type Track = ReturnType<typeof projectTracks>['ownTrack'];

/** A track that has ended stays at its last pose. */
export function getTrackPose({ poses }: Track, frameIndex: number) {
  return getItemAt(poses, Math.min(frameIndex, poses.length - 1));
}
