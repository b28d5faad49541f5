import type { Visibility } from '../../../../../domain/encounters/scenario';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { GradientBand } from './gradientShapes';

const HAZE_HEIGHT = 30;

interface SkyAndSeaProps {
  visibility: Visibility;
  width: number;
  height: number;
  horizonY: number;
}

/** The part of a scene that is the same on every bearing, as an SVG group. */
export function SkyAndSea({ visibility, width, height, horizonY }: SkyAndSeaProps) {
  const { sky, sea, haze } = SEASCAPE_COLORS[visibility];
  return (
    <>
      <GradientBand width={width} height={horizonY + 1} stops={sky.map(color => ({ color }))} />
      <GradientBand
        y={horizonY}
        width={width}
        height={height - horizonY}
        stops={sea.map(color => ({ color }))}
      />
      <GradientBand
        y={horizonY - HAZE_HEIGHT / 2}
        width={width}
        height={HAZE_HEIGHT}
        stops={[0, 0.4, 0].map(opacity => ({ color: haze, opacity }))}
      />
    </>
  );
}
