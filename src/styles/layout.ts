import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from './metrics';

/** Flexbox arrangements that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Like `fill`, but starts from the size of its content. */
  grow: { flexGrow: 1, flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.md },
  tightColumn: { gap: SPACING.sm },
  contentWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
