import { TEXT_VARIANTS, type FontWeight } from '../../styles/typography';

export const LABEL_LINE_SPACING = 1.4;
const DEFAULT_WRAP_WIDTH = 110;
/** In ems. It is the width of a digit, which exceeds the mean of Latin and Arabic letters. */
const CHARACTER_WIDTH = 0.6;
const SCALE_STEP = 0.1;

/** Text centred on `x` and `y`. All sizes are in canvas units. */
export interface DiagramLabel {
  x: number;
  y: number;
  text: string;
  color: string;
  /** The width at which the text wraps. */
  width?: number;
  fontSize?: number;
  weight?: FontWeight;
  /** Clockwise, for text along a line. */
  rotationDeg?: number;
  /** For an axis tick: it is left out where enlarged text has no room for it. */
  isOptional?: boolean;
}

export type SizedLabel = DiagramLabel & { width: number; fontSize: number };

interface Size {
  width: number;
  height: number;
}

function scaleLabel(label: DiagramLabel, scale: number): SizedLabel {
  const { width = DEFAULT_WRAP_WIDTH, fontSize = TEXT_VARIANTS.micro.fontSize } = label;
  return { ...label, width: width * scale, fontSize: fontSize * scale };
}

function estimateLineWidths({ text, fontSize }: SizedLabel): number[] {
  return text.split('\n').map(line => line.length * fontSize * CHARACTER_WIDTH);
}

export function estimateLineCount(label: SizedLabel): number {
  return estimateLineWidths(label).reduce((sum, width) => sum + Math.ceil(width / label.width), 0);
}

/** Estimates the box of the glyphs, because native text cannot be measured before it is drawn. */
export function estimateTextSize(label: SizedLabel): Size {
  return {
    width: Math.min(label.width, Math.max(...estimateLineWidths(label))),
    height: label.fontSize * (1 + (Math.max(1, estimateLineCount(label)) - 1) * LABEL_LINE_SPACING),
  };
}

function moveIntoCanvas(label: SizedLabel, canvas: Size): SizedLabel {
  const wrappedLabel = { ...label, width: Math.min(label.width, canvas.width) };
  const { width, height } = estimateTextSize(wrappedLabel);
  return {
    ...wrappedLabel,
    x: Math.max(width / 2, Math.min(label.x, canvas.width - width / 2)),
    y: Math.max(height / 2, Math.min(label.y, canvas.height - height / 2)),
  };
}

export function areLabelsOverlapping(first: SizedLabel, second: SizedLabel): boolean {
  const [firstSize, secondSize] = [estimateTextSize(first), estimateTextSize(second)];
  return (
    Math.abs(first.x - second.x) < (firstSize.width + secondSize.width) / 2 &&
    Math.abs(first.y - second.y) < (firstSize.height + secondSize.height) / 2
  );
}

/** Returns null if, at `scale`, a required label is cut off or meets one that it cleared at 1. */
function enlargeLabels(labels: readonly DiagramLabel[], canvas: Size, scale: number) {
  const keptPairs: { original: SizedLabel; enlarged: SizedLabel }[] = [];
  for (const label of labels) {
    const original = scaleLabel(label, 1);
    const enlarged = moveIntoCanvas(scaleLabel(label, scale), canvas);
    const fitsCanvas =
      estimateTextSize(enlarged).height <= canvas.height &&
      keptPairs.every(
        kept =>
          !areLabelsOverlapping(kept.enlarged, enlarged) ||
          areLabelsOverlapping(kept.original, original),
      );
    if (fitsCanvas) keptPairs.push({ original, enlarged });
    else if (!label.isOptional) return null;
  }
  return keptPairs.map(pair => pair.enlarged);
}

/** Enlarges all labels by `textScale`, or by the most that keeps them apart and inside `canvas`. */
export function layOutLabels(
  labels: readonly DiagramLabel[],
  canvas: Size,
  textScale: number,
): SizedLabel[] {
  const requiredFirst = [
    ...labels.filter(label => !label.isOptional),
    ...labels.filter(label => label.isOptional),
  ];
  for (let scale = textScale; scale > 1; scale -= SCALE_STEP) {
    const enlargedLabels = enlargeLabels(requiredFirst, canvas, scale);
    if (enlargedLabels) return enlargedLabels;
  }
  return labels.map(label => scaleLabel(label, 1));
}
