import { cropLine } from '../../../../../components/construction/cropLine';
import {
  estimateLabelSize,
  findCheapestPlacement,
} from '../../../../../components/construction/findCheapestPlacement';
import {
  listLinePlacements,
  listPlacementsAround,
} from '../../../../../components/construction/labelPlacements';
import {
  createDotObstacle,
  createLabelObstacle,
  listLineObstacles,
  WEIGHTS,
  type Rectangle,
} from '../../../../../components/construction/obstacles';
import type { Point } from '../../../../../components/diagrams/polarGeometry';
import { TEXT_VARIANTS } from '../../../../../styles/typography';
import { SHEET_HEIGHT, SHEET_WIDTH } from './plottingSheet';

export const CALLOUT_SIZE = { width: 112, height: 42 };
/** The part of the sheet that the labels of latitude and longitude leave free. */
const FREE_BOX = { left: 48, right: SHEET_WIDTH, top: 2, bottom: SHEET_HEIGHT - 20 };
const CALLOUT_GAPS = [20, 34, 48];
const DR_LABEL_GAPS = [11, 18];
const MARK_RADIUS = 8;

interface PlottedLine {
  /** The ends of the line of position, which lie outside the sheet. */
  points: Point[];
  terminalPoint: Point;
  text: string;
  color: string;
}

function listOutlinePoints({ x, y, width, height }: Rectangle): Point[] {
  const [left, right, top, bottom] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: left, y: top },
  ];
}

/** Positions the fix's callout, "DR" and each line's name in turn, where each covers the least. */
export function layOutPlotLabels(
  lines: readonly PlottedLine[],
  drPoint: Point,
  fixPoint: Point | null,
) {
  const getTextSize = (text: string) => estimateLabelSize(text, TEXT_VARIANTS.micro.fontSize);
  const markPoints = fixPoint ? [drPoint, fixPoint] : [drPoint];
  const obstacles = [
    ...markPoints.map(point => createDotObstacle(point, MARK_RADIUS)),
    ...listLineObstacles(markPoints, WEIGHTS.label),
    ...lines.flatMap(line => listLineObstacles(line.points, WEIGHTS.line)),
    ...lines.flatMap(line => listLineObstacles([drPoint, line.terminalPoint], WEIGHTS.line)),
  ];

  function claimPlacement(placements: Iterable<Rectangle>): Rectangle | undefined {
    const rectangle = findCheapestPlacement(placements, obstacles, FREE_BOX)?.rectangle;
    if (rectangle) obstacles.push(createLabelObstacle(rectangle));
    return rectangle;
  }

  const callout =
    fixPoint &&
    claimPlacement(
      CALLOUT_GAPS.flatMap(gap => [...listPlacementsAround(fixPoint, gap, CALLOUT_SIZE)]),
    );
  if (callout) {
    obstacles.push(
      ...listLineObstacles([fixPoint, callout], WEIGHTS.line),
      ...listLineObstacles(listOutlinePoints(callout), WEIGHTS.label),
    );
  }
  const drLabel = claimPlacement(
    DR_LABEL_GAPS.flatMap(gap => [...listPlacementsAround(drPoint, gap, getTextSize('DR'))]),
  );
  const lineLabels = lines
    .filter((line, index) => lines.findIndex(({ text }) => text === line.text) === index)
    .flatMap(({ points, text, color }) => {
      const shownPoints = cropLine(points, FREE_BOX);
      if (shownPoints.length === 0) return [];
      const rectangle = claimPlacement(listLinePlacements(shownPoints, getTextSize(text)));
      return rectangle ? { ...rectangle, text, color } : [];
    });
  return { callout, drLabel, lineLabels };
}
