import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SHEET_HANDLE_HEIGHT } from './instrumentLayout';
import { getSidePadding, usePane } from './pane';
import { getSheetScrollProps, useSheetSurface, type SheetProps } from './sheet';

/** The sheet of an `InstrumentScreen` with `isSheetFixed`. It has no gesture or animation. */
export function FixedSheet({
  width,
  restingHeight,
  isSidePanel,
  isFitted,
  isScrollable,
  scrollRef,
  onScrollOffsetChange,
  header,
  footer,
  children,
}: SheetProps) {
  const { insets } = usePane();
  const height = isFitted || isSidePanel ? 'auto' : restingHeight;
  return (
    <View style={[useSheetSurface(isSidePanel), { width, height, maxHeight: restingHeight }]}>
      <View style={[layout.grow, getSidePadding(insets), !isSidePanel && styles.belowEdge]}>
        {header}
        {isScrollable ? (
          <ScrollView {...getSheetScrollProps(onScrollOffsetChange)} ref={scrollRef}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  belowEdge: { paddingTop: SHEET_HANDLE_HEIGHT },
});
