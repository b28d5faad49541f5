import { memo } from 'react';
import { Path } from 'react-native-svg';
import { padNumber } from '../../domain/text/formatNumbers';
import { useTextScale } from '../common/useTextScale';
import { Numerals } from './Numerals';
import { getPolarPoint, listBearingsDeg, type Point } from './polarGeometry';

const TICK_STEP_DEG = 5;
const MAJOR_TICK_STEP_DEG = 30;
const MINOR_TICK_LENGTH = 2.5;
const MAJOR_TICK_LENGTH = 5;
const LABEL_OFFSET = 19;
/** The size that the text scale multiplies. Labels are never smaller than the upright size. */
const BASE_FONT_SIZE = 10;
/** Larger labels fit the scale's margin only when they lie along the circle. */
const MAX_UPRIGHT_FONT_SIZE = 12;

interface BearingScaleProps {
  center: Point;
  /** Ticks start here and run outwards. With its labels, the scale extends 30 units further. */
  radius: number;
  color: string;
  labelStepDeg?: number;
  /** For a canvas that is drawn at less than one point per unit. */
  minFontSize?: number;
  /** The bearing drawn straight up. */
  upBearingDeg?: number;
  /** With false, 000, 090, 180 and 270 are left for the caller to label. */
  hasCardinalLabels?: boolean;
}

/** Returns the rotation, from -90° to 90°, that lays text along a circle at `angleDeg`. */
function getTangentAngleDeg(angleDeg: number): number {
  return angleDeg - 180 * Math.round(angleDeg / 180);
}

/** Ticks and three-figure labels around a circle, as SVG elements. */
export const BearingScale = memo(function BearingScale({
  center,
  radius,
  color,
  labelStepDeg = 90,
  minFontSize = 0,
  upBearingDeg = 0,
  hasCardinalLabels = true,
}: BearingScaleProps) {
  const fontSize = Math.max(minFontSize, MAX_UPRIGHT_FONT_SIZE, BASE_FONT_SIZE * useTextScale());
  const getPoint = (offset: number, bearingDeg: number) =>
    getPolarPoint(center, radius + offset, bearingDeg - upBearingDeg);
  const tickPaths = listBearingsDeg(TICK_STEP_DEG).map(bearingDeg => {
    const length = bearingDeg % MAJOR_TICK_STEP_DEG === 0 ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
    const start = getPoint(0, bearingDeg);
    const end = getPoint(length, bearingDeg);
    return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
  });
  const isUpright = fontSize <= MAX_UPRIGHT_FONT_SIZE;
  const numerals = listBearingsDeg(labelStepDeg)
    .filter(bearingDeg => hasCardinalLabels || bearingDeg % 90 !== 0)
    .map(bearingDeg => ({
      ...getPoint(LABEL_OFFSET, bearingDeg),
      text: padNumber(bearingDeg, 3),
      rotationDeg: isUpright ? 0 : getTangentAngleDeg(bearingDeg - upBearingDeg),
    }));
  return (
    <>
      <Path d={tickPaths.join('')} stroke={color} strokeOpacity={0.7} />
      <Numerals numerals={numerals} fontSize={fontSize} color={color} />
    </>
  );
});
