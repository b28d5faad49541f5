import { use, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '../../domain/map/viewport';
import { createObservable } from '../../domain/observable';
import { useObservedValue } from '../common/useObservable';
import { computeInstrumentLayout, type InstrumentLayoutInput } from './instrumentLayout';
import { ScreenOffsetContext } from './KeyboardAvoidingScreen';
import { usePane } from './pane';

type MeasuredPart = 'height' | 'footerHeight' | 'sheetHeaderHeight' | 'contentHeight';
type Measurements = Partial<Record<MeasuredPart, number>>;
type LayoutOptions = Omit<InstrumentLayoutInput, MeasuredPart | 'width' | 'safeInsets'>;

/** Starts from the expected heights, so that a measurement renders only if it changes the layout. */
export function useInstrumentLayout(options: LayoutOptions) {
  const { width, insets: safeInsets } = usePane();
  const height = useWindowDimensions().height - use(ScreenOffsetContext);
  const [measurements] = useState(() => createObservable<Measurements>({}));
  const expected = { ...options, width, height, safeInsets, footerHeight: safeInsets.bottom };
  const computeLayout = (measured: Measurements) =>
    computeInstrumentLayout({ ...expected, ...measured });

  const { picture, sheet } = computeLayout({});
  const pictureHeight = useObservedValue(
    measurements,
    measured => computeLayout(measured).picture.height,
  );
  const restingHeight = useObservedValue(
    measurements,
    measured => computeLayout(measured).sheet.restingHeight,
  );
  const expandedHeight = useObservedValue(
    measurements,
    measured => computeLayout(measured).sheet.expandedHeight,
  );

  function recordSize(part: MeasuredPart, size: Size) {
    // A screen that is covered by another can report an empty box.
    if (size.width > 0) measurements.set({ ...measurements.get(), [part]: size.height });
  }

  return {
    picture: { ...picture, height: pictureHeight },
    sheet: { ...sheet, restingHeight, expandedHeight },
    recordSize,
  };
}
