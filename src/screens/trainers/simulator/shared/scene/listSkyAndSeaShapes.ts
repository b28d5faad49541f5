import { buildGradientBand, type PathShape } from '../../../../../components/diagrams/vectorShape';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';

const HAZE_HEIGHT = 30;

/** Returns the part of a scene that is the same on every bearing. */
export function listSkyAndSeaShapes(
  { width, height, horizonY }: { width: number; height: number; horizonY: number },
  visibility: Visibility,
): PathShape[] {
  const { sky, sea, haze } = SEASCAPE_COLORS[visibility];
  const skyStops = sky.map(color => ({ color }));
  const seaStops = sea.map(color => ({ color }));
  const hazeStops = [0, 0.4, 0].map(opacity => ({ color: haze, opacity }));
  const hazeY = horizonY - HAZE_HEIGHT / 2;
  return [
    buildGradientBand('sky', { y: 0, width, height: horizonY + 1 }, skyStops),
    buildGradientBand('sea', { y: horizonY, width, height: height - horizonY }, seaStops),
    buildGradientBand('haze', { y: hazeY, width, height: HAZE_HEIGHT }, hazeStops),
  ];
}
