import { createRange } from '../arrays';
import { addVectors, createVector, type PlaneVector } from '../radar/planeVector';
import type { Phrase } from './phrase';

export type ShapeColor =
  'ink' | 'guide' | 'primary' | 'secondary' | 'accent' | 'error' | 'land' | 'sea' | 'paper';
export type MarkSymbol =
  'none' | 'dot' | 'disc' | 'fix' | 'deadReckoning' | 'estimate' | 'light' | 'sun' | 'cross';

interface LineOptions {
  label?: Phrase;
  /** On a chart: 1 for a water track, 2 for a ground track and 3 for a stream. */
  arrowCount?: number;
  isDashed?: boolean;
}

/** One element of a problem's picture. The view fits lines and marks, and crops areas and rays. */
export type Shape = { color: ShapeColor; label?: Phrase } & (
  | ({ type: 'line' | 'ray' | 'area'; points: PlaneVector[] } & LineOptions)
  | { type: 'mark'; point: PlaneVector; symbol: MarkSymbol }
  /** `sweepDeg` is signed, clockwise from `startDeg`. */
  | { type: 'angle'; point: PlaneVector; startDeg: number; sweepDeg: number }
);

export function createPoint(east: number, north: number): PlaneVector {
  return { east, north };
}

export function createLine(color: ShapeColor, points: PlaneVector[], options?: LineOptions): Shape {
  return { type: 'line', color, points, ...options };
}

export function createArea(color: ShapeColor, points: PlaneVector[]): Shape {
  return { type: 'area', color, points };
}

/** With the symbol `none`, the label is centred on `point`. */
export function createMark(
  color: ShapeColor,
  symbol: MarkSymbol,
  point: PlaneVector,
  label?: Phrase,
): Shape {
  return { type: 'mark', color, symbol, point, label };
}

export function createAngle(
  point: PlaneVector,
  startDeg: number,
  sweepDeg: number,
  label?: Phrase,
): Shape {
  return { type: 'angle', color: 'accent', point, startDeg, sweepDeg, label };
}

/** A dashed line to the point that the cadet's answer gives. */
export function createAttemptLine(start: PlaneVector, end: PlaneVector, answer: Phrase): Shape[] {
  const label = [{ termId: 'yourAnswer' } as const, answer].flat();
  return [
    createLine('error', [start, end], { isDashed: true, label }),
    createMark('error', 'cross', end),
  ];
}

export function listRectanglePoints(
  left: number,
  bottom: number,
  right: number,
  top: number,
): PlaneVector[] {
  return [
    createPoint(left, bottom),
    createPoint(left, top),
    createPoint(right, top),
    createPoint(right, bottom),
  ];
}

const CURVE_SEGMENT_COUNT = 48;

/** Samples `getPoint` at fractions from 0 to 1. */
export function listCurvePoints(getPoint: (fraction: number) => PlaneVector): PlaneVector[] {
  return createRange(CURVE_SEGMENT_COUNT + 1).map(index => getPoint(index / CURVE_SEGMENT_COUNT));
}

export function listArcPoints(
  center: PlaneVector,
  radius: number,
  startDeg = 0,
  sweepDeg = 360,
): PlaneVector[] {
  return listCurvePoints(fraction =>
    addVectors(center, createVector(startDeg + fraction * sweepDeg, radius)),
  );
}
