import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import type { Book } from '../../../../domain/books/book';
import { useLanguage } from '../../../../i18n/useLanguage';
import { RADIUS } from '../../../../styles/metrics';
import { Thumbnail } from '../../../shared/Thumbnail';
import { COVER_WIDTH, FACE_WIDTH, useCoverPalette } from './coverArt';

const FONT_SIZE_PER_WIDTH = 0.114;
const LINE_SPACING = 1.4;

/** The lettering is part of the picture, so it follows the cover's width and not the text size. */
function CoverTitle({ title, color }: { title: string; color: string }) {
  const { width, onLayout } = useMeasuredWidth();
  const fontSize = width * FONT_SIZE_PER_WIDTH;
  return (
    <View onLayout={onLayout} style={styles.title}>
      {width > 0 && (
        <AppText
          allowFontScaling={false}
          weight="bold"
          isCentered
          style={{ color, fontSize, lineHeight: fontSize * LINE_SPACING }}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}

/** Fills the width of its parent. It is decorative, so name the book beside it. */
export function BookCover({ book, hasTitle = true }: { book: Book; hasTitle?: boolean }) {
  const { getText } = useLanguage();
  const palette = useCoverPalette(book.id);
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: palette.shade }]}>
      <View style={styles.face}>
        <Thumbnail kind="cover" id={book.id} />
        {hasTitle && <CoverTitle title={getText(book, 'title')} color={palette.paper} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The spine is the background that shows at the start, so an Arabic book is bound on the right.
  cover: { alignItems: 'flex-end', overflow: 'hidden', borderRadius: RADIUS.sm },
  face: { width: `${(100 * FACE_WIDTH) / COVER_WIDTH}%` },
  title: {
    position: 'absolute',
    top: 0,
    left: '7%',
    right: '7%',
    height: '37%',
    justifyContent: 'center',
  },
});
