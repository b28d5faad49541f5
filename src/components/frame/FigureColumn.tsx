import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useMeasuredHeight } from './useMeasuredHeight';

interface FigureColumnProps {
  aspectRatio: number;
  children: ReactNode;
}

/** The first of a wide page's two columns: a figure of `aspectRatio`, fitted to the height. */
export function FigureColumn({ aspectRatio, children }: FigureColumnProps) {
  const [height, onLayout] = useMeasuredHeight();
  const maxWidth = height && (height - SPACING.md) * aspectRatio;
  return (
    <ScrollView onLayout={onLayout} style={layout.fill} contentContainerStyle={styles.content}>
      <View style={[layout.column, styles.figure, { maxWidth }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingStart: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  figure: { width: '100%', alignSelf: 'center' },
});
