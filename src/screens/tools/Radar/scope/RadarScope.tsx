import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { useServices } from '../../../../hooks/useServices';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { SPACING } from '../../../../styles/metrics';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { findTarget } from '../target/useTarget';
import { useRadarPicture, useRadarSelector } from '../useRadar';
import { CalloutLabel } from './CalloutLabel';
import { ChartLayer } from './ChartLayer';
import { selectRangeLabelAngleDeg } from './layOutScaleLabels';
import { MarkCanvas } from './MarkCanvas';
import { packTargets } from './packTargets';
import { RadarSweep } from './RadarSweep';
import { RangeLabels } from './RangeLabels';
import {
  getVectorMode,
  listLeaderShapes,
  listOwnShipShapes,
  listSelectionShapes,
} from './scopeShapes';
import { findTappedTargetId, isPictureLive, ScopeSurface } from './ScopeSurface';
import {
  computeApproachOffsets,
  createCenteredView,
  createFramedView,
  isAreaWide,
} from './scopeView';
import { useCallouts, type Selection } from './useCallouts';
import { useRangePinch } from './useRangePinch';
import { useUnderlay } from './useUnderlay';

const SCRIM_ALPHAS = ['FF', 'F7', 'F0', 'E6', 'D9', 'B3', '00'];

function findSelection(picture: RadarPicture, selectedId: string | null): Selection | undefined {
  const target = findTarget(picture, selectedId);
  return (
    target && { target, approachOffsets: computeApproachOffsets(target, picture.ownVelocityKn) }
  );
}

function createView(
  picture: RadarPicture,
  selection: Selection | undefined,
  area: PictureArea,
  textScale: number,
) {
  const { settings, upBearingDeg } = picture;
  if (!selection) return createCenteredView(area, settings.rangeNm, upBearingDeg, textScale);
  const { target, approachOffsets } = selection;
  const cpaOffsetsNm = approachOffsets ? [approachOffsets.ownNm, approachOffsets.targetNm] : [];
  return createFramedView(area, [target.offsetNm, ...cpaOffsetsNm], upBearingDeg);
}

/** Darkens the chart under the header and the readings. */
function TopScrim({ height }: { height: number }) {
  const { Gradient } = useServices();
  const { deepSea } = RADAR_COLORS[useTheme().name];
  return (
    <Gradient
      colors={SCRIM_ALPHAS.map(alpha => deepSea + alpha)}
      style={[styles.scrim, { height }]}
    />
  );
}

interface ScopeLayersHandle {
  /** Returns the target whose symbol or callout is drawn at `point`. */
  findTargetId(point: Point): string | undefined;
}

interface ScopeLayersProps {
  area: PictureArea;
  selectedId: string | null;
  ref: Ref<ScopeLayersHandle>;
}

/** The chart is its own canvas, so that an update does not repaint it. */
function ScopeLayers({ area, selectedId, ref }: ScopeLayersProps) {
  const picture = useRadarPicture();
  const { targets, settings, ownPosition } = picture;
  const selection = findSelection(picture, selectedId);
  const textScale = useTextScale();
  const view = useRadarSelector(snapshot =>
    createView(snapshot, findSelection(snapshot, selectedId), area, textScale),
  );
  const {
    callouts,
    coveredBoxes,
    symbolPoints,
    textScale: calloutTextScale,
  } = useCallouts(picture, selection, area, view);
  const labelAngleDeg = selectRangeLabelAngleDeg(
    view,
    ownPosition.fix?.cogDeg ?? null,
    { coveredBoxes, symbolPoints },
    textScale,
  );
  const colors = RADAR_COLORS[useTheme().name];
  const shapeContext = { picture, view, colors };
  const underlay = useUnderlay(view, labelAngleDeg, coveredBoxes, [
    ...listLeaderShapes(callouts),
    ...(selection ? listSelectionShapes(shapeContext, selection) : []),
    ...listOwnShipShapes(shapeContext),
  ]);
  const { vectorMinutes } = settings;
  const vectorMode = getVectorMode(settings, view);
  const packedTargets = useMemo(() => packTargets(targets, vectorMode), [targets, vectorMode]);
  useImperativeHandle(ref, () => ({
    findTargetId: point => findTappedTargetId(point, targets, callouts, view),
  }));

  return (
    <LeftToRight aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
      <ChartLayer view={view} />
      {isPictureLive(picture) && <RadarSweep view={view} />}
      <RangeLabels view={view} labelAngleDeg={labelAngleDeg} coveredBoxes={coveredBoxes} />
      <MarkCanvas scene={{ underlay, targets: packedTargets, view, vectorMinutes, colors }} />
      <TopScrim height={view.top + (isAreaWide(area) && !view.isFramed ? 0 : SPACING.lg)} />
      {callouts.map(({ box, title, detail, color, isFramed }, index) => (
        <CalloutLabel
          key={index}
          {...box}
          title={title}
          detail={detail}
          color={color}
          isFramed={isFramed}
          textScale={calloutTextScale}
        />
      ))}
    </LeftToRight>
  );
}

interface RadarScopeProps extends Omit<ScopeLayersProps, 'ref'> {
  onSelect(targetId: string): void;
}

export function RadarScope({ area, selectedId, onSelect }: RadarScopeProps) {
  const isFramed = useRadarSelector(snapshot => Boolean(findTarget(snapshot, selectedId)));
  const pinchGesture = useRangePinch(!isFramed);
  const layersRef = useRef<ScopeLayersHandle>(null);

  function handleTap(point: Point) {
    const targetId = layersRef.current?.findTargetId(point);
    if (targetId) onSelect(targetId);
  }

  return (
    <>
      <ScopeLayers ref={layersRef} area={area} selectedId={selectedId} />
      <GestureDetector gesture={pinchGesture}>
        <ScopeSurface onTap={handleTap} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  layers: { overflow: 'hidden', pointerEvents: 'none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
