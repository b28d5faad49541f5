import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import type { useSheetDrag } from './useSheetDrag';

type SheetGestures = Pick<ReturnType<typeof useSheetDrag>, 'contentGesture' | 'scrollGesture'>;

interface SheetScrollState extends SheetGestures {
  onOffsetChange(offsetY: number): void;
}

export const SheetScrollContext = createContext<SheetScrollState | null>(null);

interface SheetScrollAreaProps {
  /** Returns a scroll view or a virtualized list that has `scrollProps`. */
  children(scrollProps: ScrollViewProps): ReactNode;
}

/** The scrolling part of an `InstrumentSheet`. A drag raises the sheet before the content scrolls. */
export function SheetScrollArea({ children: renderScrollView }: SheetScrollAreaProps) {
  const sheet = use(SheetScrollContext);
  if (!sheet) throw new Error('SheetScrollArea must be rendered inside an InstrumentSheet');
  return (
    <GestureDetector gesture={sheet.contentGesture}>
      <View collapsable={false} style={layout.fill}>
        <GestureDetector gesture={sheet.scrollGesture}>
          {renderScrollView({
            keyboardShouldPersistTaps: 'handled',
            scrollEventThrottle: 16,
            onScroll: ({ nativeEvent }) => sheet.onOffsetChange(nativeEvent.contentOffset.y),
            contentContainerStyle: [layout.contentWidth, styles.content],
          })}
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
