import { Text } from 'react-native-svg';
import { DIGIT_WIDTH_EM, FONT_FAMILIES, HALF_DIGIT_HEIGHT_EM } from '../../styles/typography';
import { getPolarPoint, type Point } from './polarGeometry';

/** Digits centred on `x` and `y`. */
interface Numeral extends Point {
  text: string;
  /** Clockwise. */
  rotationDeg?: number;
}

interface NumeralsProps {
  numerals: readonly Numeral[];
  fontSize: number;
  color: string;
  opacity?: number;
}

/** Draws any number of figures as one SVG element, which gives each digit a position. */
export function Numerals({ numerals, fontSize, color, opacity }: NumeralsProps) {
  const digits = numerals.flatMap(({ x, y, text, rotationDeg = 0 }) => {
    const baseline = getPolarPoint({ x, y }, HALF_DIGIT_HEIGHT_EM * fontSize, rotationDeg + 180);
    return text.split('').map((_, index) => {
      const offset = (index - text.length / 2) * DIGIT_WIDTH_EM * fontSize;
      return { origin: getPolarPoint(baseline, offset, rotationDeg + 90), rotationDeg };
    });
  });
  if (digits.length === 0) return null;
  return (
    <Text
      x={digits.map(({ origin }) => origin.x.toFixed(1)).join(' ')}
      y={digits.map(({ origin }) => origin.y.toFixed(1)).join(' ')}
      rotate={digits.map(({ rotationDeg }) => Math.round(rotationDeg)).join(' ')}
      fill={color}
      fillOpacity={opacity}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={fontSize}
    >
      {numerals.map(({ text }) => text).join('')}
    </Text>
  );
}
