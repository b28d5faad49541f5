import { Path, Rect } from 'react-native-svg';
import { buildSoundTimeline, type SoundKind } from '../../domain/sounds/soundPattern';
import { PATTERN_COLORS } from '../../styles/soundColors';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';

const WIDTH = 172;
const MAX_PATTERN_WIDTH = 148;
const SYMBOL_GAP = 6;
const BAR_HEIGHT = 14;

/** Both paths are relative to the symbol's centre. */
interface SoundSymbol {
  width: number;
  fillPath: string;
  strokePath?: string;
}

function defineBar(width: number, height = BAR_HEIGHT): SoundSymbol {
  const diameter = Math.min(width, height);
  const arc = `a${diameter / 2} ${diameter / 2} 0 0 1`;
  const length = Math.abs(width - height);
  const fillPath =
    width < height
      ? `m${diameter / 2} ${-length / 2}v${length}${arc} ${-diameter} 0v${-length}${arc} ${diameter} 0z`
      : `m${-length / 2} ${-diameter / 2}h${length}${arc} 0 ${diameter}h${-length}${arc} 0 ${-diameter}z`;
  return { width, fillPath };
}

const DOT = defineBar(BAR_HEIGHT);

const SYMBOLS: Record<SoundKind, SoundSymbol> = {
  short: DOT,
  rapid: DOT,
  dot: DOT,
  dash: defineBar(34),
  horn: defineBar(38),
  prolonged: defineBar(54),
  continuous: defineBar(MAX_PATTERN_WIDTH),
  stroke: defineBar(5, 2 * BAR_HEIGHT),
  bell: {
    width: 42,
    fillPath:
      'm-2 -16h4v3c6 1 8 6 8 12c0 5 2 8 5 11h-30c3 -3 5 -6 5 -11c0 -6 2 -11 8 -12zm-2 28h8a4 4 0 0 1 -8 0z',
    strokePath: 'm-14 -13q-5 5 -5 13m33 -13q5 5 5 13',
  },
  gong: {
    width: 34,
    fillPath: defineBar(12, 12).fillPath,
    strokePath: defineBar(30, 30).fillPath,
  },
  gun: {
    width: 42,
    fillPath:
      'm0 -21l4 12l11 -6l-5 11l11 4l-11 4l5 11l-11 -6l-4 12l-4 -12l-11 6l5 -11l-11 -4l11 -4l-5 -11l11 6z',
  },
};

interface PatternPictureProps {
  pattern: string;
  height?: number;
  /** Draws the background inside the `Svg`, since only that is rasterized. */
  isThumbnail?: boolean;
}

/** A decorative picture of a pattern in conventional symbols, not to a time scale. */
export function PatternPicture({ pattern, height = 78, isThumbnail }: PatternPictureProps) {
  const { background, foreground } = PATTERN_COLORS[useTheme().name];
  const symbols = buildSoundTimeline(pattern).events.map(({ kind }) => SYMBOLS[kind]);
  const patternWidth = symbols.reduce((sum, { width }) => sum + width + SYMBOL_GAP, -SYMBOL_GAP);
  // A long pattern gets a larger canvas, so its symbols are drawn smaller.
  const canvasScale = Math.max(1, patternWidth / MAX_PATTERN_WIDTH);
  const canvas = { width: WIDTH * canvasScale, height: height * canvasScale };
  let left = (canvas.width - patternWidth) / 2;
  let fillPath = '';
  let strokePath = '';
  for (const symbol of symbols) {
    const center = `M${left + symbol.width / 2} ${canvas.height / 2}`;
    fillPath += center + symbol.fillPath;
    if (symbol.strokePath) strokePath += center + symbol.strokePath;
    left += symbol.width + SYMBOL_GAP;
  }
  return (
    <Diagram {...canvas} style={{ backgroundColor: background }}>
      {isThumbnail && <Rect {...canvas} fill={background} />}
      <Path d={fillPath} fill={foreground} />
      {strokePath !== '' && (
        <Path
          d={strokePath}
          fill="none"
          stroke={foreground}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
    </Diagram>
  );
}
