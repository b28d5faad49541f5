import type { MarkSymbol } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import { buildCirclePath, type Point } from '../diagrams/polarGeometry';
import type { StyledPath } from './canvasPaths';

/** A symbol has the same size at every scale. */
export const MARK_RADII: Record<MarkSymbol, number> = {
  none: 0,
  dot: 3.5,
  disc: 3.5,
  fix: 7,
  deadReckoning: 7,
  estimate: 8,
  cross: 7,
  sun: 13,
  light: 13,
};

/** Lists the paths of a plotting symbol, from the bottom up. */
export function listMarkPaths(
  symbol: MarkSymbol,
  center: Point,
  color: string,
  colors: ConstructionColors,
): StyledPath[] {
  const start = `M${center.x} ${center.y}`;
  const createRing = (fill: string, radius = MARK_RADII[symbol]) => ({
    d: buildCirclePath(center, radius),
    fill,
    stroke: color,
    strokeWidth: 1.6,
  });
  const createStrokes = (path: string, stroke = color) => ({
    d: start + path,
    stroke,
    strokeWidth: 1.8,
  });
  const createCenterDot = () => ({ d: buildCirclePath(center, 2), fill: color });
  switch (symbol) {
    case 'none':
      return [];
    case 'dot':
      return [createRing(colors.paper)];
    case 'disc':
      return [createRing(color)];
    case 'fix':
      return [createRing(colors.paper), createCenterDot()];
    case 'deadReckoning':
      return [createStrokes('m-7 0h14m-7 -7v14')];
    case 'estimate':
      return [{ ...createStrokes('m0 -9l8 14h-16z'), fill: colors.paper }, createCenterDot()];
    case 'cross':
      return [createRing(color), createStrokes('m-3 -3l6 6m0 -6l-6 6', colors.paper)];
    case 'sun':
      return [
        { d: buildCirclePath(center, 15), fill: colors.sun, fillOpacity: 0.3 },
        createRing(colors.sun, 8),
      ];
    case 'light':
      return [
        {
          d: `${start}m-12 -2l5 -8l10 -1l9 6l-2 10l-9 6l-10 -3z`,
          fill: colors.land,
          stroke: colors.coast,
        },
        { d: `${start}m3 3l17 9a4.5 4.5 0 0 1 -6 6z`, fill: colors.magenta },
        createCenterDot(),
      ];
  }
}
