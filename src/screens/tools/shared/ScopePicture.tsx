import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureRow } from '../../../components/common/FigureRow';
import { LargeFigure, type Figure } from '../../../components/common/LargeFigure';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { usePane, useWindowClass } from '../../../components/frame/pane';
import { useMeasuredHeight } from '../../../components/frame/useMeasuredHeight';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ScopeBackdrop } from './ScopeBackdrop';

/** In a narrower pane, three large figures do not fit side by side. */
const MIN_WIDTH_FOR_LARGE_FIGURES = 380;
const SIDE_READINGS_WIDTH = 164;
const MIN_REGULAR_PLOT_SIZE = 290;
/** In canvas units, which shrink with the plot. */
const LABEL_FONT_SIZES = { regularPlot: 11, smallPlot: 15 };

/** The main readings of a plot, as large as leaves room for it. */
export function ScopeFigures({ figures }: { figures: Figure[] }) {
  const { width } = usePane();
  const { isShort } = useWindowClass();
  const isTextLarge = useIsTextLarge();
  const regularSize = width >= MIN_WIDTH_FOR_LARGE_FIGURES && !isShort ? 'large' : 'medium';
  const size = isTextLarge ? 'small' : regularSize;
  if (!isShort) return <FigureRow surface="none" size={size} figures={figures} />;
  return figures.map(figure => <LargeFigure key={figure.label} {...figure} size={size} />);
}

export interface PlotFrame {
  /** The side of the square plot, in points. */
  size: number;
  /** The least height of its labels, in canvas units. */
  minFontSize: number;
}

interface ScopePictureProps {
  area: PictureArea;
  readings: ReactNode;
  renderPlot(frame: PlotFrame): ReactNode;
}

/** A line of text and the source of the position, which wraps below it if they do not fit. */
export function ScopeCaption({ children }: { children: ReactNode }) {
  return <View style={[layout.wrappedRow, styles.caption]}>{children}</View>;
}

/** The picture of an `InstrumentScreen`: readings, and a plot as large as fits below or beside them. */
export function ScopePicture({ area, readings, renderPlot }: ScopePictureProps) {
  const { isShort } = useWindowClass();
  const { left, right } = area.insets;
  const maxSize = area.width - left - right - (isShort ? SIDE_READINGS_WIDTH : 0);
  const [plotHeight = maxSize, measurePlot] = useMeasuredHeight();
  const plotSize = Math.min(maxSize, plotHeight);
  const minFontSize =
    LABEL_FONT_SIZES[plotSize < MIN_REGULAR_PLOT_SIZE ? 'smallPlot' : 'regularPlot'];
  return (
    <>
      <ScopeBackdrop />
      <View style={[styles.uncovered, area.insets, isShort && styles.columns]}>
        <View style={[styles.readings, isShort ? styles.sideReadings : layout.contentWidth]}>
          {readings}
        </View>
        <View onLayout={measurePlot} style={[layout.fill, layout.centered]}>
          <View style={[styles.plot, { width: plotSize }]}>
            {renderPlot({ size: plotSize, minFontSize })}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  uncovered: { position: 'absolute' },
  readings: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  caption: { justifyContent: 'space-between', rowGap: 0 },
  columns: { flexDirection: 'row' },
  sideReadings: { width: SIDE_READINGS_WIDTH, paddingEnd: 0 },
  // Out of the flow, so that the plot's size does not change the space that is measured for it.
  plot: { position: 'absolute' },
});
