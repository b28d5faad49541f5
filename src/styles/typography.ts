export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** The font's digits all have one width. */
export const DIGIT_WIDTH_EM = 0.6;
export const HALF_DIGIT_HEIGHT_EM = 0.35;

/** The limit on the app's and the system's text size settings together. */
export const MAX_TEXT_SCALE = 2;
/** The same limit for headers, tab labels and other text that has no room to wrap. */
export const MAX_COMPACT_TEXT_SCALE = 1.25;

interface TextMetrics {
  fontSize: number;
  lineHeights: { en: number; ar: number };
  weight: FontWeight;
}

export const TEXT_VARIANTS = {
  /** An instrument's one dominant reading. */
  hero: { fontSize: 56, lineHeights: { en: 66, ar: 80 }, weight: 'bold' },
  display: { fontSize: 36, lineHeights: { en: 46, ar: 54 }, weight: 'bold' },
  title: { fontSize: 26, lineHeights: { en: 34, ar: 40 }, weight: 'bold' },
  heading: { fontSize: 19, lineHeights: { en: 26, ar: 31 }, weight: 'semibold' },
  subheading: { fontSize: 16, lineHeights: { en: 22, ar: 26 }, weight: 'semibold' },
  /** A text with blanks to fill. */
  exercise: { fontSize: 20, lineHeights: { en: 30, ar: 34 }, weight: 'regular' },
  reading: { fontSize: 17, lineHeights: { en: 27, ar: 32 }, weight: 'regular' },
  body: { fontSize: 16, lineHeights: { en: 23, ar: 27 }, weight: 'regular' },
  label: { fontSize: 14, lineHeights: { en: 20, ar: 23 }, weight: 'semibold' },
  caption: { fontSize: 13, lineHeights: { en: 18, ar: 21 }, weight: 'regular' },
  /** Tab labels and the text of diagrams. */
  micro: { fontSize: 12, lineHeights: { en: 16, ar: 18 }, weight: 'regular' },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
