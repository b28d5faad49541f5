import { createContext, use, type ReactNode, type Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { SheetSize } from './instrumentLayout';
import { usePane } from './pane';

export interface SheetProps extends SheetSize {
  /** A side panel has the same elements as a sheet, so rotation keeps the state of `children`. */
  isSidePanel: boolean;
  isFitted: boolean;
  isScrollable: boolean;
  scrollRef: Ref<ScrollView> | undefined;
  onScrollOffsetChange: ((offsetY: number) => void) | undefined;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export const IsSheetAtRestContext = createContext(false);

/**
 * Tells a sheet's content that only its top is in view: the sheet is low, still and not scrolled.
 * That top must overflow the sheet, so that the focus of a keyboard or a screen reader scrolls it.
 */
export function useIsSheetAtRest(): boolean {
  return use(IsSheetAtRestContext);
}

export function getSheetScrollProps(onOffsetChange?: (offsetY: number) => void): ScrollViewProps {
  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => onOffsetChange?.(nativeEvent.contentOffset.y),
    contentContainerStyle: [layout.contentWidth, scrollStyles.content],
  };
}

/** Returns the style of a sheet's outermost view, without its size. */
export function useSheetSurface(isSidePanel: boolean) {
  const styles = useStyles();
  const paddingTop = usePane().insets.top + SPACING.md;
  return [styles.sheet, isSidePanel ? [styles.sidePanel, { paddingTop }] : styles.rounded];
}

const scrollStyles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

const useStyles = createThemedStyles(colors => ({
  // The sheet shrinks to the space that the keyboard leaves.
  sheet: { flexShrink: 1, backgroundColor: colors.page },
  rounded: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -4px 16px rgba(0, 0, 0, 0.12)`,
  },
  sidePanel: { borderStartWidth: 1, borderColor: colors.border },
}));
