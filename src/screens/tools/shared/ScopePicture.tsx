import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { useMeasuredHeight } from '../../../components/frame/useMeasuredHeight';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ScopeBackdrop } from './ScopeBackdrop';

interface ScopePictureProps {
  area: PictureArea;
  readings: ReactNode;
  /** A square plot. */
  children: ReactNode;
}

/** The picture of an `InstrumentScreen`: readings, and a plot as large as fits below them. */
export function ScopePicture({ area, readings, children }: ScopePictureProps) {
  const maxSize = area.width - area.insets.left - area.insets.right;
  const [plotHeight = maxSize, measurePlot] = useMeasuredHeight();
  return (
    <>
      <ScopeBackdrop />
      <View style={[styles.uncovered, area.insets]}>
        <View style={[layout.contentWidth, styles.readings]}>{readings}</View>
        <View onLayout={measurePlot} style={[layout.fill, layout.centered]}>
          <View style={[styles.plot, { width: Math.min(maxSize, plotHeight) }]}>{children}</View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  uncovered: { position: 'absolute' },
  readings: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  // Out of the flow, so that the plot's size does not change the space that is measured for it.
  plot: { position: 'absolute' },
});
