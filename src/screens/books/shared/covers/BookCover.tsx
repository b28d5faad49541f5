import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { Diagram } from '../../../../components/diagrams/Diagram';
import type { Book, BookId } from '../../../../domain/books/book';
import { useLanguage } from '../../../../i18n/useLanguage';
import { COVER_PALETTES, NIGHT_COVER_PALETTE } from '../../../../styles/bookCoverColors';
import { RADIUS } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { COVER_HEIGHT, COVER_WIDTH, type CoverArtProps } from './coverArt';
import { CompassRoseArt, HelmArt, RadarArt, SextantArt } from './instrumentArt';
import { DepressionArt, FogChannelArt, LoadLineArt, TurningCircleArt } from './seaArt';

const SPINE_WIDTH = 7;
const TITLE_LABEL = { x: 76, y: 37, width: 122, fontSize: 14, weight: 'bold' } as const;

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

/** Fills the width of its parent. It is decorative, so name the book beside it. */
export function BookCover({ book, hasTitle = true }: { book: Book; hasTitle?: boolean }) {
  const { getText, isRtl } = useLanguage();
  const palette = useTheme().name === 'night' ? NIGHT_COVER_PALETTE : COVER_PALETTES[book.id];
  const CoverArt = COVER_ART[book.id];
  const titleLabel = { ...TITLE_LABEL, text: getText(book, 'title'), color: palette.paper };
  return (
    <Diagram
      width={COVER_WIDTH}
      height={COVER_HEIGHT}
      isTextSizeFixed
      labels={hasTitle ? [titleLabel] : undefined}
      style={[styles.cover, { backgroundColor: palette.ground }]}
    >
      <CoverArt palette={palette} />
      {/* An Arabic book is bound on the right. */}
      <Rect
        x={isRtl ? COVER_WIDTH - SPINE_WIDTH : 0}
        width={SPINE_WIDTH}
        height={COVER_HEIGHT}
        fill={palette.shade}
      />
    </Diagram>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADIUS.sm },
});
