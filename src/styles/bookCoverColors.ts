import type { BookId } from '../domain/books/book';

export interface CoverPalette {
  ground: string;
  /** Darker than the ground: the sea, the spine and shadows. */
  shade: string;
  line: string;
  /** The title, and the brightest parts of the picture. */
  paper: string;
  accent: string;
}

const paper = '#FFF8EA';

export const COVER_PALETTES: Record<BookId, CoverPalette> = {
  handbook: { ground: '#1457A6', shade: '#0B2F5E', line: '#8FC1F2', paper, accent: '#FFC24B' },
  charts: { ground: '#0E6B70', shade: '#08454A', line: '#7CCBC8', paper, accent: '#F2D48F' },
  celestial: { ground: '#2B2668', shade: '#15123D', line: '#9D97E6', paper, accent: '#F7C65C' },
  bridge: { ground: '#17382F', shade: '#091D18', line: '#3F9B75', paper, accent: '#7CF2A9' },
  handling: { ground: '#B2421C', shade: '#7A2A10', line: '#F5AE8A', paper, accent: '#FFD166' },
  regulations: { ground: '#741E35', shade: '#47101F', line: '#D98DA0', paper, accent: '#F2C879' },
  weather: { ground: '#23739A', shade: '#124763', line: '#9AD4EC', paper, accent: '#FFB36B' },
  pilotage: { ground: '#4A5868', shade: '#2A3440', line: '#B4C2D1', paper, accent: '#FFD24D' },
};

/** Every cover takes this palette in the night theme, to keep night vision. */
export const NIGHT_COVER_PALETTE: CoverPalette = {
  ground: '#2A0907',
  shade: '#120302',
  line: '#9C2E25',
  paper: '#FF5A4D',
  accent: '#D8432F',
};
