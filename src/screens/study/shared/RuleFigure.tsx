import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../styles/metrics';
import { RulePicture } from '../../shared/RulePicture';

/** A rule's picture as the figure of a page. */
export function RuleFigure(props: ComponentProps<typeof RulePicture>) {
  return (
    <View style={styles.figure}>
      <RulePicture {...props} isLarge />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { overflow: 'hidden', borderRadius: RADIUS.md },
});
