import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { LeftToRight } from './LeftToRight';

interface CroppedPictureProps {
  aspectRatio: number;
  /** The width of the children over their height. */
  pictureAspectRatio: number;
  children: ReactNode;
}

/** Covers a box of `aspectRatio` with the centre of a decorative picture. */
export function CroppedPicture({ aspectRatio, pictureAspectRatio, children }: CroppedPictureProps) {
  const widthPercent = 100 * Math.max(1, pictureAspectRatio / aspectRatio);
  return (
    <LeftToRight aria-hidden style={[styles.box, { aspectRatio }]}>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <View style={{ width: `${widthPercent}%` }}>{children}</View>
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  box: { width: '100%', overflow: 'hidden' },
});
