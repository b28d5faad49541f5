import { Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../styles/typography';
import type { Point } from './polarGeometry';

/** Half the height of a capital, in ems. */
const BASELINE_SHIFT = 0.35;

interface LetteringProps extends Point {
  /** No Arabic word: SVG text reverses and unjoins it on phones. */
  text: string;
  fontSize: number;
  color: string;
}

/** SVG text that is part of a picture and is never translated, centred on `x` and `y`. */
export function Lettering({ x, y, text, fontSize, color }: LetteringProps) {
  return (
    <Text
      x={x}
      y={y + BASELINE_SHIFT * fontSize}
      fill={color}
      fontFamily={FONT_FAMILIES.bold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
