import { normalizeSignedAngle } from '../geodesy/angles';
import { unprojectPoint } from './mercator';
import { computeNmPerPixel, getPreloadBounds, type Viewport } from './viewport';

const STEPS_MINUTES = [1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200];
const MAX_STEP_MINUTES = 1800;
/** In pixels. */
const MIN_LINE_SPACING = 90;
const MINUTES_PER_TURN = 360 * 60;

interface GraticuleLine {
  angleDeg: number;
  /** Such as 26°N or 056°20'E. The bundled typeface has no prime, and the map has no fallback font. */
  text: string;
}

function listMultiples(minDeg: number, maxDeg: number, minutesPerPixel: number) {
  const stepMinutes =
    STEPS_MINUTES.find(step => step >= MIN_LINE_SPACING * minutesPerPixel) ?? MAX_STEP_MINUTES;
  const anglesDeg: number[] = [];
  for (
    let index = Math.ceil((minDeg * 60) / stepMinutes);
    index * stepMinutes <= maxDeg * 60;
    index++
  ) {
    anglesDeg.push((index * stepMinutes) / 60);
  }
  return { anglesDeg, hasMinutes: stepMinutes < 60 };
}

function formatAngle(angleDeg: number, hemispheres: 'NS' | 'EW', hasMinutes: boolean): string {
  const totalMinutes = Math.round(Math.abs(angleDeg) * 60);
  const degrees = String(Math.floor(totalMinutes / 60)).padStart(hemispheres === 'NS' ? 2 : 3, '0');
  const minutes = hasMinutes ? `${String(totalMinutes % 60).padStart(2, '0')}'` : '';
  const hasHemisphere = totalMinutes % (MINUTES_PER_TURN / 2) !== 0;
  return `${degrees}°${minutes}${hasHemisphere ? hemispheres.charAt(angleDeg < 0 ? 1 : 0) : ''}`;
}

/** Returns the parallels and meridians in and around `viewport`, at round intervals. */
export function computeGraticule(
  viewport: Viewport,
): Record<'parallels' | 'meridians', GraticuleLine[]> {
  const { left, top, right, bottom } = getPreloadBounds(viewport);
  const getLatitude = (y: number) => unprojectPoint({ x: 0, y: Math.min(Math.max(y, 0), 1) }).lat;
  const lats = listMultiples(getLatitude(bottom), getLatitude(top), computeNmPerPixel(viewport));
  const lons = listMultiples(
    (left - 0.5) * 360,
    (right - 0.5) * 360,
    viewport.resolution * MINUTES_PER_TURN,
  );
  return {
    parallels: lats.anglesDeg.map(angleDeg => ({
      angleDeg,
      text: formatAngle(angleDeg, 'NS', lats.hasMinutes),
    })),
    meridians: lons.anglesDeg
      .map(normalizeSignedAngle)
      .map(angleDeg => ({ angleDeg, text: formatAngle(angleDeg, 'EW', lons.hasMinutes) })),
  };
}
