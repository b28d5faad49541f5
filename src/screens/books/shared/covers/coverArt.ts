import type { BookId } from '../../../../domain/books/book';
import {
  COVER_PALETTES,
  NIGHT_COVER_PALETTE,
  type CoverPalette,
} from '../../../../styles/bookCoverColors';
import { useTheme } from '../../../../styles/theme';

/** The picture is drawn below y = 66, which leaves the top of the canvas to the title. */
export const COVER_WIDTH = 150;
export const COVER_HEIGHT = 200;
export const SPINE_WIDTH = 7;
export const FACE_WIDTH = COVER_WIDTH - SPINE_WIDTH;

export interface CoverArtProps {
  palette: CoverPalette;
}

export function useCoverPalette(bookId: BookId): CoverPalette {
  return useTheme().name === 'night' ? NIGHT_COVER_PALETTE : COVER_PALETTES[bookId];
}
