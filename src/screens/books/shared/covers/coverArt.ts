import type { CoverPalette } from '../../../../styles/bookCoverColors';

/** The picture is drawn below y = 66, which leaves the top of the canvas to the title. */
export const COVER_WIDTH = 150;
export const COVER_HEIGHT = 200;

export interface CoverArtProps {
  palette: CoverPalette;
}
