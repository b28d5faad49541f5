import { Circle, G, Path, Rect } from 'react-native-svg';
import { buildSoundTimeline, type SoundKind } from '../../domain/sounds/soundPattern';
import { PATTERN_COLORS } from '../../styles/soundColors';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';

const WIDTH = 172;
const MAX_PATTERN_WIDTH = 148;
const SYMBOL_GAP = 6;
const BAR_HEIGHT = 14;

const SYMBOL_WIDTHS: Record<SoundKind, number> = {
  short: 14,
  rapid: 14,
  dot: 14,
  dash: 34,
  horn: 38,
  prolonged: 54,
  continuous: MAX_PATTERN_WIDTH,
  stroke: 5,
  bell: 42,
  gong: 34,
  gun: 42,
};

const BELL_PATH =
  'M-2 -16h4v3c6 1 8 6 8 12c0 5 2 8 5 11h-30c3 -3 5 -6 5 -11c0 -6 2 -11 8 -12ZM-4 12h8a4 4 0 0 1 -8 0Z';
const BELL_VIBRATION_PATH = 'M-14 -13q-5 5 -5 13M14 -13q5 5 5 13';
const EXPLOSION_PATH =
  'M0 -21L4 -9L15 -15L10 -4L21 0L10 4L15 15L4 9L0 21L-4 9L-15 15L-10 4L-21 0L-10 -4L-15 -15L-4 -9Z';

/** Centred on the origin. */
function SoundSymbol({ kind, color }: { kind: SoundKind; color: string }) {
  const outline = { fill: 'none', stroke: color, strokeWidth: 3, strokeLinecap: 'round' } as const;
  switch (kind) {
    case 'gun':
      return <Path d={EXPLOSION_PATH} fill={color} />;
    case 'bell':
      return (
        <>
          <Path d={BELL_PATH} fill={color} />
          <Path d={BELL_VIBRATION_PATH} {...outline} />
        </>
      );
    case 'gong':
      return (
        <>
          <Circle r={15} {...outline} />
          <Circle r={10} {...outline} strokeWidth={1} />
          <Circle r={5} fill={color} />
        </>
      );
    default: {
      const width = SYMBOL_WIDTHS[kind];
      const height = kind === 'stroke' ? 2 * BAR_HEIGHT : BAR_HEIGHT;
      const radius = Math.min(width, height) / 2;
      return (
        <Rect
          x={-width / 2}
          y={-height / 2}
          width={width}
          height={height}
          rx={radius}
          fill={color}
        />
      );
    }
  }
}

/** A decorative picture of a pattern in conventional symbols, not to a time scale. */
export function PatternPicture({ pattern, height = 78 }: { pattern: string; height?: number }) {
  const { background, foreground } = PATTERN_COLORS[useTheme().name];
  let patternWidth = -SYMBOL_GAP;
  const symbols = buildSoundTimeline(pattern).events.map(({ kind }) => {
    patternWidth += SYMBOL_GAP + SYMBOL_WIDTHS[kind];
    return { kind, centerX: patternWidth - SYMBOL_WIDTHS[kind] / 2 };
  });
  const scale = Math.min(1, MAX_PATTERN_WIDTH / patternWidth);
  const left = (WIDTH - patternWidth * scale) / 2;
  return (
    <Diagram width={WIDTH} height={height} style={{ backgroundColor: background }}>
      {symbols.map(({ kind, centerX }) => (
        <G
          key={centerX}
          transform={`translate(${left + centerX * scale} ${height / 2}) scale(${scale})`}
        >
          <SoundSymbol kind={kind} color={foreground} />
        </G>
      ))}
    </Diagram>
  );
}
