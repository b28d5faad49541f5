import type {
  SkPaint,
  SkParagraph,
  SkPath,
  SkRRect,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import type { Point } from '../../domain/map/mercator';
import type { Rect, Size } from '../../domain/map/viewport';
import { RIGHT_TO_LEFT_MARK } from '../../domain/text/isolateLatinRuns';
import type { MapPalette } from '../../styles/mapColors';
import { FONT_FAMILIES } from '../../styles/typography';
import type { LabelKind, MapLabel } from './mapLabel';

interface LabelStyle {
  fonts: SkTypefaceFontProvider;
  fontSize: number;
  palette: MapPalette;
}

/** A label's shapes and texts, relative to its top left corner. */
export interface LabelSprite extends Size {
  boxes: { shape: SkRRect; paint: SkPaint }[];
  icon?: Point & { path: SkPath; paint: SkPaint };
  texts: (Point & { paragraph: SkParagraph })[];
}

type Weight = 'regular' | 'semibold';

const TEXT_STYLES: Record<
  Exclude<LabelKind, 'card'>,
  { color: keyof MapPalette; weight: Weight }
> = {
  port: { color: 'label', weight: 'semibold' },
  marker: { color: 'label', weight: 'semibold' },
  island: { color: 'landLabel', weight: 'semibold' },
  land: { color: 'landLabel', weight: 'regular' },
  water: { color: 'waterLabel', weight: 'regular' },
  parallel: { color: 'waterLabel', weight: 'regular' },
  meridian: { color: 'waterLabel', weight: 'regular' },
};
const HALO_WIDTH = 2.5;
const HALO_OPACITY = 0.75;
const MAX_TEXT_WIDTH = 200;
const CARD_PADDING = { x: 5, y: 2 };
const CARD_RADIUS = 7;
const CARD_BORDER_OPACITY = 0.2;
/** As a multiple of the font size. */
const CARD_LINE_HEIGHT = 1.3;
const ICON_WIDTH = 16;
const ICON_STROKE_WIDTH = 1.3;
/** Centred on y = 0. */
const ICON_PATHS = {
  wind: 'M0 -2.5H5a1.6 1.6 0 1 0 -1.5 -2.1M0 0H10a1.8 1.8 0 1 0 -1.7 -2.4M0 2.5H7a1.6 1.6 0 1 1 -1.5 2.1',
  waves: 'M0 -2q1.5 -2.5 3 0t3 0t3 0t3 0M0 2.5q1.5 -2.5 3 0t3 0t3 0t3 0',
};
const MAX_CACHED_SPRITE_COUNT = 300;
const ARABIC_LETTER = /[\u0621-\u064a]/;

function createBox(rect: Rect, paint: SkPaint) {
  return { shape: { rect, rx: CARD_RADIUS, ry: CARD_RADIUS }, paint };
}

/** Returns a function that lays out a label, and reuses the result for an equal one. */
export function createSpriteFactory(skia: SkiaApi, { fonts, fontSize, palette }: LabelStyle) {
  const spritesByKey = new Map<string, LabelSprite>();
  const haloPaint = createStrokePaint(skia, palette.halo, HALO_WIDTH);
  haloPaint.setAlphaf(HALO_OPACITY);
  const borderPaint = createStrokePaint(skia, palette.label, 1);
  borderPaint.setAlphaf(CARD_BORDER_OPACITY);

  // Unlike `drawText`, a paragraph joins and orders Arabic letters.
  function layOutText(text: string, weight: Weight, paint: SkPaint): SkParagraph {
    const builder = skia.ParagraphBuilder.Make({}, fonts);
    builder.pushStyle({ fontFamilies: [FONT_FAMILIES[weight]], fontSize }, paint);
    // The mark puts a leading number on the right of its Arabic unit.
    builder.addText(
      ARABIC_LETTER.test(text) ? RIGHT_TO_LEFT_MARK + text + RIGHT_TO_LEFT_MARK : text,
    );
    const paragraph = builder.build();
    paragraph.layout(MAX_TEXT_WIDTH);
    return paragraph;
  }

  function createTextSprite(text: string, kind: keyof typeof TEXT_STYLES): LabelSprite {
    const { color, weight } = TEXT_STYLES[kind];
    const fill = layOutText(text, weight, createFillPaint(skia, palette[color] ?? palette.label));
    const paragraphs = kind === 'land' ? [fill] : [layOutText(text, weight, haloPaint), fill];
    return {
      width: fill.getLongestLine(),
      height: fill.getHeight(),
      boxes: [],
      texts: paragraphs.map(paragraph => ({ paragraph, x: 0, y: 0 })),
    };
  }

  function createCardSprite({ text, detail, badge }: MapLabel): LabelSprite {
    const textPaint = createFillPaint(skia, palette.label);
    const lines = [
      ...(text ? [layOutText(text, 'semibold', textPaint)] : []),
      ...(detail ? [layOutText(detail, 'regular', textPaint)] : []),
    ];
    const badgeLine =
      badge && layOutText(badge.text, 'semibold', createFillPaint(skia, badge.textColor));
    const lineHeight = CARD_LINE_HEIGHT * fontSize;
    const iconWidth = badge?.icon ? ICON_WIDTH : 0;
    const badgeWidth = iconWidth + (badgeLine?.getLongestLine() ?? 0);
    const width =
      Math.max(badgeWidth, ...lines.map(line => line.getLongestLine())) + 2 * CARD_PADDING.x;
    const badgeX = (width - badgeWidth) / 2;
    const badgeY = lines.length > 0 ? lines.length * lineHeight + 2 * CARD_PADDING.y : 0;
    const height = badgeY + (badge ? lineHeight + 2 * CARD_PADDING.y : 0);
    const centerLine = (paragraph: SkParagraph, top: number) => ({
      paragraph,
      x: (width - paragraph.getLongestLine()) / 2,
      y: top + CARD_PADDING.y + (lineHeight - paragraph.getHeight()) / 2,
    });

    const rect = { x: 0, y: 0, width, height };
    const boxes = [
      createBox(rect, createFillPaint(skia, palette.halo)),
      createBox(rect, borderPaint),
    ];
    const texts = lines.map((line, index) => centerLine(line, index * lineHeight));
    if (badge && badgeLine) {
      boxes.push(
        createBox(
          { ...rect, y: badgeY, height: height - badgeY },
          createFillPaint(skia, badge.color),
        ),
      );
      texts.push({ ...centerLine(badgeLine, badgeY), x: badgeX + iconWidth });
    }
    const iconPath = badge?.icon && skia.Path.MakeFromSVGString(ICON_PATHS[badge.icon]);
    if (!badge || !iconPath) return { width, height, boxes, texts };
    const iconPaint = createStrokePaint(skia, badge.textColor, ICON_STROKE_WIDTH);
    const icon = { x: badgeX, y: (badgeY + height) / 2, path: iconPath, paint: iconPaint };
    return { width, height, boxes, texts, icon };
  }

  return (label: MapLabel): LabelSprite => {
    const { kind = 'port', text, detail, badge } = label;
    const key = JSON.stringify([kind, text, detail, badge]);
    const sprite =
      spritesByKey.get(key) ??
      (kind === 'card' ? createCardSprite(label) : createTextSprite(text, kind));
    if (spritesByKey.size >= MAX_CACHED_SPRITE_COUNT) spritesByKey.clear();
    spritesByKey.set(key, sprite);
    return sprite;
  };
}

export type SpriteFactory = ReturnType<typeof createSpriteFactory>;
