import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import type { PictureArea } from './instrumentLayout';

interface FittedPictureProps {
  area: PictureArea;
  /** The width of the children over their height. */
  aspectRatio: number;
  children: ReactNode;
}

/** Centres a picture of fixed proportions in the uncovered part of `area`, as large as fits. */
export function FittedPicture({ area, aspectRatio, children }: FittedPictureProps) {
  const { top, bottom, left, right } = area.insets;
  const uncoveredHeight = area.height - top - bottom;
  const width = Math.min(area.width - left - right, uncoveredHeight * aspectRatio);
  return (
    <View style={[layout.centered, styles.uncovered, area.insets]}>
      <View style={{ width }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  uncovered: { position: 'absolute' },
});
