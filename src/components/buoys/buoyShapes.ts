import type { Buoy, BuoyColor, BuoyShape } from '../../domain/buoys/buoy';

/** The origin of a body is the centre of its base. */
interface BodyShape {
  d: string;
  /** Hairlines at the rims and the fender, too thin to be taken for a band. */
  seamPath: string;
  width: number;
  height: number;
  /** Vertical stripes follow the sides of a tower, which is narrower than its float. */
  tower?: { baseWidth: number; topWidth: number };
}

export const BODY_SHAPES: Record<BuoyShape, BodyShape> = {
  can: {
    d: 'M-20 0V-45Q-20 -48 -17 -48H17Q20 -48 20 -45V0Z',
    seamPath: 'M-20 -44.5H20M-20 -6H20',
    width: 40,
    height: 48,
  },
  cone: { d: 'M-26 0L-1.5 -52H1.5L26 0Z', seamPath: 'M-23.2 -6H23.2', width: 52, height: 52 },
  sphere: { d: 'M-15 0A25 25 0 1 1 15 0Z', seamPath: 'M-20.7 -6H20.7', width: 50, height: 45 },
  pillar: {
    d: 'M-23 0V-9Q-23 -13 -19 -13H-13L-7 -54H7L13 -13H19Q23 -13 23 -9V0Z',
    seamPath: 'M-13 -13H13M-23 -7H23M-7.4 -51H7.4',
    width: 46,
    height: 54,
    tower: { baseWidth: 30, topWidth: 14 },
  },
  spar: { d: 'M-6 0L-4.5 -56H4.5L6 0Z', seamPath: 'M-4.6 -53H4.6', width: 12, height: 56 },
};

/**
 * Returns the area from `startFraction` to the bottom or the right of `body`. Each band covers the
 * rest of the body, so that antialiasing leaves no seams.
 */
export function buildBandPath(
  body: BodyShape,
  pattern: Buoy['pattern'],
  startFraction: number,
): string {
  const { width, height, tower = { baseWidth: width, topWidth: width } } = body;
  if (pattern === 'horizontal')
    return `M${-width} ${(startFraction - 1) * height}H${width}V0H${-width}Z`;
  const offsetFraction = startFraction - 0.5;
  return `M${offsetFraction * tower.topWidth} ${-height}H${width}V0H${offsetFraction * tower.baseWidth}Z`;
}

const buildConePath = (baseY: number, pointY: number) => `M-8 ${baseY}H8L0 ${pointY}Z`;
const buildBallPath = (centerY: number) => `M-7 ${centerY}a7 7 0 1 0 14 0a7 7 0 1 0 -14 0Z`;

interface TopmarkShape {
  d: string;
  /** How far the staff reaches above the origin, which is the topmark's lowest point. */
  staffHeight: number;
  /** Absent on a lateral topmark, which has the body's top colour. */
  color?: BuoyColor;
}

function defineDoubleTopmark(lowerPath: string, upperPath: string): TopmarkShape {
  return { d: lowerPath + upperPath, staffHeight: 22, color: 'black' };
}

export const TOPMARK_SHAPES: Record<Buoy['topmark'], TopmarkShape> = {
  can: { d: 'M-7 0V-17H7V0Z', staffHeight: 1 },
  cone: { d: buildConePath(0, -16), staffHeight: 1 },
  conesUp: defineDoubleTopmark(buildConePath(0, -14), buildConePath(-17, -31)),
  conesDown: defineDoubleTopmark(buildConePath(-14, 0), buildConePath(-31, -17)),
  conesBaseToBase: defineDoubleTopmark(buildConePath(-14, 0), buildConePath(-17, -31)),
  conesPointToPoint: defineDoubleTopmark(buildConePath(0, -14), buildConePath(-31, -17)),
  twoBalls: defineDoubleTopmark(buildBallPath(-7), buildBallPath(-24)),
  ball: { d: buildBallPath(-7), staffHeight: 1, color: 'red' },
  diagonalCross: {
    d: 'M0 -6l6 6l3 -3l-6 -6l6 -6l-3 -3l-6 6l-6 -6l-3 3l6 6l-6 6l3 3Z',
    staffHeight: 8,
    color: 'yellow',
  },
  uprightCross: { d: 'M-2.5 0v-8h-8v-5h8v-8h5v8h8v5h-8v8Z', staffHeight: 1, color: 'yellow' },
};
