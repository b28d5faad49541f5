import type { ComponentType } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import type { BookId } from '../../../../domain/books/book';
import {
  COVER_HEIGHT,
  FACE_WIDTH,
  SPINE_WIDTH,
  useCoverPalette,
  type CoverArtProps,
} from './coverArt';
import { CompassRoseArt, HelmArt, RadarArt, SextantArt } from './instrumentArt';
import { DepressionArt, FogChannelArt, LoadLineArt, TurningCircleArt } from './seaArt';

const COVER_ART: Record<BookId, ComponentType<CoverArtProps>> = {
  handbook: HelmArt,
  charts: CompassRoseArt,
  celestial: SextantArt,
  bridge: RadarArt,
  handling: TurningCircleArt,
  regulations: LoadLineArt,
  weather: DepressionArt,
  pilotage: FogChannelArt,
};

/** A cover without its spine and title. The app shows it as a `Thumbnail`. */
export function CoverPicture({ bookId }: { bookId: BookId }) {
  const palette = useCoverPalette(bookId);
  const CoverArt = COVER_ART[bookId];
  return (
    <Svg viewBox={`0 0 ${FACE_WIDTH} ${COVER_HEIGHT}`}>
      <Rect width={FACE_WIDTH} height={COVER_HEIGHT} fill={palette.ground} />
      <G transform={`translate(${-SPINE_WIDTH} 0)`}>
        <CoverArt palette={palette} />
      </G>
    </Svg>
  );
}
