import type { SkCanvas, SkTypeface } from '@shopify/react-native-skia';
import { DIGIT_WIDTH_EM, HALF_DIGIT_HEIGHT_EM } from '../../styles/typography';
import type { Point } from './polarGeometry';
import { createFillPaint, type SkiaApi } from './skia';

interface TextStyle {
  typeface: SkTypeface;
  fontSize: number;
  color: string;
}

/** Draws digits and Latin capitals, each text centred on its `x` and `y`. It cannot join Arabic. */
export function drawCenteredTexts(
  skia: SkiaApi,
  canvas: SkCanvas,
  texts: readonly (Point & { text: string })[],
  { typeface, fontSize, color }: TextStyle,
): void {
  const font = skia.Font(typeface, fontSize);
  const paint = createFillPaint(skia, color);
  // A capital is about as wide as a digit.
  const halfCharacterWidth = (DIGIT_WIDTH_EM * fontSize) / 2;
  const baselineOffset = HALF_DIGIT_HEIGHT_EM * fontSize;
  for (const { x, y, text } of texts) {
    canvas.drawText(text, x - text.length * halfCharacterWidth, y + baselineOffset, paint, font);
  }
}
