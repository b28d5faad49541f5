import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../components/common/useTextScale';
import { RADIUS } from '../../styles/metrics';

/** Holds the picture that leads a `ListRow`. It narrows to leave room for large text. */
export function ThumbnailFrame({ children }: { children: ReactNode }) {
  return <View style={[styles.frame, useIsTextLarge() && styles.narrow]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { width: '40%', maxWidth: 180, overflow: 'hidden', borderRadius: RADIUS.sm },
  narrow: { width: '26%' },
});
