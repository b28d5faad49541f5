import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasTwoColumns } from '../../../components/frame/pane';
import { TabletTextScope, useIsTablet } from '../../../components/quiz/TabletTextScope';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

const PICTURE_WIDTH_PER_WINDOW_HEIGHT = 0.55;
/** Below this, a diagram's labels are illegible. */
const MIN_PICTURE_WIDTH = 290;

/** A card's picture above its text or, on a phone in landscape, beside it. */
export function CardLayout({ picture, children }: { picture: ReactNode; children: ReactNode }) {
  const isWide = useHasTwoColumns();
  const isRow = !useIsTablet() && isWide;
  const maxWidth = Math.max(
    MIN_PICTURE_WIDTH,
    useWindowDimensions().height * PICTURE_WIDTH_PER_WINDOW_HEIGHT,
  );
  return (
    <View style={[styles.spaced, isRow && styles.row]}>
      {Boolean(picture) && (
        <View style={[styles.picture, !isRow && styles.centered, { maxWidth }]}>{picture}</View>
      )}
      <View style={isRow ? [layout.fill, layout.tightColumn, styles.centered] : styles.spaced}>
        <TabletTextScope>{children}</TabletTextScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  picture: { width: '100%' },
  centered: { alignSelf: 'center' },
});
