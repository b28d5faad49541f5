import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import type { PictureArea } from './instrumentLayout';
import { useMeasuredHeight } from './useMeasuredHeight';

interface InstrumentPictureProps extends EdgeInsets {
  renderPicture(area: PictureArea): ReactNode;
  overlay: ReactNode;
  width: number;
  minHeight: number;
  /** Stretches the picture to a sheet that is shorter than its resting height. */
  isAboveFittedSheet: boolean;
  isCovered: boolean;
}

/** Takes its area as numbers, so that a new layout of the same size does not draw it again. */
export function InstrumentPicture({
  renderPicture,
  overlay,
  width,
  minHeight,
  top,
  bottom,
  left,
  right,
  isAboveFittedSheet,
  isCovered,
}: InstrumentPictureProps) {
  const backgroundColor = useTheme().colors.page;
  const [stretchedHeight = minHeight, measureHeight] = useMeasuredHeight();
  const height = isAboveFittedSheet ? stretchedHeight : minHeight;
  const insets = useMemo(() => ({ top, bottom, left, right }), [top, bottom, left, right]);
  return (
    <View
      aria-hidden={isCovered}
      onLayout={event => isAboveFittedSheet && measureHeight(event)}
      style={[
        styles.ground,
        { minHeight, backgroundColor },
        isAboveFittedSheet ? { width: '100%', bottom: -bottom } : { width, height },
      ]}
    >
      {renderPicture({ width, height, insets })}
      {Boolean(overlay) && <View style={[styles.overlay, insets]}>{overlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', top: 0, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
});
