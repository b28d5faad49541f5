import { lruMemoize } from '@reduxjs/toolkit';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import {
  getPolarPoint,
  listBearingsDeg,
  type Point,
} from '../../../../components/diagrams/polarGeometry';
import { toDegrees } from '../../../../domain/geodesy/angles';
import type { Bounds } from '../../../../domain/map/mercator';
import { padNumber } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { joinReading } from '../useTargetFormats';
import { buildCirclePath, formatPoint } from './buildTargetLayers';
import { areOverlapping } from './layOutCallouts';
import {
  BEARING_LABEL_STEP_DEG,
  createRangeLabelBox,
  listBearingLabels,
  listRangeRings,
  RANGE_LABEL_EXTENT,
} from './layOutScaleLabels';
import { getOuterRadius, type ScopeView } from './scopeView';

const TICK_STEP_DEG = 5;
const TICK_LENGTHS = { minor: 4, major: 9 };
const FONT_SIZE = 11;
const LABEL_BOX = { width: 100, height: 36 };
const MAX_HALF_GAP_DEG = 80;

const ScaleLabel = memo(function ScaleLabel({ x, y, text }: Point & { text: string }) {
  const textScale = useTextScale();
  const { scale: color } = RADAR_COLORS[useTheme().name];
  const origin = { left: x - LABEL_BOX.width / 2, top: y - LABEL_BOX.height / 2 };
  return (
    <AppText
      allowFontScaling={false}
      weight="semibold"
      isCentered
      style={[styles.label, { ...origin, color, fontSize: FONT_SIZE * textScale }]}
    >
      {text}
    </AppText>
  );
});

/** The ring is broken where it would strike through its label. */
function buildBrokenRingPath(
  center: Point,
  radius: number,
  labelAngleDeg: number,
  textScale: number,
): string {
  const direction = getPolarPoint({ x: 0, y: 0 }, textScale, labelAngleDeg);
  const halfGap = Math.hypot(
    direction.y * RANGE_LABEL_EXTENT.x,
    direction.x * RANGE_LABEL_EXTENT.y,
  );
  const halfGapDeg = Math.min(MAX_HALF_GAP_DEG, toDegrees(halfGap / radius));
  const start = getPolarPoint(center, radius, labelAngleDeg + halfGapDeg);
  const end = getPolarPoint(center, radius, labelAngleDeg - halfGapDeg);
  // Rounding the close ends of so long an arc would move its centre.
  return `M${start.x} ${start.y}A${radius} ${radius} 0 1 1 ${end.x} ${end.y}`;
}

/** The ring and its bearing ticks, around the origin. */
const getOuterRingPath = lruMemoize((radius: number) => {
  const tickPaths = listBearingsDeg(TICK_STEP_DEG).map(bearingDeg => {
    const length = TICK_LENGTHS[bearingDeg % BEARING_LABEL_STEP_DEG === 0 ? 'major' : 'minor'];
    const formatEnd = (endRadius: number) =>
      formatPoint(getPolarPoint({ x: 0, y: 0 }, endRadius, bearingDeg));
    return `M${formatEnd(radius)}L${formatEnd(radius - length)}`;
  });
  return `M0 0${buildCirclePath(radius)}${tickPaths.join('')}`;
});

function OuterRing({ view }: { view: ScopeView }) {
  const colors = RADAR_COLORS[useTheme().name];
  const radius = Math.round(getOuterRadius(view) * 10) / 10;
  return (
    <Path
      d={getOuterRingPath(radius)}
      transform={`translate(${view.centerX} ${view.centerY}) rotate(${-view.upBearingDeg})`}
      fill="none"
      stroke={colors.scale}
      strokeOpacity={0.55}
    />
  );
}

interface RingProps {
  view: ScopeView;
  /** The direction on the canvas in which the rings are labelled. */
  labelAngleDeg: number;
}

/** The range rings and, unless the view is framed, the bearing ticks, as SVG elements. */
export function RangeRings({ view, labelAngleDeg }: RingProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const textScale = useTextScale();
  const center = { x: view.centerX, y: view.centerY };
  const ringPaths = listRangeRings(view, labelAngleDeg).map(({ rangeNm, labelPoint }) => {
    const radius = rangeNm * view.unitsPerNm;
    return labelPoint
      ? buildBrokenRingPath(center, radius, labelAngleDeg, textScale)
      : `M${formatPoint(center)}${buildCirclePath(radius)}`;
  });
  return (
    <>
      <Path d={ringPaths.join('')} fill="none" stroke={colors.ring} strokeOpacity={0.45} />
      {!view.isFramed && <OuterRing view={view} />}
    </>
  );
}

interface LabelProps {
  view: ScopeView;
  /** A label that overlaps one of these is left out. */
  coveredBoxes: Bounds[];
}

function isBoxClear(box: Bounds, coveredBoxes: Bounds[]): boolean {
  return !coveredBoxes.some(other => areOverlapping(box, other));
}

export function RangeLabels({ view, labelAngleDeg, coveredBoxes }: RingProps & LabelProps) {
  const { t } = useTranslation('radar');
  const textScale = useTextScale();
  return listRangeRings(view, labelAngleDeg).map(
    ({ rangeNm, labelPoint }, index) =>
      labelPoint &&
      isBoxClear(createRangeLabelBox(labelPoint, textScale), coveredBoxes) && (
        <ScaleLabel
          key={index}
          {...labelPoint}
          text={joinReading({ value: String(rangeNm), unit: t('mileSymbol') })}
        />
      ),
  );
}

export function BearingLabels({ view, coveredBoxes }: LabelProps) {
  const textScale = useTextScale();
  const labels = useMemo(() => listBearingLabels(view, textScale), [view, textScale]);
  return labels
    .filter(({ box }) => isBoxClear(box, coveredBoxes))
    .map(({ bearingDeg, point }) => (
      <ScaleLabel
        key={bearingDeg}
        {...point}
        text={bearingDeg === 0 ? 'N' : padNumber(bearingDeg, 3)}
      />
    ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_BOX.width, lineHeight: LABEL_BOX.height },
});
