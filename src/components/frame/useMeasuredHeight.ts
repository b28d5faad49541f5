import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is undefined until the first layout, and its `onLayout`. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState<number>();

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another can report an empty box.
    if (layout.width > 0) setHeight(layout.height);
  }

  return [height, onLayout] as const;
}
