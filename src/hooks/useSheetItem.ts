import { useState } from 'react';

/** Holds the item that a sheet shows. The item stays set while the sheet slides away. */
export function useSheetItem<Item>(initialItem?: Item) {
  const [state, setState] = useState({ item: initialItem, isVisible: initialItem !== undefined });
  return {
    ...state,
    open: (item: Item) => setState({ item, isVisible: true }),
    close: () => setState({ ...state, isVisible: false }),
  };
}
