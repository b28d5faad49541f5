import { useMemo, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { guardPress } from '../../../../components/common/tapGuard';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { isDangerous, type TrackedTarget } from '../../../../domain/radar/target';
import { useServices } from '../../../../hooks/useServices';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../styles/metrics';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { findTarget } from '../target/useTarget';
import { useRadarPicture, useRadarSelector } from '../useRadar';
import { joinDetails } from '../useTargetFormats';
import { CalloutLabel } from './CalloutLabel';
import { ChartLayer } from './ChartLayer';
import { findNearestBoxPoint, type PositionedCallout } from './layOutCallouts';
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
import {
  computeApproachOffsets,
  createCenteredView,
  createFramedView,
  createViewProjection,
  isAreaWide,
  isTargetDrawn,
  type ScopeView,
} from './scopeView';
import { useCallouts, type Selection } from './useCallouts';
import { useRangePinch } from './useRangePinch';
import { useUnderlay } from './useUnderlay';

const MAX_TAP_DISTANCE = MIN_TOUCH_SIZE / 2;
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

function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getTouchPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

function findTappedTargetId(
  tapPoint: Point,
  targets: readonly TrackedTarget[],
  callouts: readonly PositionedCallout[],
  view: ScopeView,
): string | undefined {
  const projection = createViewProjection(view);
  return [
    ...callouts.map(({ targetId, box }) => ({
      id: targetId,
      point: findNearestBoxPoint(box, tapPoint),
    })),
    ...targets.flatMap(target => {
      const point = projection.getPoint(target.offsetNm);
      return isTargetDrawn(point, isDangerous(target), view) ? { id: target.id, point } : [];
    }),
  ]
    .map(({ id, point }) => ({ id, distance: computeDistance(point, tapPoint) }))
    .filter(({ id, distance }) => id !== undefined && distance <= MAX_TAP_DISTANCE)
    .sort((left, right) => left.distance - right.distance)[0]?.id;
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

interface RadarScopeProps {
  area: PictureArea;
  selectedId: string | null;
  onSelect(targetId: string): void;
}

/** The chart is its own canvas, so that an update does not repaint it. */
function ScopeLayers({ area, selectedId, onSelect }: RadarScopeProps) {
  const { t } = useTranslation('radar');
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
  const touchStartRef = useRef<Point>({ x: 0, y: 0 });
  const isLive = picture.liveSources.length > 0 && ownPosition.position !== null;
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
  const summary = joinDetails(
    t(`orientation.${picture.orientation}`),
    t('miles', { value: settings.rangeNm }),
    isLive ? t('targetCount', { count: picture.targetCount }) : t('noData'),
  );

  function handleRelease(event: GestureResponderEvent) {
    const point = getTouchPoint(event);
    if (computeDistance(point, touchStartRef.current) > MAX_TAP_DISTANCE) return;
    const targetId = findTappedTargetId(point, targets, callouts, view);
    if (targetId) onSelect(targetId);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('description', { summary })}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        touchStartRef.current = getTouchPoint(event);
      }}
      onResponderRelease={event => guardPress(handleRelease)(event)}
      style={[StyleSheet.absoluteFill, styles.scope]}
    >
      <LeftToRight aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
        <ChartLayer view={view} />
        {isLive && <RadarSweep view={view} />}
        <RangeLabels view={view} labelAngleDeg={labelAngleDeg} coveredBoxes={coveredBoxes} />
        <MarkCanvas scene={{ underlay, targets: packedTargets, view, vectorMinutes, colors }} />
        <TopScrim height={view.top + (isAreaWide(area) && !view.isFramed ? 0 : SPACING.lg)} />
        {callouts.map(({ box, title, detail, color }, index) => (
          <CalloutLabel
            key={index}
            {...box}
            title={title}
            detail={detail}
            color={color}
            textScale={calloutTextScale}
          />
        ))}
      </LeftToRight>
    </View>
  );
}

export function RadarScope(props: RadarScopeProps) {
  const isFramed = useRadarSelector(snapshot => Boolean(findTarget(snapshot, props.selectedId)));
  const pinchGesture = useRangePinch(!isFramed);
  return (
    <GestureDetector gesture={pinchGesture}>
      <ScopeLayers {...props} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, the location of a touch is relative to the scope and never to a child.
  scope: { pointerEvents: 'box-only' },
  layers: { overflow: 'hidden', pointerEvents: 'none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
