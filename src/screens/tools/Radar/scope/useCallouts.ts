import { useTextScale } from '../../../../components/common/useTextScale';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { createRange } from '../../../../domain/arrays';
import type { Bounds } from '../../../../domain/map/mercator';
import { ZERO_VECTOR } from '../../../../domain/radar/planeVector';
import { advanceOffset } from '../../../../domain/radar/relativeMotion';
import { isDangerous, type TrackedTarget } from '../../../../domain/radar/target';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../styles/metrics';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import { getTargetColorName } from '../targetStyles';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { DANGER_RING_RADIUS } from './buildTargetLayers';
import {
  createSymbolBox,
  layOutCallouts,
  URGENT_CALLOUT_COUNT,
  type Callout,
} from './layOutCallouts';
import {
  CORNER_READOUT_SIZE,
  createViewProjection,
  getUncoveredBounds,
  isAreaWide,
  isTargetDrawn,
  MIN_REGULAR_WIDTH,
  type ApproachOffsets,
  type ScopeView,
} from './scopeView';

/** More would hide the picture. The rest keep their rings, and lead the list. */
const MAX_DANGER_CALLOUT_COUNT = 4;
/** In denser traffic every position covers a target, so only the urgent callouts are shown. */
const MAX_AVOIDED_TARGET_COUNT = 40;
const LEADER_GAP = DANGER_RING_RADIUS + SPACING.sm;
/** Less than a symbol's width, so that no callout fits between two samples of a track. */
const TRACK_SAMPLE_SPACING = 24;
/** Further samples lie outside the canvas. */
const MAX_TRACK_SAMPLE_COUNT = 30;
const CORNER_BUTTON_SIZE = MIN_TOUCH_SIZE + SPACING.md;

export interface Selection {
  target: TrackedTarget;
  approachOffsets: ApproachOffsets | null;
}

function sampleSegment(start: Point, end: Point): Point[] {
  const sampleCount = Math.ceil(
    Math.hypot(end.x - start.x, end.y - start.y) / TRACK_SAMPLE_SPACING,
  );
  return createRange(Math.min(sampleCount, MAX_TRACK_SAMPLE_COUNT)).map(index => ({
    x: start.x + ((end.x - start.x) * index) / sampleCount,
    y: start.y + ((end.y - start.y) * index) / sampleCount,
  }));
}

/** In a narrow picture, the man-overboard button lies at the trailing edge of `bounds`. */
function getManOverboardBox({ left, right }: Bounds, top: number, isRtl: boolean): Bounds {
  const boxLeft = isRtl ? left : right - CORNER_READOUT_SIZE;
  return { left: boxLeft, top, right: boxLeft + CORNER_READOUT_SIZE, bottom: top + MIN_TOUCH_SIZE };
}

/** The corners of `bounds` that hold the round buttons and, in a wide picture, the readings. */
function listControlBoxes({ left, top, right, bottom }: Bounds, isWide: boolean): Bounds[] {
  const buttonRow = { top: bottom - CORNER_BUTTON_SIZE, bottom, width: CORNER_BUTTON_SIZE };
  const readoutRow = { top, bottom: top + CORNER_READOUT_SIZE, width: CORNER_READOUT_SIZE };
  return (isWide ? [buttonRow, readoutRow] : [buttonRow]).flatMap(({ width, ...row }) => [
    { ...row, left, right: left + width },
    { ...row, left: right - width, right },
  ]);
}

