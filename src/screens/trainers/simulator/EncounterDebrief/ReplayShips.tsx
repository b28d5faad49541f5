import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../../components/common/Pill';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { buildHullPlanShape } from '../../../../components/diagrams/hullPlan';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import type { PathShape } from '../../../../components/diagrams/vectorShape';
import { getItemAt } from '../../../../domain/arrays';
import type { Run } from '../../../../domain/encounters/simulation';
import { STANDARDS, type Standard } from '../../../../domain/encounters/standards';
import type { Size } from '../../../../domain/map/viewport';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import type { Tone } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { useTheme } from '../../../../styles/theme';
import { formatRangeNm } from '../shared/formatReadings';
import { layOutRangeLabel, SHIP_LENGTH } from './layOutRangeLabel';
import { findNearestTarget, type ProjectedTracks, type Track } from './projectTracks';
import { ReplayFrameContext } from './replayFrame';

/** Wider than the label, which it centres. */
const RANGE_BOX_SIZE = { width: 140, height: 40 };
const WAKE_STYLE = { strokeWidth: 3, strokeLinecap: 'round' } as const;

interface ReplayShipsProps {
  run: Run;
  tracks: ProjectedTracks;
}

function getRangeTone(
  rangeNm: number,
  { passingNm, minPassingNm }: Standard,
): Extract<Tone, 'danger' | 'warning' | 'success'> {
  if (rangeNm < minPassingNm) return 'danger';
  return rangeNm < passingNm ? 'warning' : 'success';
}

/** Returns the line from own ship to the nearest target. */
function measureRange({ run, tracks }: ReplayShipsProps, frameIndex: number) {
  const { rangeNm, targetIndex } = findNearestTarget(getItemAt(run.frames, frameIndex));
  return {
    rangeNm,
    tone: getRangeTone(rangeNm, STANDARDS[run.setup.standard]),
    start: tracks.ownTrack.getPose(frameIndex),
    end: getItemAt(tracks.targetTracks, targetIndex).getPose(frameIndex),
  };
}

/** The plot with the ships, and their tracks so far. */
export function ReplayCanvas(props: ReplayShipsProps & { backdropShapes: PathShape[] }) {
  const frameIndex = use(ReplayFrameContext);
  const theme = useTheme();
  const colors = PLAN_VIEW_COLORS[theme.name];
  const { ownTrack, modelTrack, targetTracks } = props.tracks;
  const { tone, start, end } = measureRange(props, frameIndex);
  const buildShip = (track: Track, color: string) =>
    buildHullPlanShape(track.getPose(frameIndex), SHIP_LENGTH, color);
  const targetsPath = targetTracks.map(track => track.buildPathTo(frameIndex)).join('');
  const shapes = [
    ...(modelTrack ? [{ ...buildShip(modelTrack, colors.scale), fillOpacity: 0.6 }] : []),
    { d: buildLinePath([start, end]), stroke: theme.colors[tone], strokeWidth: 1.5 },
    { d: targetsPath, stroke: colors.danger, ...WAKE_STYLE },
    { d: ownTrack.buildPathTo(frameIndex), stroke: colors.ownTrack, ...WAKE_STYLE },
    ...targetTracks.map(track => buildShip(track, colors.danger)),
    buildShip(ownTrack, colors.ownShip),
  ];
  return <ShapeCanvas backdropShapes={props.backdropShapes} shapes={shapes} />;
}

/** The range to the nearest target. */
export function RangeLabel(props: ReplayShipsProps & { plotSize: Size }) {
  const { t } = useTranslation('debrief');
  const { rangeNm, tone, start, end } = measureRange(props, use(ReplayFrameContext));
  const { x, y } = layOutRangeLabel(start, end, props.plotSize);
  const position = { left: x - RANGE_BOX_SIZE.width / 2, top: y - RANGE_BOX_SIZE.height / 2 };
  return (
    <View style={[layout.centered, styles.range, position]}>
      <Pill tone={tone} label={t('distance', { distance: formatRangeNm(rangeNm) })} />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { position: 'absolute', ...RANGE_BOX_SIZE },
});
