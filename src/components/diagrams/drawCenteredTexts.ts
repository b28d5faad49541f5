import type { SkCanvas, SkTypeface } from '@shopify/react-native-skia';
import type { Point } from './polarGeometry';
import { createFillPaint, type SkiaApi } from './skia';

/** In ems. The font's digits all have one width, and its capitals are about as wide. */
const CHARACTER_WIDTH = 0.6;
const HALF_DIGIT_HEIGHT = 0.35;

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
  const halfCharacterWidth = (CHARACTER_WIDTH * fontSize) / 2;
  const baselineOffset = HALF_DIGIT_HEIGHT * fontSize;
  for (const { x, y, text } of texts) {
    canvas.drawText(text, x - text.length * halfCharacterWidth, y + baselineOffset, paint, font);
  }
}