/** Labels the dangerous targets or, with a `selection`, its CPA and the motion of both ships. */
export function useCallouts(
  picture: RadarPicture,
  selection: Selection | undefined,
  area: PictureArea,
  view: ScopeView,
) {
  const { t } = useTranslation('radar');
  const { isRtl } = useLanguage();
  const { getName, formatCpa, formatCpaTime, formatTcpa, formatMotion, formatRange } =
    useTargetFormats();
  const colors = RADAR_COLORS[useTheme().name];
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const projection = createViewProjection(view);
  const ownPoint = { x: view.centerX, y: view.centerY };
  const getTargetPoint = (target: TrackedTarget) => projection.getPoint(target.offsetNm);

  function createDangerCallout(target: TrackedTarget, index: number): Callout {
    const { id, approach, risk, rangeNm } = target;
    const shortDetail = approach ? formatCpa(approach) : formatRange(rangeNm);
    return {
      id,
      targetId: id,
      anchor: getTargetPoint(target),
      gap: LEADER_GAP,
      title: getName(target),
      detail: approach
        ? joinDetails(shortDetail, formatTcpa(approach))
        : joinDetails(t(`risk.${risk}`), shortDetail),
      shortDetail,
      isFramed: true,
      isOptional: index >= URGENT_CALLOUT_COUNT,
      color: target.isStale ? colors.stale : colors[getTargetColorName(target)],
    };
  }

  function listSelectionCallouts({ target, approachOffsets }: Selection): Callout[] {
    const color = colors[getTargetColorName(target)];
    const { fix } = picture.ownPosition;
    const gap = DANGER_RING_RADIUS + SPACING.xs;
    const motionCallouts = [
      {
        id: 'target',
        anchor: getTargetPoint(target),
        gap,
        title: formatMotion(target.report),
        color,
      },
      {
        id: 'own',
        anchor: ownPoint,
        gap,
        title: fix ? formatMotion(fix) : '',
        color: colors.ownShip,
      },
    ].filter(callout => callout.title !== '');
    if (!target.approach || !approachOffsets) return motionCallouts;
    const cpaCallout = {
      id: 'cpa',
      anchor: projection.getPoint(approachOffsets.ownNm),
      gap: LEADER_GAP + SPACING.md,
      title: formatCpa(target.approach),
      detail: t('atTime', { time: formatCpaTime(target.approach, picture.timeMs) }),
      isFramed: true,
      color,
    };
    return [cpaCallout, ...motionCallouts];
  }

  const shownTargets: TrackedTarget[] = [];
  const avoidedPoints: Point[] = [];
  for (const target of picture.targets) {
    const point = getTargetPoint(target);
    if (!isTargetDrawn(point, isDangerous(target), view)) continue;
    shownTargets.push(target);
    avoidedPoints.push(point);
    if (shownTargets.length === MAX_AVOIDED_TARGET_COUNT) break;
  }
  const dangerousTargets = shownTargets.filter(isDangerous).slice(0, MAX_DANGER_CALLOUT_COUNT);
  const isDense = shownTargets.length === MAX_AVOIDED_TARGET_COUNT;
  const callouts = selection
    ? listSelectionCallouts(selection)
    : dangerousTargets
        .slice(0, isDense ? URGENT_CALLOUT_COUNT : undefined)
        .map(createDangerCallout);
  const { left, right, bottom } = getUncoveredBounds(area);
  const bounds = {
    left: left + SPACING.sm,
    top: view.top,
    right: right - SPACING.sm,
    bottom: bottom - (selection ? SPACING.sm : SPACING.xl),
  };
  const { settings, ownVelocityKn } = picture;
  const approachOffsets = selection?.approachOffsets;
  const ownRunNm =
    approachOffsets?.ownNm ??
    advanceOffset(ZERO_VECTOR, ownVelocityKn ?? ZERO_VECTOR, settings.vectorMinutes);
  avoidedPoints.push(...sampleSegment(ownPoint, projection.getPoint(ownRunNm)));
  const reservedBoxes = dangerousTargets
    .slice(selection ? 0 : callouts.length)
    .map(target => createSymbolBox(getTargetPoint(target)));
  if (!selection) reservedBoxes.push(...listControlBoxes(bounds, isAreaWide(area)));
  if (area.width < MIN_REGULAR_WIDTH) {
    const buttonTop = selection ? bounds.bottom - MIN_TOUCH_SIZE : bounds.top;
    reservedBoxes.push(getManOverboardBox(bounds, buttonTop, isRtl));
  }
  if (!selection && picture.liveSources.length === 0) {
    reservedBoxes.push({ ...bounds, top: bottom - MIN_TOUCH_SIZE - SPACING.xs, bottom });
  }
  if (selection && approachOffsets) {
    const targetCpaPoint = projection.getPoint(approachOffsets.targetNm);
    reservedBoxes.push(createSymbolBox(targetCpaPoint));
    avoidedPoints.push(...sampleSegment(getTargetPoint(selection.target), targetCpaPoint));
  } else if (selection?.target.velocityKn) {
    const { offsetNm, velocityKn } = selection.target;
    const vectorEnd = projection.getPoint(
      advanceOffset(offsetNm, velocityKn, settings.vectorMinutes),
    );
    avoidedPoints.push(...sampleSegment(getTargetPoint(selection.target), vectorEnd));
  }
  const space = { bounds, ownPoint, reservedBoxes, avoidedPoints, isDense, textScale };
  const positionedCallouts = layOutCallouts(callouts, space);
  return {
    textScale,
    callouts: positionedCallouts,
    /** What the callouts, their anchors and the controls cover. */
    coveredBoxes: [
      ...reservedBoxes,
      ...callouts.map(callout => createSymbolBox(callout.anchor)),
      ...positionedCallouts.map(callout => callout.box),
    ],
    symbolPoints: avoidedPoints,
  };
}
