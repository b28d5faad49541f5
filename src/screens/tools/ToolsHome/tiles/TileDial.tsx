import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useIsTablet } from '../../../../components/quiz/TabletTextScope';

const DIAL_SIZE = 58;
const TABLET_SCALE = 1.8;
export const DIAL_RADIUS = DIAL_SIZE / 2 - 1;
const VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;

interface TileDialProps {
  fill: string;
  stroke: string;
  /** SVG elements, with their origin at the centre. */
  children: ReactNode;
}

/** The round picture of a tile, north up. */
export function TileDial({ fill, stroke, children }: TileDialProps) {
  const size = DIAL_SIZE * (useIsTablet() ? TABLET_SCALE : 1);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={VIEW_BOX}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle r={DIAL_RADIUS} fill={fill} stroke={stroke} strokeWidth={1.5} />
      {children}
    </Svg>
  );
}
