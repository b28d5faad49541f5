import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from '../common/Touchable';
import { SHEET_HANDLE_HEIGHT, type SheetSize } from './instrumentLayout';
import { getSidePadding, usePane } from './pane';
import { SheetScrollArea, SheetScrollContext } from './SheetScrollArea';
import { useSheetDrag } from './useSheetDrag';

/** The part of the handle's touch area that lies above the sheet. */
const HANDLE_OVERHANG = MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT;
/** A mouse pan activates only inside its view, which a fast drag would leave in its first move. */
const DRAG_MARGIN = 120;

interface InstrumentSheetProps {
  size: SheetSize;
  /** A side panel has the same elements as a sheet, so rotation keeps the state of `children`. */
  isSidePanel: boolean;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  isScrollable: boolean;
  scrollRef: Ref<ScrollView> | undefined;
  onScrollOffsetChange: ((offsetY: number) => void) | undefined;
  onContentHeightChange: ((height: number) => void) | undefined;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The sheet of an `InstrumentScreen`. */
export function InstrumentSheet({
  size: { width, restingHeight, expandedHeight },
  isSidePanel,
  isExpanded,
  onExpandedChange,
  isScrollable,
  scrollRef,
  onScrollOffsetChange,
  onContentHeightChange,
  header,
  footer,
  children,
}: InstrumentSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { insets } = usePane();
  const [isScrolledToTop, setIsScrolledToTop] = useState(true);
  const travelHeight = expandedHeight - restingHeight;
  const isContentDraggable = travelHeight > 0 && (!isExpanded || isScrolledToTop);
  const { expansion, handleGesture, contentGesture, scrollGesture } = useSheetDrag({
    travelHeight,
    isExpanded,
    isContentDraggable,
    onExpandedChange,
  });
  const heightStyle = useAnimatedStyle(() => ({
    height: restingHeight + expansion.get() * travelHeight,
  }));

  function handleScroll(offsetY: number) {
    setIsScrolledToTop(offsetY <= 0);
    onScrollOffsetChange?.(offsetY);
  }

  function toggleSheet() {
    // A mouse drag of the handle ends with a click, which must not reverse the drag.
    if (Number.isInteger(expansion.get())) onExpandedChange(!isExpanded);
  }

  return (
    <Animated.View
      style={[
        styles.sheet,
        isSidePanel ? [styles.sidePanel, { paddingTop: insets.top + SPACING.md }] : styles.rounded,
        { width },
        heightStyle,
      ]}
    >
      <GestureDetector gesture={handleGesture}>
        <View collapsable={false} style={styles.dragBounds}>
          <View style={[styles.dragSurface, getSidePadding(insets)]}>
            {!isSidePanel && (
              <View style={styles.handleRow}>
                {travelHeight > 0 && (
                  <Touchable
                    aria-label={t(isExpanded ? 'collapseSheet' : 'expandSheet')}
                    aria-expanded={isExpanded}
                    onPress={toggleSheet}
                    style={[layout.centered, styles.handleButton]}
                  >
                    <View style={styles.handle} />
                  </Touchable>
                )}
              </View>
            )}
            {header}
          </View>
        </View>
      </GestureDetector>
      <View style={[layout.fill, getSidePadding(insets)]}>
        <SheetScrollContext value={{ contentGesture, scrollGesture, onOffsetChange: handleScroll }}>
          {isScrollable ? (
            <SheetScrollArea>
              {scrollProps => (
                <ScrollView
                  {...scrollProps}
                  ref={scrollRef}
                  onContentSizeChange={(_width, height) => onContentHeightChange?.(height)}
                >
                  {children}
                </ScrollView>
              )}
            </SheetScrollArea>
          ) : (
            children
          )}
        </SheetScrollContext>
      </View>
      {footer}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The sheet shrinks to the space that the keyboard leaves.
  sheet: { flexShrink: 1, backgroundColor: colors.page },
  rounded: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -4px 16px rgba(0, 0, 0, 0.12)`,
  },
  sidePanel: { borderStartWidth: 1, borderColor: colors.border },
  dragBounds: {
    marginVertical: -DRAG_MARGIN,
    paddingVertical: DRAG_MARGIN,
    pointerEvents: 'box-none',
  },
  // On Android, Gesture Handler ignores touches on a view that has no background.
  dragSurface: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.page,
  },
  handleRow: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center' },
  handleButton: {
    width: 64,
    height: MIN_TOUCH_SIZE,
    marginTop: -HANDLE_OVERHANG,
    paddingTop: HANDLE_OVERHANG,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
    opacity: 0.5,
  },
}));
