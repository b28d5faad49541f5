import { BRAND_COLORS } from '../../styles/colors';
import { buildRingSectorPath } from './polarGeometry';

export const LOGO_SIZE = 100;

const CENTER = { x: 50, y: 50 };
const SECTOR_GAP_DEG = 3;

function buildSectorPath(startDeg: number, endDeg: number): string {
  return buildRingSectorPath(CENTER, 25, 36, startDeg + SECTOR_GAP_DEG, endDeg - SECTOR_GAP_DEG);
}

/** The sidelight and sternlight sectors around a bow. */
export const LOGO_SHAPES = [
  { d: buildSectorPath(0, 112.5), fill: BRAND_COLORS.green },
  { d: buildSectorPath(112.5, 247.5), fill: BRAND_COLORS.white },
  { d: buildSectorPath(247.5, 360), fill: BRAND_COLORS.red },
  {
    d: 'M50 31C55 37 58 43 58 50V64Q58 66 56 66H44Q42 66 42 64V50C42 43 45 37 50 31Z',
    fill: BRAND_COLORS.white,
  },
];
