import type { DiagramLabel } from '../../../../../components/diagrams/Diagram';
import { getPolarPoint, type Point } from '../../../../../components/diagrams/polarGeometry';
import { createRange, getItemAt } from '../../../../../domain/arrays';
import { normalizeBearing, toRadians } from '../../../../../domain/geodesy/angles';
import { SHEET_HEIGHT, SHEET_WIDTH } from './plottingSheet';

export const CALLOUT_SIZE = { width: 112, height: 42 };
/** The part of the sheet that the labels of latitude and longitude leave free. */
const FREE_BOX = { left: 52, right: SHEET_WIDTH, top: 0, bottom: SHEET_HEIGHT - 20 };
const CHARACTER_WIDTH = 6;
/** Above and below a line. The first allows for the descenders of Arabic. */
const LINE_LABEL_GAPS = [13, -10];
/** More clearance than this is no better, so that an earlier candidate wins. */
const AMPLE_CLEARANCE = 12;
/** The weight of clearance from a mark, relative to clearance from a line. */
const MARK_WEIGHT = 4;
const DR_LABEL_DISTANCE = 20;
const MIN_EDGE_CLEARANCE = 5;
const BEARINGS_DEG = [90, 270, 45, 315, 135, 225, 0, 180];
const LINE_OFFSETS = createRange(12).flatMap(index => [30 + 16 * index, -30 - 16 * index]);
const SAMPLE_FRACTIONS = createRange(7).map(index => index / 6);

interface PlottedLine {
  terminalPoint: Point;
  azimuthDeg: number;
  text: string;
  color: string;
}

function measureLineDistance({ x, y }: Point, { terminalPoint, azimuthDeg }: PlottedLine): number {
  const azimuthRad = toRadians(azimuthDeg);
  return Math.abs(
    (x - terminalPoint.x) * Math.sin(azimuthRad) - (y - terminalPoint.y) * Math.cos(azimuthRad),
  );
}

function sampleSegment(start: Point, end: Point): Point[] {
  return SAMPLE_FRACTIONS.map(fraction => ({
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
  }));
}

function sampleCallout({ x, y }: Point): Point[] {
  return SAMPLE_FRACTIONS.flatMap(fraction =>
    [-0.5, -0.25, 0, 0.25, 0.5].map(down => ({
      x: x + (fraction - 0.5) * CALLOUT_SIZE.width,
      y: y + down * CALLOUT_SIZE.height,
    })),
  );
}

function listCalloutCenters({ x, y }: Point): Point[] {
  return [16, 30, 44].flatMap(gap =>
    BEARINGS_DEG.map(toRadians).map(bearingRad => ({
      x: x + Math.round(Math.sin(bearingRad)) * (CALLOUT_SIZE.width / 2 + gap),
      y: y - Math.round(Math.cos(bearingRad)) * (CALLOUT_SIZE.height / 2 + gap),
    })),
  );
}

/** Positions the fix's callout, "DR" and each line's name in turn, where each has the most room. */
export function layOutPlotLabels(
  lines: readonly PlottedLine[],
  drPoint: Point,
  fixPoint: Point | null,
) {
  const endPoints = [fixPoint ?? drPoint, ...lines.map(line => line.terminalPoint)];
  const occupiedPoints = endPoints.flatMap(endPoint => sampleSegment(drPoint, endPoint));

  /**
   * Covering a mark or leaving the sheet counts for more than covering one of `avoidedLines`. The
   * marks, which cost most to measure, are skipped if the score cannot exceed `bestScore`.
   */
  function scorePoints(
    points: Point[],
    avoidedLines: readonly PlottedLine[],
    bestScore: number,
  ): number {
    const { left, right, top, bottom } = FREE_BOX;
    const measureClearance = (listDistances: (point: Point) => number[]) =>
      Math.min(AMPLE_CLEARANCE, ...points.map(point => Math.min(...listDistances(point))));
    const edgeClearance = measureClearance(({ x, y }) => [
      x - left,
      right - x,
      y - top,
      bottom - y,
    ]);
    const lineClearance = measureClearance(point =>
      avoidedLines.map(line => measureLineDistance(point, line)),
    );
    const partialScore = 10 * Math.min(MIN_EDGE_CLEARANCE, edgeClearance) + lineClearance;
    if (partialScore + MARK_WEIGHT * AMPLE_CLEARANCE <= bestScore) return partialScore;
    const markClearance = measureClearance(({ x, y }) =>
      occupiedPoints.map(other => Math.hypot(x - other.x, y - other.y)),
    );
    return partialScore + MARK_WEIGHT * markClearance;
  }

  function claimBestCenter(
    centers: Point[],
    samplePoints: (center: Point) => Point[],
    avoidedLines = lines,
  ): Point {
    let best = { center: getItemAt(centers, 0), score: -Infinity };
    for (const center of centers) {
      const score = scorePoints(samplePoints(center), avoidedLines, best.score);
      if (score > best.score) best = { center, score };
    }
    occupiedPoints.push(...samplePoints(best.center));
    return best.center;
  }

  /** Also claims the leader line from `anchor`. */
  function claimCalloutCenter(anchor: Point): Point {
    const center = claimBestCenter(listCalloutCenters(anchor), sampleCallout);
    occupiedPoints.push(...sampleSegment(anchor, center));
    return center;
  }

  function layOutLineLabel(line: PlottedLine): DiagramLabel {
    const { terminalPoint, azimuthDeg, text, color } = line;
    const rotationDeg = (normalizeBearing(azimuthDeg + 90) % 180) - 90;
    const moveAlongLine = (point: Point, distance: number) =>
      getPolarPoint(point, distance, rotationDeg + 90);
    const centers = LINE_LABEL_GAPS.flatMap(gap =>
      LINE_OFFSETS.map(offset =>
        moveAlongLine(getPolarPoint(terminalPoint, gap, rotationDeg), offset),
      ),
    );
    const sampleText = (center: Point) =>
      SAMPLE_FRACTIONS.map(fraction =>
        moveAlongLine(center, (fraction - 0.5) * text.length * CHARACTER_WIDTH),
      );
    const otherLines = lines.filter(other => other !== line);
    return {
      ...claimBestCenter(centers, sampleText, otherLines),
      text,
      color,
      rotationDeg,
      width: SHEET_WIDTH,
    };
  }

  return {
    calloutCenter: fixPoint && claimCalloutCenter(fixPoint),
    drLabelCenter: claimBestCenter(
      BEARINGS_DEG.map(bearingDeg => getPolarPoint(drPoint, DR_LABEL_DISTANCE, bearingDeg)),
      center => [center],
    ),
    lineLabels: lines
      .filter((line, index) => lines.findIndex(({ text }) => text === line.text) === index)
      .map(layOutLineLabel),
  };
}
