import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from '../common/Touchable';
import { SHEET_HANDLE_HEIGHT, type SheetSize } from './instrumentLayout';
import { getSidePadding, usePane } from './pane';
import { useSheetDrag } from './useSheetDrag';

const HANDLE_HIT_SLOP = { top: MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT };

interface InstrumentSheetProps {
  size: SheetSize;
  /** A side panel has the same elements as a sheet, so rotation keeps the state of `children`. */
  isSidePanel: boolean;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  isScrollable: boolean;
  scrollRef: Ref<ScrollView> | undefined;
  onContentHeightChange: ((height: number) => void) | undefined;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The sheet of an `InstrumentScreen`. A drag raises it before its content scrolls. */
export function InstrumentSheet({
  size: { width, restingHeight, expandedHeight },
  isSidePanel,
  isExpanded,
  onExpandedChange,
  isScrollable,
  scrollRef,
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
  const { expansion, handleGesture, contentGesture, scrollGesture } = useSheetDrag({
    travelHeight,
    isExpanded,
    isContentDraggable: !isExpanded || isScrolledToTop,
    onExpandedChange,
  });
  const heightStyle = useAnimatedStyle(() => ({
    height: restingHeight + expansion.get() * travelHeight,
  }));

  return (
    <Animated.View
      style={[
        styles.sheet,
        isSidePanel ? [styles.sidePanel, { paddingTop: insets.top + SPACING.md }] : styles.rounded,
        { width },
        heightStyle,
      ]}
    >
      {!isSidePanel && (
        <GestureDetector gesture={handleGesture}>
          <View style={styles.handleRow}>
            {travelHeight > 0 && (
              <Touchable
                aria-label={t(isExpanded ? 'collapseSheet' : 'expandSheet')}
                aria-expanded={isExpanded}
                hitSlop={HANDLE_HIT_SLOP}
                onPress={() => onExpandedChange(!isExpanded)}
                style={[layout.centered, styles.handleButton]}
              >
                <View style={styles.handle} />
              </Touchable>
            )}
          </View>
        </GestureDetector>
      )}
      <View style={[layout.fill, getSidePadding(insets)]}>
        {header}
        {isScrollable ? (
          <GestureDetector gesture={contentGesture}>
            <View collapsable={false} style={layout.fill}>
              <GestureDetector gesture={scrollGesture} touchAction="pan-y">
                <ScrollView
                  ref={scrollRef}
                  keyboardShouldPersistTaps="handled"
                  scrollEventThrottle={16}
                  onScroll={({ nativeEvent }) =>
                    setIsScrolledToTop(nativeEvent.contentOffset.y <= 0)
                  }
                  onContentSizeChange={(_width, height) => onContentHeightChange?.(height)}
                  contentContainerStyle={[layout.contentWidth, styles.content]}
                >
                  {children}
                </ScrollView>
              </GestureDetector>
            </View>
          </GestureDetector>
        ) : (
          children
        )}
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
  handleRow: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center' },
  handleButton: { width: 2 * MIN_TOUCH_SIZE, height: SHEET_HANDLE_HEIGHT },
  handle: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
    opacity: 0.5,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
