import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { getItemAt } from '../../../../domain/arrays';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { STEP_S } from '../../../../domain/encounters/order';
import type { Ship } from '../../../../domain/encounters/ship';
import { getLeastRangeNm, type Frame, type Run } from '../../../../domain/encounters/simulation';
import { fitTracks } from '../shared/scene/trackGeometry';

export function findNearestTarget({ own, targets }: Frame) {
  const rangesNm = targets.map(target => getLeastRangeNm(own, target));
  const rangeNm = Math.min(...rangesNm);
  return { rangeNm, targetIndex: rangesNm.indexOf(rangeNm) };
}

export function findClosestFrameIndex({ frames }: Run, { targetReports }: Debrief): number {
  const frameIndices = targetReports.map(report => report.closestTimeS / STEP_S);
  const rangesNm = frameIndices.map(index => findNearestTarget(getItemAt(frames, index)).rangeNm);
  return getItemAt(frameIndices, rangesNm.indexOf(Math.min(...rangesNm)));
}

/** Lists the frames at which a track starts, bends or ends. It is straight between them. */
function listVertices(ships: readonly Ship[]) {
  return ships.flatMap(({ headingDeg, positionNm }, frameIndex) =>
    ships[frameIndex - 1]?.headingDeg === headingDeg &&
    ships[frameIndex + 1]?.headingDeg === headingDeg
      ? []
      : { frameIndex, positionNm },
  );
}

/** Fits the tracks of `run`, and own ship's in `modelRun`, into a north-up plot of `size`. */
export function projectTracks(
  run: Run,
  modelRun: Run | undefined,
  size: { width: number; height: number },
) {
  const traceTrack = (ships: Ship[]) => ({ ships, vertices: listVertices(ships) });
  const own = traceTrack(run.frames.map(frame => frame.own));
  const model = modelRun && traceTrack(modelRun.frames.map(frame => frame.own));
  const targets = run.setup.targets.map((_, index) =>
    traceTrack(run.frames.map(frame => getItemAt(frame.targets, index))),
  );
  const projection = fitTracks(
    [own, model, ...targets]
      .flatMap(track => track?.vertices ?? [])
      .map(vertex => vertex.positionNm),
    size,
  );

  function projectTrack({ ships, vertices }: typeof own) {
    const points = vertices.map(vertex => projection.getPoint(vertex.positionNm));

    /** A track that has ended stays at its last pose. */
    function getPose(frameIndex: number) {
      const { positionNm, headingDeg } = getItemAt(ships, Math.min(frameIndex, ships.length - 1));
      return { ...projection.getPoint(positionNm), headingDeg };
    }

    function buildPathTo(frameIndex: number): string {
      const passedCount = vertices.filter(vertex => vertex.frameIndex < frameIndex).length;
      return buildLinePath([...points.slice(0, passedCount), getPose(frameIndex)]);
    }

    return { path: buildLinePath(points), getPose, buildPathTo };
  }

  return {
    ...projection,
    ownTrack: projectTrack(own),
    modelTrack: model && projectTrack(model),
    targetTracks: targets.map(projectTrack),
  };
}

export type ProjectedTracks = ReturnType<typeof projectTracks>;
export type Track = ProjectedTracks['ownTrack'];
