import { useRef, useState } from 'react';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from '../common/Touchable';
import { SHEET_HANDLE_HEIGHT } from './instrumentLayout';
import { getSidePadding, usePane } from './pane';
import { IsSheetAtRestContext, useSheetSurface, type SheetProps } from './sheet';
import { SheetScrollArea, SheetScrollContext } from './SheetScrollArea';
import { useSheetDrag } from './useSheetDrag';

/** The part of the handle's touch area that lies above the sheet. */
const HANDLE_OVERHANG = MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT;
/** A mouse pan activates only inside its view, which a fast drag would leave in its first move. */
const DRAG_MARGIN = 120;
const MAX_TAP_DISTANCE = 16;

interface DraggableSheetProps extends SheetProps {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onContentSizeChange(width: number, height: number): void;
}

/** The sheet of an `InstrumentScreen`. */
export function DraggableSheet({
  width,
  restingHeight,
  expandedHeight,
  isSidePanel,
  isFitted,
  isExpanded,
  onExpandedChange,
  isScrollable,
  scrollRef,
  onScrollOffsetChange,
  onContentSizeChange,
  header,
  footer,
  children,
}: DraggableSheetProps) {
  const surfaceStyle = useSheetSurface(isSidePanel);
  const styles = useStyles();
  const { t } = useTranslation();
  const { insets } = usePane();
  const [isScrolledToTop, setIsScrolledToTop] = useState(true);
  const touchStartYRef = useRef(NaN);
  const travelHeight = expandedHeight - restingHeight;
  const isContentDraggable = travelHeight > 0 && (!isExpanded || isScrolledToTop);
  const { expansion, isLifted, handleGesture, contentGesture, scrollGesture } = useSheetDrag({
    travelHeight,
    isExpanded,
    isContentDraggable,
    onExpandedChange,
  });
  const hasAutoHeight = isFitted || isSidePanel;
  const heightStyle = useAnimatedStyle(() => {
    const maxHeight = restingHeight + expansion.get() * travelHeight;
    return { height: hasAutoHeight ? 'auto' : maxHeight, maxHeight };
  });

  function handleScroll(offsetY: number) {
    setIsScrolledToTop(offsetY <= 0);
    onScrollOffsetChange?.(offsetY);
  }

  function recordTouchStart({ nativeEvent }: GestureResponderEvent) {
    touchStartYRef.current = nativeEvent.pageY;
    return false;
  }

  function toggleSheet(event?: GestureResponderEvent) {
    // A mouse drag of the handle ends with a click, which must not reverse the drag.
    const endY = event?.nativeEvent.pageY;
    if (endY && Math.abs(endY - touchStartYRef.current) > MAX_TAP_DISTANCE) return;
    onExpandedChange(!isExpanded);
  }

  return (
    <Animated.View style={[surfaceStyle, { width }, heightStyle]}>
      <GestureDetector gesture={handleGesture}>
        <View collapsable={false} style={styles.dragBounds}>
          <View style={[styles.dragSurface, getSidePadding(insets)]}>
            {!isSidePanel && (
              <View onStartShouldSetResponderCapture={recordTouchStart} style={styles.handleRow}>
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
      <View style={[layout.grow, getSidePadding(insets)]}>
        <SheetScrollContext value={{ contentGesture, scrollGesture, onOffsetChange: handleScroll }}>
          <IsSheetAtRestContext value={!isSidePanel && !isLifted && isScrolledToTop}>
            {isScrollable ? (
              <SheetScrollArea>
                {scrollProps => (
                  <ScrollView
                    {...scrollProps}
                    ref={scrollRef}
                    onContentSizeChange={onContentSizeChange}
                  >
                    {children}
                  </ScrollView>
                )}
              </SheetScrollArea>
            ) : (
              children
            )}
          </IsSheetAtRestContext>
        </SheetScrollContext>
      </View>
      {footer}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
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
