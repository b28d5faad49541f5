import { createContext, use } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, MIN_TALL_WINDOW_HEIGHT, MIN_WIDE_WINDOW_WIDTH } from '../../styles/metrics';

/** A small phone in landscape has no rail, but has room for two columns from this width. */
const MIN_TWO_COLUMN_WIDTH = 560;

/** The part of the window that one screen fills. */
export interface Pane {
  /** `list` and `detail` are the two sides of a `ListDetailLayout`. */
  role: 'single' | 'list' | 'detail';
  width: number;
  /** The safe-area insets that fall inside the pane. `left` and `right` are physical sides. */
  insets: EdgeInsets;
  isUnderStatusBar: boolean;
  /** False beside the rail and on a full-screen route. */
  canShowTabBar: boolean;
}

export const PaneContext = createContext<Pane | null>(null);

export function usePane(): Pane {
  const pane = use(PaneContext);
  if (!pane) throw new Error('usePane was called outside a route');
  return pane;
}

export function useWindowClass(): { isWide: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= MIN_WIDE_WINDOW_WIDTH, isShort: height < MIN_TALL_WINDOW_HEIGHT };
}

export function getPhysicalSide(side: 'start' | 'end', isRtl: boolean): 'left' | 'right' {
  return (side === 'start') === isRtl ? 'right' : 'left';
}

export function getSidePadding({ left, right }: EdgeInsets): ViewStyle {
  return { paddingLeft: left, paddingRight: right };
}

/** Tells whether a screen's picture stands beside its text, and not above it. */
export function useHasTwoColumns(): boolean {
  const { isWide, isShort } = useWindowClass();
  const { role, width } = usePane();
  return role === 'single' && (isWide || (isShort && width >= MIN_TWO_COLUMN_WIDTH));
}

/** Tells whether an `InstrumentScreen` has its sheet beside the picture. */
export function useHasSidePanel(): boolean {
  const { width, height } = useWindowDimensions();
  return useHasTwoColumns() && width > height;
}

/** Returns the height that a floating header covers, with the status bar. */
export function useHeaderInset(): number {
  return usePane().insets.top + HEADER_HEIGHT;
}
