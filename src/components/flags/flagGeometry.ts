import { createRange, getItemAt } from '../../domain/arrays';
import type { FlagDesign } from '../../domain/flags/flag';

interface FlagSize {
  width: number;
  height: number;
}

/** The hoist is on the left. Proportions follow the plate of Pub. 102. */
export const FLAG_OUTLINES: Record<FlagDesign['outline'], FlagSize & { d: string }> = {
  rectangle: { width: 60, height: 48, d: 'M0 0H60V48H0Z' },
  swallowtail: { width: 60, height: 48, d: 'M0 0H60L44 24L60 48H0Z' },
  pennant: { width: 108, height: 36, d: 'M0 0L108 11V25L0 36Z' },
  triangle: { width: 76, height: 48, d: 'M0 0L76 24L0 48Z' },
};

/** Returns a polygon whose vertices are fractions of the flag's width and height. */
function buildPolygon({ width, height }: FlagSize, ...vertices: [number, number][]): string {
  return `M${vertices.map(([x, y]) => `${x * width} ${y * height}`).join('L')}Z`;
}

function buildBox(
  size: FlagSize,
  left: number,
  top: number,
  right: number,
  bottom: number,
): string {
  return buildPolygon(size, [left, top], [right, top], [right, bottom], [left, bottom]);
}

function buildGridCell(size: FlagSize, columnCount: number, cellIndex: number): string {
  const left = (cellIndex % columnCount) / columnCount;
  const top = Math.floor(cellIndex / columnCount) / columnCount;
  return buildBox(size, left, top, left + 1 / columnCount, top + 1 / columnCount);
}

const ALTERNATE_CHECK_INDEXES = [1, 3, 4, 6, 9, 11, 12, 14];
const CORNERS: [number, number][] = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const DIAGONAL_STRIPE_PAIR_COUNT = 5;

/**
 * Returns the path that `design.colors[colorIndex]` paints over the colours before it, from index
 * 1. It can extend past the outline, which clips it.
 */
export function buildFlagLayerPath(design: FlagDesign, colorIndex: number): string {
  const size = FLAG_OUTLINES[design.outline];
  const fraction = colorIndex / design.colors.length;
  const isPennant = design.outline === 'pennant';
  switch (design.pattern) {
    case 'vertical':
      return buildBox(size, fraction, 0, 1, 1);
    case 'horizontal':
      return buildBox(size, 0, fraction, 1, 1);
    case 'nested':
      return buildBox(size, fraction / 2, fraction / 2, 1 - fraction / 2, 1 - fraction / 2);
    case 'quarters':
      return buildGridCell(size, 2, colorIndex);
    case 'checks':
      return ALTERNATE_CHECK_INDEXES.map(index => buildGridCell(size, 4, index)).join('');
    case 'cross':
      return buildCross(size, isPennant ? 0.35 : 0.5);
    case 'disc':
      return buildDisc(size, isPennant ? 0.23 : 0.5);
    case 'saltire':
      return (
        buildPolygon(size, [-0.11, 0], [0.11, 0], [1.11, 1], [0.89, 1]) +
        buildPolygon(size, [0.89, 0], [1.11, 0], [0.11, 1], [-0.11, 1])
      );
    case 'diamond':
      return buildPolygon(size, [0.5, 0], [1, 0.5], [0.5, 1], [0, 0.5]);
    case 'diagonal':
      return buildPolygon(size, [0, 0], [1, 0], [1, 1]);
    case 'diagonalStripes':
      return buildDiagonalStripes(size);
    case 'triangles':
      return buildPolygon(
        size,
        getItemAt(CORNERS, colorIndex),
        getItemAt(CORNERS, (colorIndex + 1) % CORNERS.length),
        [0.5, 0.5],
      );
    case 'insetTriangle':
      return buildPolygon(size, [0, 0.22], [0.56, 0.5], [0, 0.78]);
  }
}

function buildCross(size: FlagSize, centerX: number): string {
  const halfArmWidth = (0.1 * size.height) / size.width;
  return (
    buildBox(size, 0, 0.4, 1, 0.6) +
    buildBox(size, centerX - halfArmWidth, 0, centerX + halfArmWidth, 1)
  );
}

function buildDisc({ width, height }: FlagSize, centerX: number): string {
  const radius = 0.28 * height;
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX * width - radius} ${height / 2}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function buildDiagonalStripes(size: FlagSize): string {
  const stripes = createRange(DIAGONAL_STRIPE_PAIR_COUNT).map(index => {
    const left = (2 * index + 1) / DIAGONAL_STRIPE_PAIR_COUNT;
    const right = (2 * index + 2) / DIAGONAL_STRIPE_PAIR_COUNT;
    return buildPolygon(size, [left, 0], [right, 0], [right - 1, 1], [left - 1, 1]);
  });
  return stripes.join('');
}
