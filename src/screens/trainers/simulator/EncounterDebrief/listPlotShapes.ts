import { buildCirclePath } from '../../../../components/diagrams/polarGeometry';
import { buildGradientBand, type PathShape } from '../../../../components/diagrams/vectorShape';
import { createRange } from '../../../../domain/arrays';
import type { Waterway } from '../../../../domain/encounters/waterway';
import type { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import { SPACING } from '../../../../styles/metrics';
import { listWaterwayShapes } from '../shared/scene/listWaterwayShapes';
import type { ProjectedTracks, Track } from './projectTracks';

const MODEL_DASHES = [5, 5];
const NORTH_ARROW_PATH = 'M22 12l5 13l-5 -3l-5 3Z';
/** The sample of the model answer's line. `bottom` is the height of its centre. */
export const LEGEND_LINE = { left: SPACING.lg, bottom: 13, width: 15 };

interface Plot {
  width: number;
  height: number;
  /** In points. The scale bar has this length. */
  gridSpacing: number;
  tracks: ProjectedTracks;
  waterway: Waterway | undefined;
  colors: typeof PLAN_VIEW_COLORS.light;
}

function buildGridPath({ width, height, gridSpacing }: Plot): string {
  const linePaths = createRange(Math.ceil(Math.max(width, height) / gridSpacing)).map(index => {
    const offset = index * gridSpacing;
    return `M${width - SPACING.lg - offset} 0V${height}M0 ${height - offset}H${width}`;
  });
  return linePaths.join('');
}

function listModelShapes({ height, tracks: { modelTrack }, colors }: Plot): PathShape[] {
  if (!modelTrack) return [];
  const stroke = colors.scale;
  const legendPath = `M${LEGEND_LINE.left} ${height - LEGEND_LINE.bottom}h${LEGEND_LINE.width}`;
  return [
    { d: modelTrack.path, stroke, strokeWidth: 9, strokeOpacity: 0.14, strokeLinecap: 'round' },
    { d: modelTrack.path, stroke, strokeWidth: 1.5, strokeDasharray: MODEL_DASHES },
    { d: legendPath, stroke, strokeWidth: 2.5, strokeDasharray: MODEL_DASHES },
  ];
}

function listFaintTrackShapes(track: Track, color: string): PathShape[] {
  return [
    { d: buildCirclePath(track.getPose(0), 4), fill: color },
    { d: track.path, stroke: color, strokeWidth: 2, strokeOpacity: 0.3 },
  ];
}

/** Returns the part of the plot that the replay does not change. */
export function listPlotShapes(plot: Plot): PathShape[] {
  const { width, height, gridSpacing, tracks, waterway, colors } = plot;
  const seaStops = [0, 0.7, 0.4].map(opacity => ({ color: colors.center, opacity }));
  return [
    buildGradientBand('sea', { y: 0, width, height }, seaStops),
    { d: buildGridPath(plot), stroke: colors.grid, strokeOpacity: 0.16 },
    ...(waterway ? listWaterwayShapes(waterway, colors.scale, tracks.getPoint) : []),
    { d: `M${width - SPACING.lg} ${height - 14}v5h${-gridSpacing}v-5`, stroke: colors.scale },
    { d: NORTH_ARROW_PATH, fill: colors.scale },
    ...listModelShapes(plot),
    ...tracks.targetTracks.flatMap(track => listFaintTrackShapes(track, colors.danger)),
    ...listFaintTrackShapes(tracks.ownTrack, colors.ownTrack),
  ];
}
