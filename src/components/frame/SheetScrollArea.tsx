import { createContext, use, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../styles/layout';
import { getSheetScrollProps } from './sheet';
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

/** The scrolling part of a `DraggableSheet`. A drag raises the sheet before the content scrolls. */
export function SheetScrollArea({ children: renderScrollView }: SheetScrollAreaProps) {
  const sheet = use(SheetScrollContext);
  if (!sheet) throw new Error('SheetScrollArea must be rendered inside a DraggableSheet');
  return (
    <GestureDetector gesture={sheet.contentGesture}>
      <View collapsable={false} style={layout.grow}>
        <GestureDetector gesture={sheet.scrollGesture}>
          {renderScrollView(getSheetScrollProps(sheet.onOffsetChange))}
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}
