import {
  getPolarPoint,
  listBearingsDeg,
  type Point,
} from '../../../components/diagrams/polarGeometry';
import { SCOPE_CENTER, SCOPE_RADIUS } from '../../../components/radar/radarProjection';
import type { LookAngles } from '../../../domain/satellites/satellite';

export const RING_ELEVATIONS_DEG = [30, 60];
export const HALO_DIAMETER = 22;
const MARKER_SIZE = 15;
/** Squares around each satellite, largest first: an elevation beside one could be read as its name. */
const RING_LABEL_CLEARANCES = [48, 40, 32, 24, MARKER_SIZE];
const RING_LABEL_AZIMUTHS_DEG = listBearingsDeg(5);
/** In ems, for three characters with a margin. */
const LABEL_SIZE = { width: 2.1, height: 1.1 };
/** In order of preference: below the marker, above it, and to either side. */
const NAME_DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const NAME_GAP = 0.5;

interface Box extends Point {
  width: number;
  height: number;
}

interface SkyLabel extends Box {
  text: string;
}

export function getSkyPoint({ azimuthDeg, elevationDeg }: LookAngles): Point {
  const zenithFraction = 1 - Math.max(0, elevationDeg) / 90;
  return getPolarPoint(SCOPE_CENTER, SCOPE_RADIUS * zenithFraction, azimuthDeg);
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

/** Beyond the horizon's ring lies the bearing scale. */
function isInsideHorizon({ x, y, height }: Box): boolean {
  return Math.hypot(x - SCOPE_CENTER.x, y - SCOPE_CENTER.y) + height / 2 <= SCOPE_RADIUS;
}

/**
 * Positions the rings' elevations and then the satellites' names, clear of every marker and of each
 * other. A label that finds no room is left out.
 */
export function layOutSkyLabels(
  satellites: readonly (Point & { name: string | null })[],
  fontSize: number,
): Record<'ringLabels' | 'nameLabels', SkyLabel[]> {
  const width = LABEL_SIZE.width * fontSize;
  const height = LABEL_SIZE.height * fontSize;
  const listBoxes = (size: number) =>
    satellites.map(({ x, y }) => ({ x, y, width: size, height: size }));
  const labels: SkyLabel[] = [];

  function addLabel(text: string, candidatePoints: Point[], obstacles: Box[]) {
    const occupiedBoxes = [...obstacles, ...labels];
    const label = candidatePoints
      .map(({ x, y }) => ({ x, y, width, height, text }))
      .find(
        box => isInsideHorizon(box) && !occupiedBoxes.some(other => areOverlapping(box, other)),
      );
    if (label) labels.push(label);
    return label;
  }

  const markerBoxes = listBoxes(MARKER_SIZE);
  const ringLabels = RING_ELEVATIONS_DEG.flatMap(elevationDeg => {
    const points = RING_LABEL_AZIMUTHS_DEG.map(azimuthDeg =>
      getSkyPoint({ azimuthDeg, elevationDeg }),
    );
    for (const size of RING_LABEL_CLEARANCES) {
      const label = addLabel(`${elevationDeg}°`, points, listBoxes(size));
      if (label) return label;
    }
    return [];
  });
  const nameLabels = satellites.flatMap(({ x, y, name }) => {
    if (name === null) return [];
    const points = NAME_DIRECTIONS.map(direction => ({
      x: x + direction.x * ((MARKER_SIZE + width) / 2 + NAME_GAP),
      y: y + direction.y * ((MARKER_SIZE + height) / 2 + NAME_GAP),
    }));
    return addLabel(name, points, markerBoxes) ?? [];
  });
  return { ringLabels, nameLabels };
}
