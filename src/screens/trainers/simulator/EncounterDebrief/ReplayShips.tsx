import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../../components/common/Pill';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { buildHullPlanShape } from '../../../../components/diagrams/hullPlan';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import type { PathShape } from '../../../../components/diagrams/vectorShape';
import { getItemAt } from '../../../../domain/arrays';
import type { Run } from '../../../../domain/encounters/simulation';
import { STANDARDS, type Standard } from '../../../../domain/encounters/standards';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PLAN_VIEW_COLORS } from '../../../../styles/bridgeColors';
import type { Tone } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { useTheme } from '../../../../styles/theme';
import { formatRangeNm } from '../shared/formatReadings';
import { findNearestTarget, type ProjectedTracks, type Track } from './projectTracks';
import { ReplayFrameContext } from './replayFrame';

const SHIP_LENGTH = 24;
const RANGE_LABEL_SIZE = { width: 110, height: 36 };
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

/** Centres the label between two ships or, if they are too close for that, above or below them. */
function getRangeLabelPosition(start: Point, end: Point, plotWidth: number) {
  const { width, height } = RANGE_LABEL_SIZE;
  const left = Math.max(0, Math.min((start.x + end.x - width) / 2, plotWidth - width));
  if (Math.abs(start.x - end.x) > width || Math.abs(start.y - end.y) > height + SHIP_LENGTH)
    return { left, top: (start.y + end.y - height) / 2 };
  const upperTop = Math.min(start.y, end.y) - SHIP_LENGTH / 2 - height;
  return { left, top: upperTop >= 0 ? upperTop : Math.max(start.y, end.y) + SHIP_LENGTH / 2 };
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
export function RangeLabel(props: ReplayShipsProps & { plotWidth: number }) {
  const { t } = useTranslation('debrief');
  const { rangeNm, tone, start, end } = measureRange(props, use(ReplayFrameContext));
  return (
    <View
      style={[layout.centered, styles.range, getRangeLabelPosition(start, end, props.plotWidth)]}
    >
      <Pill tone={tone} label={t('distance', { distance: formatRangeNm(rangeNm) })} />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { position: 'absolute', ...RANGE_LABEL_SIZE },
});
