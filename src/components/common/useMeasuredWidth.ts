import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that takes `onLayout`. It is 0 until the first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A screen that is covered by another can report a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return { width, onLayout };
}
